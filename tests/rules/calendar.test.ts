import { arrayUnion, doc, serverTimestamp, writeBatch } from 'firebase/firestore';

import { createAppointment, createBill } from '../../src/domain/calendar/testing/calendarFixtures';
import { assertFails, assertSucceeds, setUpRulesEnvironment } from './rulesEnvironment';

const rules = setUpRulesEnvironment();
const PATH = 'calendarItems/rent';

function toFields({ id: _id, ...fields }) {
  return JSON.parse(JSON.stringify(fields));
}

const bill = toFields(createBill());

function createUserWithBill(fields = bill, user = {}) {
  return rules.createUser({ user, documents: { [PATH]: fields } });
}

test.each([
  ['a bill', createBill()],
  ['a bill without an amount', createBill({ amountMinor: undefined, currency: undefined })],
  ['an appointment', createAppointment({ rrule: 'FREQ=WEEKLY;BYDAY=MO;UNTIL=20270301T235959' })],
  [
    'a split series with every field',
    createBill({
      end: '2027-01-15',
      accountId: 'checking',
      category: 'other',
      note: 'Flat 4',
      merchantKey: 'landlord',
      isBusiness: false,
      seriesId: 'first',
      splitDate: '2027-01-15',
      previousSchedule: { start: '2027-01-10', rrule: 'FREQ=MONTHLY;BYMONTHDAY=10' },
      paidOccurrences: ['2027-01-15'],
      payments: { '2027-01-15': { paidAtMs: 1 } },
      paymentRevisions: { '2027-01-15': 1 },
      exceptions: { '2027-02-15': { isDeleted: true } },
    }),
  ],
])('the owner creates and reads %s', async (_name, item) => {
  const { owner } = await rules.createUser();

  await assertSucceeds(owner.set(PATH, toFields(item)));
  await assertSucceeds(owner.get(PATH));
});

test('the owner marks an occurrence paid', async () => {
  const { owner } = await createUserWithBill();

  await assertSucceeds(owner.update(PATH, { paidOccurrences: arrayUnion('2027-01-15') }));
});

test('one batch may hold the many writes of an "all future" edit', async () => {
  const { owner, userId } = await createUserWithBill();
  const batch = writeBatch(owner.firestore);
  for (let year = 2027; year < 2057; year += 1) {
    batch.update(doc(owner.firestore, `users/${userId}/${PATH}`), {
      paidOccurrences: arrayUnion(`${year}-01-15`),
      updatedAt: serverTimestamp(),
    });
  }

  await assertSucceeds(batch.commit());
});

test('the owner deletes with a tombstone, never by removing the document', async () => {
  const { owner } = await createUserWithBill();

  await assertFails(owner.remove(PATH));
  await assertSucceeds(owner.set(PATH, { isDeleted: true }));
});

test('an edit does not revive a deleted item', async () => {
  const { owner } = await createUserWithBill({ isDeleted: true });

  await assertFails(owner.update(PATH, { title: 'Flat' }));
});

test.each(['otherUser', 'signedOut'])('%s can neither read nor write', async (clientName) => {
  const client = (await createUserWithBill())[clientName];

  await assertFails(client.get(PATH));
  await assertFails(client.set('calendarItems/new', bill));
  await assertFails(client.update(PATH, { title: 'Flat' }));
  await assertFails(client.set(PATH, { isDeleted: true }));
});

test.each([
  ['an unknown field', { owner: 'me' }],
  ['a previous schedule without a start', { previousSchedule: { rrule: 'FREQ=DAILY' } }],
  ['an unknown kind', { kind: 'invoice' }],
  ['an empty title', { title: '' }],
  ['a title of 201 characters', { title: 'x'.repeat(201) }],
  ['a fractional amount', { amountMinor: 1.5 }],
  ['a negative amount', { amountMinor: -1 }],
  ['an amount without a currency', { currency: undefined }],
  ['a malformed start', { start: '15/01/2027' }],
  ['a time of day', { allDay: false, start: '2027-01-15T09:00', timeZone: 'UTC' }],
  ['an end before its start', { end: '2027-01-14' }],
  ['an unsupported frequency', { rrule: 'FREQ=SECONDLY' }],
  ['11 reminders', { reminderOffsets: Array.from({ length: 11 }, (_, index) => index) }],
  ['payments that are not a map', { payments: [] }],
  ['a client timestamp', { updatedAt: 1 }],
])('a bill with %s is refused', async (_name, fields) => {
  const { owner } = await rules.createUser();

  await assertFails(owner.set(PATH, toFields(createBill(fields))));
});

test('the business flag is refused outside the Business plan', async () => {
  const { owner } = await createUserWithBill(bill, { plan: 'elite' });

  await assertFails(owner.update(PATH, { isBusiness: true }));
});

test('the business flag is allowed on the Business plan', async () => {
  const { owner } = await createUserWithBill(bill, { plan: 'business' });

  await assertSucceeds(owner.update(PATH, { isBusiness: true }));
});

test('a business item stays editable after a downgrade', async () => {
  const { owner } = await createUserWithBill({ ...bill, isBusiness: true });

  await assertSucceeds(owner.update(PATH, { title: 'Office' }));
});
