import { getMerchantKey } from '../categories/getMerchantKey';
import { createEntryFormValues, createItemDraft } from './draftForms';

const expense = {
  type: 'transaction',
  amountMinor: -1250,
  currency: 'EUR',
  category: 'food',
  date: '2027-01-11',
  description: 'Corner Deli',
};
const meeting = {
  type: 'event',
  kind: 'appointment',
  title: 'Review',
  date: '2027-01-12',
  time: '23:30',
  rrule: null,
};
const context = { defaultCurrency: 'BRL', locale: 'pt-BR', rememberedCategories: new Map() };

test("the amount is unsigned text in the user's format", () => {
  expect(createEntryFormValues(expense, context).amountText).toBe('12,50');
});

test('a remembered merchant replaces the parsed category', () => {
  const rememberedCategories = new Map([[getMerchantKey('Corner Deli'), 'groceries']]);

  expect(
    createEntryFormValues(expense, { ...context, rememberedCategories }).categories.expense,
  ).toBe('groceries');
});

test('an expense that the user changes to income is not a refund', () => {
  expect(createEntryFormValues(expense, context).categories.income).toBe('income');
});

test('an event without an amount leaves the amount to the user', () => {
  expect(createEntryFormValues(meeting, context)).toMatchObject({
    amountText: '',
    currency: 'BRL',
  });
});

test('an expense that the user changes to an event is a bill', () => {
  expect(createItemDraft(expense)).toMatchObject({
    kind: 'bill',
    title: 'Corner Deli',
    amountMinor: 1250,
  });
});

test('a duration gives the end of an appointment', () => {
  expect(createItemDraft({ ...meeting, durationMinutes: 60 })).toMatchObject({
    start: '2027-01-12T23:30',
    end: '2027-01-13T00:30',
  });
});

test('a bill is all-day even when a time was said', () => {
  expect(createItemDraft({ ...meeting, kind: 'bill' }).start).toBe('2027-01-12');
});
