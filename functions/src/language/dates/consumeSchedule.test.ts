import { createUtterance } from '../utterance';
import { consumeSchedule } from './consumeSchedule';
import { resolveDate } from './resolveDate';

const WEDNESDAY = '2027-03-10';

function readSchedule(language, sentence) {
  return consumeSchedule(createUtterance(sentence, language));
}

test.each([
  ['en', 'on the 20th', '2027-02-20', '2027-03-20'],
  ['en', 'on the 31st', '2027-02-28', '2027-03-31'],
  ['en', 'December 24th', '2026-12-24', '2027-12-24'],
  ['en', 'on Wednesday', '2027-03-03', '2027-03-17'],
  ['pt', 'no dia 3/4', '2026-04-03', '2027-04-03'],
  ['fr', 'en fin de mois', '2027-02-28', '2027-03-31'],
])('%s "%s" is %s looking back and %s looking ahead', (language, sentence, pastDay, futureDay) => {
  const { date } = readSchedule(language, sentence);

  expect(resolveDate(date, WEDNESDAY, 'past')).toBe(pastDay);
  expect(resolveDate(date, WEDNESDAY, 'future')).toBe(futureDay);
});

test.each([
  ['en', 'three days ago', '2027-03-07'],
  ['en', 'Friday next week', '2027-03-19'],
  ['pt', 'segunda passada', '2027-03-08'],
  ['es', 'mañana por la mañana', '2027-03-11'],
  ['es', 'esta mañana', '2027-03-10'],
  ['fr', 'dans deux semaines', '2027-03-24'],
  ['de', 'heute Morgen', '2027-03-10'],
  ['it', "l'altro ieri", '2027-03-08'],
  ['ja', '来月の5日', '2027-04-05'],
  ['zh', '上周日', '2027-03-07'],
])('%s "%s" is %s', (language, sentence, expected) => {
  expect(resolveDate(readSchedule(language, sentence).date, WEDNESDAY, 'future')).toBe(expected);
});

test.each([
  ['en', 'at 3', 15, 0],
  ['en', 'at 12 am', 0, 0],
  ['en', 'quarter to twelve', 11, 45],
  ['en', 'dinner at 8', 20, 0],
  ['en', 'at 06:30', 6, 30],
  ['pt', 'meio-dia e meia', 12, 30],
  ['es', 'a las ocho menos diez de la noche', 19, 50],
  ['fr', 'à neuf heures et demie', 9, 30],
  ['de', 'um halb drei', 14, 30],
  ['de', 'um halb eins', 12, 30],
  ['it', "all'una e un quarto", 13, 15],
  ['ja', '夜7時半', 19, 30],
  ['zh', '中午一点', 13, 0],
])('%s "%s" is %d:%d', (language, sentence, hour, minute) => {
  expect(readSchedule(language, sentence).time.minuteOfDay).toBe(hour * 60 + minute);
});

test.each([
  ['US', { monthNumber: 3, dayOfMonth: 4 }],
  ['GB', { monthNumber: 4, dayOfMonth: 3 }],
])('"3/4" in English follows the order of %s', (country, expected) => {
  expect(consumeSchedule(createUtterance('on 3/4', 'en'), country).date).toMatchObject(expected);
});

test('a range starts in the half of the day that precedes its end', () => {
  expect(readSchedule('en', 'from 11 to 1 pm').time).toMatchObject({
    minuteOfDay: 660,
    durationMinutes: 120,
  });
});

test.each([
  ['en', 'every other Friday', { frequency: 'weekly', interval: 2, weekdays: [5] }],
  ['en', 'on the 1st and 15th', { frequency: 'monthly', monthDays: [1, 15] }],
  ['pt', 'todo dia cinco', { frequency: 'monthly', monthDays: [5] }],
  ['pt', 'todo dia às 8', { frequency: 'daily' }],
  ['es', 'los martes y jueves', { frequency: 'weekly', weekdays: [2, 4] }],
  ['fr', 'tous les trois mois', { frequency: 'monthly', interval: 3 }],
  ['de', 'werktags', { frequency: 'weekly', weekdays: [1, 2, 3, 4, 5] }],
  ['it', 'ogni anno', { frequency: 'yearly' }],
  ['ja', '隔週日曜', { frequency: 'weekly', interval: 2, weekdays: [0] }],
  ['zh', '每周一三五', { frequency: 'weekly', weekdays: [1, 3, 5] }],
])('%s "%s" repeats', (language, sentence, expected) => {
  expect(readSchedule(language, sentence).repeat).toEqual(expected);
});
