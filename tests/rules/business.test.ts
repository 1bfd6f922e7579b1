import {
  buildBusinessProfile,
  buildDraftInvoice,
  buildIssuedInvoice,
} from '../../src/domain/business/testing/invoiceBuilders';
import { assertFails, assertSucceeds, setUpRulesEnvironment } from './rulesEnvironment';

const rules = setUpRulesEnvironment();
const removeId = ({ id: _id, ...fields }) => fields;
const draft = removeId(buildDraftInvoice());
const issued = removeId(buildIssuedInvoice());
const profile = removeId(buildBusinessProfile());
const documents = {
  'invoices/draft': draft,
  'invoices/issued': issued,
  'businessProfiles/profile': profile,
  'serverState/invoiceCounter': { lastNumber: 1 },
};

function createUser(plan = 'business') {
  return rules.createUser({ user: { plan }, documents });
}

const WRITES = [
  ['create a draft', (client) => client.set('invoices/new', draft)],
  ['edit a draft', (client) => client.update('invoices/draft', { taxPercent: 8.875 })],
  ['delete a draft', (client) => client.set('invoices/draft', { isDeleted: true })],
  ['save the profile', (client) => client.set('businessProfiles/profile', profile)],
] as const;

test.each(WRITES)('only the owner can %s', async (_, runWrite) => {
  const { owner, otherUser, signedOut } = await createUser();

  await assertFails(runWrite(otherUser));
  await assertFails(runWrite(signedOut));
  await assertSucceeds(runWrite(owner));
});

test.each(WRITES)('after a downgrade the owner cannot %s', async (_, runWrite) => {
  const { owner } = await createUser('elite');

  await assertFails(runWrite(owner));
});

test.each(['invoices/draft', 'invoices/issued', 'businessProfiles/profile'])(
  'after a downgrade the owner, and nobody else, can read %s',
  async (path) => {
    const { owner, otherUser } = await createUser('free');

    await assertSucceeds(owner.get(path));
    await assertFails(otherUser.get(path));
  },
);

test.each([
  ['create an issued invoice', (client) => client.set('invoices/new', issued)],
  ['mark a draft as sent', (client) => client.update('invoices/draft', { status: 'sent' })],
  ['number a draft', (client) => client.update('invoices/draft', { number: 7 })],
  ['edit an issued invoice', (client) => client.update('invoices/issued', { note: 'Edited' })],
  ['void an issued invoice', (client) => client.update('invoices/issued', { status: 'void' })],
  ['replace an issued invoice with a draft', (client) => client.set('invoices/issued', draft)],
  ['delete an issued invoice', (client) => client.set('invoices/issued', { isDeleted: true })],
  ['remove an issued invoice', (client) => client.remove('invoices/issued')],
  ['reset the counter', (client) => client.set('serverState/invoiceCounter', { lastNumber: 0 })],
  ['add a second profile', (client) => client.set('businessProfiles/other', profile)],
])('the owner cannot %s', async (_, runWrite) => {
  const { owner } = await createUser();

  await assertFails(runWrite(owner));
});

test.each([
  ['no client', { clientName: '' }],
  ['201 lines', { lines: Array(201).fill(draft.lines[0]) }],
  ['a tax of 101%', { taxPercent: 101 }],
  ['a due date before its issue date', { dueDate: '2026-12-31' }],
  ['an unknown language', { language: 'xx' }],
])('a draft with %s is refused', async (_, fields) => {
  const { owner } = await createUser();

  await assertFails(owner.set('invoices/new', { ...draft, ...fields }));
});

test.each([
  ['no name', { name: '' }],
  ['366 days to pay', { termDays: 366 }],
  ['a first number of 0', { firstNumber: 0 }],
])('a profile with %s is refused', async (_, fields) => {
  const { owner } = await createUser();

  await assertFails(owner.update('businessProfiles/profile', fields));
});
