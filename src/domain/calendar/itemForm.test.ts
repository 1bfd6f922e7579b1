import { parseAmountInput } from '../money/parseAmountInput';
import { getContentChanges, getEditableContent, hasChanges } from './contentChanges';
import { createItemFormSchema, moveFormStart, setFormRrule, toItemContent } from './itemForm';
import { changeNewItemKind, createFormValues } from './itemFormDefaults';
import { createAppointment, createBill } from './testing/calendarFixtures';

const context = {
  now: '2027-01-31T21:10',
  timeZone: 'America/New_York',
  currency: 'USD',
  billReminderOffsets: [4320],
  formatAmount: (amountMinor) => (amountMinor / 100).toFixed(2),
};

function parseAmount(text, currency) {
  return parseAmountInput({ text, currency, locale: 'en-US' });
}

test('a new bill is monthly from the local day, with the default reminders of the user', () => {
  const values = { ...createFormValues({}, context), title: ' Rent ', amountText: '1,200.5' };

  expect(toItemContent(values, parseAmount)).toEqual({
    kind: 'bill',
    title: 'Rent',
    start: '2027-01-31',
    allDay: true,
    rrule: 'FREQ=MONTHLY;BYMONTHDAY=28,29,30,31;BYSETPOS=-1',
    amountMinor: 120_050,
    currency: 'USD',
    reminderOffsets: [4320],
  });
});

test('a new appointment takes the next full hour', () => {
  const content = toItemContent(createFormValues({ kind: 'appointment' }, context), parseAmount);

  expect(content).toMatchObject({ start: '2027-01-31T22:00', end: '2027-01-31T23:00' });
});

test('a draft without a rule stays a single item', () => {
  const values = createFormValues({ kind: 'bill', title: 'Plumber' }, context);

  expect(toItemContent(values, parseAmount).rrule).toBeUndefined();
});

test('moving the start keeps the duration across midnight', () => {
  const values = moveFormStart(
    createFormValues(createAppointment(), context),
    '2027-01-20',
    '23:30',
  );

  expect(toItemContent(values, parseAmount).end).toBe('2027-01-21T00:30');
});

test('choosing the last day of the month moves the start to it', () => {
  const values = createFormValues(createBill(), context);

  expect(setFormRrule(values, 'FREQ=MONTHLY;BYMONTHDAY=-1').day).toBe('2027-01-31');
});

test('a new bill that becomes an appointment stops repeating', () => {
  const values = changeNewItemKind(createFormValues({}, context), 'appointment', [4320]);

  expect(values).toMatchObject({ recurrence: null, reminderOffsets: [30] });
});

test('a rule that the user chose survives a change of kind', () => {
  const values = setFormRrule(createFormValues({}, context), 'FREQ=DAILY');

  expect(changeNewItemKind(values, 'reminder', [4320]).recurrence.rrule).toBe('FREQ=DAILY');
});

test.each([
  ['a monthly bill', createBill({ rrule: 'FREQ=MONTHLY;COUNT=5' })],
  ['a bill without an amount', createBill({ amountMinor: undefined, currency: undefined })],
  ['a moved occurrence', createBill({ exceptions: { '2027-01-15': { start: '2027-01-18' } } })],
  ['a weekly appointment', createAppointment({ rrule: 'FREQ=WEEKLY;UNTIL=20270301T235959' })],
  ['an appointment without an end', createAppointment({ end: undefined })],
])('opening and saving %s changes nothing', (_name, item) => {
  const content = getEditableContent({ earlierItems: [], item, laterItems: [] }, '2027-01-15');
  const savedContent = toItemContent(createFormValues(content, context), parseAmount);

  expect(hasChanges(getContentChanges(content, savedContent))).toBe(false);
});

test.each([
  ['titleRequired', { title: '  ' }],
  ['titleTooLong', { title: 'x'.repeat(201) }],
  ['amountInvalid', { amountText: 'abc' }],
  ['amountInvalid', { amountText: '-5' }],
  ['dayOutOfRange', { day: '0027-01-15' }],
  ['endBeforeStart', { kind: 'appointment', time: '10:00', endTime: '09:00' }],
  ['repeatEndsEarly', { recurrence: { rrule: 'FREQ=DAILY;UNTIL=20270101', start: '2027-01-15' } }],
])('the form reports %s for %j', (expected, changes) => {
  const values = { ...createFormValues(createBill(), context), ...changes };
  const { error } = createItemFormSchema(parseAmount).safeParse(values);

  expect(error.issues.map(({ message }) => message)).toEqual([expected]);
});
