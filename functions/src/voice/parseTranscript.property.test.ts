import fc from 'fast-check';

import { isSupportedRrule } from '../../../src/domain/calendar/recurrenceRule';
import { daySchema } from '../../../src/domain/dates/day';
import { LANGUAGES } from '../../../src/domain/users/user';
import { parseTranscript } from './parseTranscript';

const CURRENCIES = { en: 'USD', pt: 'BRL', ja: 'JPY', zh: 'CNY' };

test('any sequence of words gives a valid draft or none', () => {
  const words = fc.constantFrom(
    ...'every month year week 0 1 29 31 999 24:00 2027 February Friday at in ago days $ euros paid rent until for times no business day'.split(
      ' ',
    ),
    ...'todo dia jeden am um halb le il cada 毎月 毎年 2月 日 時 円 每周 号 点 块 remind me 😀 . , / -'.split(
      ' ',
    ),
  );
  const transcripts = fc.array(words, { maxLength: 12 }).map((parts) => parts.join(' '));

  fc.assert(
    fc.property(transcripts, fc.constantFrom(...LANGUAGES), (transcript, language) => {
      const defaultCurrency = CURRENCIES[language] ?? 'EUR';
      const draft = parseTranscript({
        transcript,
        language,
        defaultCurrency,
        now: '2027-01-11T10:00',
      });
      const { date = '2027-01-11', amountMinor = 1, rrule, time } = draft;

      expect(daySchema.safeParse(date).success).toBe(true);
      expect(Number.isSafeInteger(amountMinor) && amountMinor !== 0).toBe(true);
      expect(isSupportedRrule(rrule ?? 'FREQ=DAILY')).toBe(true);
      expect(time ?? '00:00').toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
