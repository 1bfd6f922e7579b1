import { parseTranscript } from './parseTranscript';

const MONDAY_MORNING = '2027-01-11T10:00';
const CURRENCIES = { en: 'USD', pt: 'BRL', ja: 'JPY', zh: 'CNY' };

function parse(transcript, language = 'en') {
  const defaultCurrency = CURRENCIES[language] ?? 'EUR';
  return parseTranscript({ transcript, language, defaultCurrency, now: MONDAY_MORNING });
}

describe('colloquial amounts', () => {
  test.each([
    ['pt', 'paguei três mil e meio no sofá', -350_000],
    ['it', 'ho speso un milione e mezzo', -150_000_000],
    ['en', 'paid a grand and a half', -150_000],
    ['fr', 'payé 2k4 pour le canapé', -240_000],
    ['it', 'ho speso duemila e tre', -230_000],
    ['it', 'ho speso centodue euro', -10_200],
    ['en', 'spent 2k 3 days ago', -200_000],
  ])('%s "%s" is %i minor units', (language, transcript, amountMinor) => {
    expect(parse(transcript, language).amountMinor).toBe(amountMinor);
  });

  test.each(['水费六十,20号之前交', '水费60，20号之前交'])(
    'the comma in "%s" is not a decimal separator',
    (transcript) => {
      expect(parse(transcript, 'zh')).toMatchObject({ amountMinor: 6000, date: '2027-01-20' });
    },
  );
});

describe('surcharges', () => {
  test.each([
    ['en', 'paid 35 plus a 5 dollar tip', -4000],
    ['de', 'Schuhe 60 Euro plus 5 Euro Versand', -6500],
    ['zh', '外卖40加配送费6块', -4600],
  ])('%s "%s" is the sum of both amounts', (language, transcript, amountMinor) => {
    expect(parse(transcript, language).amountMinor).toBe(amountMinor);
  });

  test.each([
    'dinner 60 dollars and that includes a 10 dollar tip',
    'dinner 60 dollars plus a 10 euro tip',
  ])('"%s" is not summed', (transcript) => {
    expect(parse(transcript)).toMatchObject({ amountMinor: -6000, warning: 'several-amounts' });
  });
});

describe('payment direction', () => {
  test.each([
    ['de', 'Lena hat mir 10 Euro zurückgegeben', 1000],
    ['de', 'ich habe Lena 10 Euro zurückgegeben', -1000],
    ['es', 'medio kilo de queso 9 euros', -900],
    ['zh', '给房东转了八百', -80_000],
    ['en', 'Anna paid me the 30 dollars she owes me', 3000],
  ])('%s "%s" is %i minor units', (language, transcript, amountMinor) => {
    expect(parse(transcript, language).amountMinor).toBe(amountMinor);
  });

  test.each(['Anna owes me 30 dollars', "I didn't spend 50 dollars"])(
    '"%s" gives no draft',
    (transcript) => {
      expect(parse(transcript)).toEqual({ type: 'unrecognized' });
    },
  );
});

describe('chores', () => {
  test.each([
    ['en', 'wash the car on Saturday'],
    ['es', 'tengo que llamar al electricista mañana'],
    ['de', 'Sonntag Wohnung aufräumen'],
  ])('%s "%s" is a reminder', (language, transcript) => {
    expect(parse(transcript, language).kind).toBe('reminder');
  });
});
