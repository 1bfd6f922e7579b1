import { readRrule } from '../domain/calendar/repeat';
import { describeReminderOffset, describeRepeat } from './calendarText';
import { createFormat } from './createFormat';
import { i18n } from './i18n';

const t = i18n.getFixedT('en');
const format = createFormat({
  language: 'en',
  country: 'GB',
  today: '2027-01-11',
  timeZone: 'UTC',
});

test.each([
  ['FREQ=DAILY;INTERVAL=3', 'Every 3 days'],
  ['FREQ=WEEKLY;BYDAY=SU,MO', 'Weekly on Mon, Sun'],
  ['FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1', 'Monthly on day 30'],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', 'Monthly on the last day'],
  ['FREQ=MONTHLY;BYMONTHDAY=20,5', 'Monthly on days 5 and 20'],
  ['FREQ=MONTHLY;BYMONTHDAY=-1,15', 'Monthly on day 15 and the last day'],
  ['FREQ=YEARLY;UNTIL=20290115', 'Yearly, until 15 Jan 2029'],
])('%s reads as "%s"', (rrule, expected) => {
  expect(describeRepeat(readRrule(rrule, '2027-01-15'), t, format)).toBe(expected);
});

test.each([
  [0, true, 'On the day'],
  [0, false, 'At the start'],
  [90, false, '90 minutes before'],
  [1440, true, '1 day before'],
  [20_160, true, '2 weeks before'],
])('an offset of %i minutes with allDay %s reads as "%s"', (offset, allDay, expected) => {
  expect(describeReminderOffset(offset, allDay, t)).toBe(expected);
});
