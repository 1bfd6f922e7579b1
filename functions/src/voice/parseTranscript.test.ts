import { parseTranscript } from './parseTranscript';

const MONDAY_MORNING = '2027-01-11T10:00';
const CURRENCIES = { en: 'USD', pt: 'BRL', ja: 'JPY', zh: 'CNY' };

function parse(transcript, language = 'en') {
  const defaultCurrency = CURRENCIES[language] ?? 'EUR';
  return parseTranscript({ transcript, language, defaultCurrency, now: MONDAY_MORNING });
}

describe('transactions', () => {
  test('"spent 12 euros on lunch" is an expense of 12.00 EUR on food today', () => {
    expect(parse('spent 12 euros on lunch')).toEqual({
      type: 'transaction',
      amountMinor: -1200,
      currency: 'EUR',
      category: 'food',
      date: '2027-01-11',
      description: 'Lunch',
    });
  });

  test.each([
    ['en', 'put down 45 for parking last night', -4500, 'transport', '2027-01-10'],
    ['pt', 'torrei duzentos conto no bar sábado', -20_000, 'food', '2027-01-09'],
    ['es', 'la compra me salió por 54 con 20', -5420, 'groceries', '2027-01-11'],
    [
      'fr',
      "j'ai claqué quatre-vingt-quinze balles au resto samedi soir",
      -9500,
      'food',
      '2027-01-09',
    ],
    ['de', 'gestern Abend Pizza bestellt für 24,50', -2450, 'food', '2027-01-10'],
    ['it', 'ho fatto la spesa, quarantatré euro e venti', -4320, 'groceries', '2027-01-11'],
    ['ja', '昨日の飲み会で4500円かかった', -4500, 'food', '2027-01-10'],
    ['zh', '周五十块钱停车费', -1000, 'transport', '2027-01-08'],
  ])('%s "%s" is an expense', (language, transcript, amountMinor, category, date) => {
    expect(parse(transcript, language)).toMatchObject({ amountMinor, category, date });
  });

  test.each([
    ['en', 'my boss paid me two grand', 200_000],
    ['pt', 'vendi a bicicleta por 400 reais', 40_000],
    ['es', 'me han ingresado mil novecientos euros', 190_000],
    ['fr', "j'ai vendu mon vélo 150 euros", 15_000],
    ['de', 'Oma hat mir fünfzig Euro geschenkt', 5000],
    ['it', 'mi hanno accreditato milleottocento euro', 180_000],
    ['ja', 'ボーナスが50万円振り込まれた', 500_000],
    ['zh', '老板给我转了五千', 500_000],
  ])('%s "%s" is income', (language, transcript, amountMinor) => {
    expect(parse(transcript, language)).toMatchObject({ amountMinor, category: 'income' });
  });

  test('"was" does not make a salary an expense', () => {
    expect(parse('my salary was 3000').amountMinor).toBe(300_000);
  });

  test('a bill that arrived is not income', () => {
    expect(parse('recebi a conta de luz, 180 reais', 'pt').amountMinor).toBe(-18_000);
  });

  test.each([
    ['en', 'I reimbursed Tom 30 dollars', -3000],
    ['en', 'my roommate paid me back 45 for utilities', 4500],
    ['en', 'a client paid 600', 60_000],
    ['pt', 'recebi uma multa de 195 reais', -19_500],
    ['es', 'mi mamá me prestó 100 euros', 10_000],
    ['fr', "j'ai remboursé 30 euros à Paul", -3000],
    ['de', 'ein Kunde hat 600 Euro überwiesen', 60_000],
    ['it', 'ho rimborsato 25 euro a Luca', -2500],
    ['ja', '母から1万円借りた', 10_000],
    ['zh', '我给我妈转了两千', -200_000],
    ['zh', '小王还了我两百块', 20_000],
  ])('%s "%s" takes its sign from who paid', (language, transcript, amountMinor) => {
    expect(parse(transcript, language).amountMinor).toBe(amountMinor);
  });

  test('an apostrophe groups thousands, as in Switzerland', () => {
    expect(parse("Lohn erhalten 6'200 Franken", 'de').amountMinor).toBe(620_000);
  });

  test('a service without a category has a bare price', () => {
    expect(parse('barbiere 18', 'it')).toMatchObject({ amountMinor: -1800, category: 'other' });
  });

  test('a bare price beside an amount with a currency gives a warning', () => {
    expect(parse('paid 35 and a 5 dollar bagel').warning).toBe('several-amounts');
  });

  test('two bare numbers are hundreds when they are rent', () => {
    expect(parse('paid fourteen fifty for rent').amountMinor).toBe(-145_000);
  });

  test('a refund keeps the category that it reduces', () => {
    expect(parse('got a 30 dollar refund for the shoes')).toMatchObject({
      amountMinor: 3000,
      category: 'shopping',
    });
  });

  test('a merchant name gives the category', () => {
    expect(parse('Starbucks 6.45')).toMatchObject({ category: 'food', description: 'Starbucks' });
  });

  test('a quantity is not the amount', () => {
    expect(parse('12 eggs for 4.20')).toMatchObject({ amountMinor: -420 });
  });

  test('a price for each item is multiplied', () => {
    expect(parse('bought 3 coffees, 4 dollars each').amountMinor).toBe(-1200);
  });

  test('a corrected amount replaces the first one', () => {
    expect(parse('thirty dollars no wait twenty dollars for the taxi')).toMatchObject({
      amountMinor: -2000,
    });
  });

  test('two amounts give a warning', () => {
    expect(parse('coffee 3 dollars and a bagel 5 dollars').warning).toBe('several-amounts');
  });

  test('one payment of a monthly bill does not repeat', () => {
    expect(parse('paid the monthly rent, 1200 dollars').type).toBe('transaction');
  });
});

describe('events', () => {
  test.each([
    ['en', 'car insurance is 120 a month, comes out on the 3rd', 'bill', '2027-02-03', 12_000],
    ['pt', 'aluguel 1.800 todo dia cinco', 'bill', '2027-02-05', 180_000],
    ['es', 'me pagan 1400 euros el último día de cada mes', 'payday', '2027-01-31', 140_000],
    ['fr', "je dois payer 230 euros d'impôts avant le 15 février", 'bill', '2027-02-15', 23_000],
    ['de', 'Spotify kostet 10,99 im Monat und geht am 3. ab', 'subscription', '2027-02-03', 1099],
    ['it', 'mi pagano il 10 di ogni mese, 1500 euro', 'payday', '2027-02-10', 150_000],
    ['ja', '携帯代は毎月末に6000円引き落とされる', 'bill', '2027-01-31', 6000],
    ['zh', '信用卡下个月5号要还三千八', 'bill', '2027-02-05', 380_000],
  ])('%s "%s" is a %s', (language, transcript, kind, date, amountMinor) => {
    expect(parse(transcript, language)).toMatchObject({ kind, date, amountMinor });
  });

  test.each([
    ['en', "don't let me forget to pick up the kids at 3 tomorrow", 'Pick up the kids'],
    ['pt', 'não me deixa esquecer de pagar o boleto sexta', 'Pagar o boleto'],
    ['es', 'que no se me olvide comprar pan mañana', 'Comprar pan'],
    ['fr', 'fais-moi penser à sortir les poubelles demain', 'Sortir les poubelles'],
    ['de', 'erinner mich morgen früh um halb acht an den Müll', 'Müll'],
    ['it', "ricordami tra mezz'ora di spegnere il forno", 'Spegnere il forno'],
    ['ja', 'あさっての朝9時にゴミ出しを忘れないように', 'ゴミ出し'],
    ['zh', '半小时后提醒我关火', '关火'],
  ])('%s "%s" is a reminder', (language, transcript, title) => {
    expect(parse(transcript, language)).toMatchObject({ kind: 'reminder', title });
  });

  test('a number in an appointment is not money', () => {
    expect(parse('dinner for 4 on Saturday at 7')).toEqual({
      type: 'event',
      kind: 'appointment',
      title: 'Dinner for 4',
      date: '2027-01-16',
      time: '19:00',
      rrule: null,
    });
  });

  test('a bill on the 31st falls on the last day of a shorter month', () => {
    expect(parse('rent 900 on the 31st of every month').rrule).toBe(
      'FREQ=MONTHLY;BYMONTHDAY=28,29,30,31;BYSETPOS=-1',
    );
  });

  test('a daily reminder whose time has passed starts tomorrow', () => {
    expect(parse('remind me to stretch every day at 7 am').date).toBe('2027-01-12');
  });

  test('an hour that has passed this morning means this evening', () => {
    expect(parse('remind me to call Ana at 8')).toMatchObject({
      date: '2027-01-11',
      time: '20:00',
    });
  });

  test('a duration counts from now', () => {
    expect(parse('remind me in 20 minutes to check the oven').time).toBe('10:20');
  });

  test.each([
    ['en', 'in an hour and a half remind me to call Jim', '11:30'],
    ['fr', "rappelle-moi le linge dans trois quarts d'heure", '10:45'],
    ['de', 'in einer Viertelstunde an die Wäsche erinnern', '10:15'],
    ['zh', '一个半小时后提醒我吃药', '11:30'],
  ])('%s "%s" is at %s', (language, transcript, time) => {
    expect(parse(transcript, language).time).toBe(time);
  });

  test.each([
    ['en', 'dentist Tuesday no Wednesday at ten thirty', '2027-01-13', '10:30'],
    ['en', 'dentist March 3rd at 9, sorry, the 4th', '2027-03-04', '09:00'],
    ['en', 'meeting tomorrow at 7 pm no at 8', '2027-01-12', '20:00'],
    ['de', 'Zahnarzt morgen um 3 nein um 4', '2027-01-12', '16:00'],
    ['ja', '火曜、いや水曜の11時から会議', '2027-01-13', '11:00'],
  ])('%s "%s" takes the corrected date and time', (language, transcript, date, time) => {
    expect(parse(transcript, language)).toMatchObject({ date, time });
  });

  test('bare numbers after the day of an appointment are its time', () => {
    expect(parse('coffee with Tom tomorrow 9 30')).toMatchObject({
      kind: 'appointment',
      time: '09:30',
    });
  });

  test('a payment that is still owed is a bill', () => {
    expect(parse('I need to pay the 1200 dollar rent').kind).toBe('bill');
  });

  test.each([
    ['en', 'loan 385 a month on the 15th for 24 months', '20290114'],
    ['en', 'loan 385 a month on the 15th, 3 payments', '20270315'],
    ['pt', 'parcela 890 todo dia 15 até o fim do ano', '20271231'],
    ['es', 'cuota de 35 euros cada mes el 15 hasta junio', '20270630'],
    ['fr', "crédit 250 euros par mois le 15 jusqu'au 30 juin", '20270630'],
    ['de', 'Rate 299 Euro monatlich am 15. bis März 2028', '20280331'],
    ['it', 'rata 240 euro ogni mese il 15 per 2 anni', '20290114'],
    ['ja', 'ローン毎月15日に3万円、12月まで', '20271231'],
    ['zh', '车贷每月15号2800分12期', '20271215'],
  ])('%s "%s" ends on %s', (language, transcript, until) => {
    expect(parse(transcript, language)).toMatchObject({
      date: '2027-01-15',
      rrule: `FREQ=MONTHLY;BYMONTHDAY=15;UNTIL=${until}`,
    });
  });

  test('"by a date" in a yearly repeat is its due date and not its end', () => {
    expect(parse('Steuer 300 Euro jedes Jahr bis 31. Juli', 'de')).toMatchObject({
      date: '2027-07-31',
      rrule: 'FREQ=YEARLY',
    });
  });

  test('a repeat starts in the month that is named', () => {
    expect(parse('rent 900 on the 5th of every month starting in April').date).toBe('2027-04-05');
  });

  test('a run of Japanese weekday initials gives every weekday', () => {
    expect(parse('毎週月水金の朝6時にジム', 'ja').rrule).toBe('FREQ=WEEKLY;BYDAY=MO,WE,FR');
  });

  test.each([
    ['en', 'salary 3000 on the tenth business day of every month', '2027-01-14'],
    ['pt', 'recebo 3500 todo último dia útil do mês', '2027-01-29'],
  ])('%s "%s" starts on %s, with a warning', (language, transcript, date) => {
    expect(parse(transcript, language)).toMatchObject({ date, warning: 'business-day' });
  });

  test('a repeat that the calendar lacks gives a warning and no rule', () => {
    expect(parse('book club meeting on the first Monday of every month')).toMatchObject({
      rrule: null,
      warning: 'unsupported-repeat',
    });
  });
});

test.each([
  ['en', "what's the weather tomorrow"],
  ['en', 'I spent a lot yesterday'],
  ['en', 'one two three'],
  ['en', 'how much is 20 euros in dollars'],
  ['en', 'cancel my meeting tomorrow'],
  ['fr', 'bon ben à demain'],
  ['de', 'ich habe 2 Kinder und einen Hund'],
  ['it', 'oggi sono stanco morto'],
  ['pt', 'bom dia tudo bem'],
  ['ja', '今日の天気は'],
  ['zh', '今天天气怎么样'],
])('%s "%s" is unrecognized', (language, transcript) => {
  expect(parse(transcript, language)).toEqual({ type: 'unrecognized' });
});
