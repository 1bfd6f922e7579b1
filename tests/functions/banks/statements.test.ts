import { createCsv, createStatementCalls } from '../statements/createStatementClient';
import { createBankUser } from './createBankUser';
import { createCustomer, createRow, setUpLocalBanks } from './localBankFixtures';
import { buildAccount } from '../../../src/domain/testing/ledgerBuilders';

setUpLocalBanks();

/** A user whose account `checking` takes statements and can be attached to a bank with `rows`. */
async function createUserWithBankRows(rows) {
  const user = await createBankUser({}, { accounts: [buildAccount()] });
  const customer = await createCustomer('US');
  await customer.setRows(rows);

  async function syncAndDisconnect() {
    const connectionId = await user.connect(customer);
    const links = [{ bankAccountId: 'account-1', accountId: 'checking' }];
    await user.call('bankLinkAccounts', { connectionId, links });
    await user.call('bankSync', { connectionId });
    await user.call('bankDisconnect', { connectionId });
  }

  return { ...createStatementCalls(user.id), syncAndDisconnect };
}

test('a row whose statement import was undone arrives with the next connection', async () => {
  const user = await createUserWithBankRows([createRow({ date: '2027-01-05' })]);
  const { statementId } = await user.importFile(createCsv('2027-01-05,CAFE 0231,-4.50'));
  await user.syncAndDisconnect();
  await user.call('undoImport', { statementId });

  await user.syncAndDisconnect();

  expect(await user.list('transactions')).toMatchObject([{ source: 'live', amountMinor: -450 }]);
});

test('connecting again adds no row that a statement already has', async () => {
  const user = await createUserWithBankRows([createRow({ date: '2027-01-05' })]);
  await user.importFile(createCsv('2027-01-05,CAFE 0231,-4.50'));
  await user.syncAndDisconnect();

  await user.syncAndDisconnect();

  expect(await user.list('transactions')).toMatchObject([{ source: 'statement' }]);
});

test('a statement row that the bank posted two days later is a probable duplicate', async () => {
  const user = await createUserWithBankRows([createRow({ date: '2027-01-05' })]);
  await user.syncAndDisconnect();

  const { rows } = await user.review(createCsv('2027-01-03,CAFE 0231,-4.50'));

  expect(rows).toMatchObject([{ status: 'probable-duplicate' }]);
});

test('a statement row after the last synced row of its amount is new', async () => {
  const user = await createUserWithBankRows([createRow({ date: '2027-01-05' })]);
  await user.syncAndDisconnect();

  const { rows } = await user.review(createCsv('2027-01-06,CAFE 0231,-4.50'));

  expect(rows).toMatchObject([{ status: 'new' }]);
});
