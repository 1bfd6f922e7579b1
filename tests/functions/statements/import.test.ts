import { createCsv, createCsvWithBalances, createStatementClient } from './createStatementClient';

const TWO_COFFEES = createCsv('2026-12-01,Coffee,-4.50', '2026-12-01,Coffee,-4.50');
const WITH_BALANCES = createCsvWithBalances(
  '2026-12-01,Coffee,-4.50,995.50',
  '2026-12-20,Market,-20.00,975.50',
);
const CAFE_FILE = createCsv('2027-01-11,CAFE 0231,-12.00');
const LUNCH = {
  id: 'lunch',
  accountId: 'checking',
  date: '2027-01-08',
  amountMinor: -1200,
  currency: 'USD',
  description: 'Lunch',
  category: 'gifts',
  note: 'Birthday',
  source: 'manual',
  createdAtMs: 0,
};

function createInterestFile(firstDay) {
  return createCsv(
    ...Array.from({ length: 7 }, (_, index) => `2026-12-${firstDay + index},Interest,0.12`),
  );
}

describe('duplicates', () => {
  test('two identical coffees import as two, and the same file again adds 0', async () => {
    const client = await createStatementClient();

    expect(await client.importFile(TWO_COFFEES)).toMatchObject({ addedCount: 2 });
    expect(await client.importFile(TWO_COFFEES)).toMatchObject({ addedCount: 0 });
  });

  test('daily interest over two consecutive 7-day files is 14 rows', async () => {
    const client = await createStatementClient();

    await client.importFile(createInterestFile(10));
    await client.importFile(createInterestFile(17));

    expect(await client.list('transactions')).toHaveLength(14);
  });

  test('a row that the user deleted does not return', async () => {
    const client = await createStatementClient();
    const { statementId } = await client.importFile(TWO_COFFEES);
    await client.getReference('transactions', `${statementId}-0`).set({ isDeleted: true });

    expect(await client.importFile(TWO_COFFEES)).toMatchObject({ addedCount: 0 });
  });

  test('an equal day and amount under another description is a probable duplicate, once', async () => {
    const client = await createStatementClient();
    await client.importFile(createCsv('2026-12-01,Coffee,-4.50'));

    const { rows } = await client.review(
      createCsv('2026-12-01,CARD 0231 CAFE,-4.50', '2026-12-01,Bakery,-4.50'),
    );

    expect(rows).toMatchObject([{ status: 'probable-duplicate' }, { status: 'new' }]);
  });

  test('two reviews of one file that are both imported add its rows once', async () => {
    const client = await createStatementClient();
    const reviews = [await client.review(TWO_COFFEES), await client.review(TWO_COFFEES)];

    await Promise.allSettled(reviews.map((review) => client.importReview(review)));

    expect(await client.list('transactions')).toHaveLength(2);
  });

  test('an interrupted import resumes without duplicates or overwriting an edit', async () => {
    const client = await createStatementClient();
    const review = await client.review(TWO_COFFEES);
    await client.importReview({ ...review, rows: review.rows.slice(0, 1) });
    await client
      .getReference('statements', review.statementId)
      .update({ status: 'importing', statusAtMs: 0 });
    await client.getReference('transactions', `${review.statementId}-0`).update({ note: 'Edited' });

    await client.importReview(review);

    expect(await client.list('transactions')).toMatchObject([
      { note: 'Edited' },
      { description: 'Coffee' },
    ]);
  });
});

describe('matching', () => {
  test('a manual entry and its bank row are one transaction with the category and note of the user', async () => {
    const client = await createStatementClient({ documents: { transactions: [LUNCH] } });

    await client.importFile(CAFE_FILE);

    expect(await client.list('transactions')).toMatchObject([
      { id: 'lunch', date: '2027-01-11', category: 'gifts', note: 'Birthday' },
    ]);
  });

  test('an entry deleted after the review leaves the bank row to be added', async () => {
    const client = await createStatementClient({ documents: { transactions: [LUNCH] } });
    const review = await client.review(CAFE_FILE);
    await client.getReference('transactions', 'lunch').set({ isDeleted: true });

    await client.importReview(review);

    expect(await client.list('transactions')).toMatchObject([{ description: 'CAFE 0231' }]);
  });
});

describe('the balance', () => {
  test('a newer closing balance replaces it', async () => {
    const client = await createStatementClient({
      account: { balance: { amountMinor: 1, date: '2026-11-30', recordedAtMs: 0 } },
    });

    await client.importFile(WITH_BALANCES);

    expect(await client.readBalance()).toMatchObject({ amountMinor: 97_550, date: '2026-12-20' });
  });

  test('an older statement does not move it', async () => {
    const balance = { amountMinor: 1, date: '2027-01-05', recordedAtMs: 0 };
    const client = await createStatementClient({ account: { balance } });

    await client.importFile(WITH_BALANCES);

    expect(await client.readBalance()).toEqual(balance);
  });

  test('a closing balance dated in the future counts as of today', async () => {
    const client = await createStatementClient();

    await client.importFile(`Closing balance 2027-01-31,,95.50\n${TWO_COFFEES}`);

    expect(await client.readBalance()).toMatchObject({ amountMinor: 9550, date: '2027-01-11' });
  });

  test('an account without one takes the typed balance when the file has none', async () => {
    const client = await createStatementClient();

    await client.importReview(await client.review(TWO_COFFEES), { currentBalanceMinor: 5_000 });

    expect(await client.readBalance()).toMatchObject({ amountMinor: 5_000, date: '2027-01-11' });
  });
});

describe('reversed signs', () => {
  test('the rows import with the opposite sign', async () => {
    const client = await createStatementClient();

    await client.importFile(CAFE_FILE, { isFlipped: true });

    expect(await client.list('transactions')).toMatchObject([{ amountMinor: 1200 }]);
  });

  test('the same file again adds 0', async () => {
    const client = await createStatementClient();
    await client.importFile(CAFE_FILE, { isFlipped: true });

    expect(await client.importFile(CAFE_FILE)).toMatchObject({ addedCount: 0 });
  });
});

describe('undoing an import', () => {
  test('removes its transactions and releases a matched entry', async () => {
    const client = await createStatementClient({ documents: { transactions: [LUNCH] } });
    const { statementId } = await client.importFile(`${CAFE_FILE}\n2027-01-10,Market,-20.00`);

    await client.call('undoImport', { statementId });

    expect(await client.list('transactions')).toEqual([LUNCH]);
  });

  test('unlinks the other side of a transfer', async () => {
    const client = await createStatementClient();
    const { statementId } = await client.importFile(CAFE_FILE);
    const importedId = `${statementId}-0`;
    const deposit = { ...LUNCH, id: 'deposit', accountId: 'savings', amountMinor: 1200 };
    await client
      .getReference('transactions', 'deposit')
      .set({ ...deposit, transferPeerId: importedId });
    await client.getReference('transactions', importedId).update({ transferPeerId: 'deposit' });

    await client.call('undoImport', { statementId });

    expect(await client.list('transactions')).toEqual([deposit]);
  });

  test('is refused once the account is connected to a bank', async () => {
    const client = await createStatementClient();
    const imported = await client.importFile(TWO_COFFEES);
    await client.getReference('accounts', 'checking').update({ source: 'live' });

    await expect(client.call('undoImport', imported)).rejects.toMatchObject({
      details: { code: 'statements/account-unavailable' },
    });
  });

  test('lets the file import again', async () => {
    const client = await createStatementClient();
    await client.call('undoImport', await client.importFile(TWO_COFFEES));

    expect(await client.importFile(TWO_COFFEES)).toMatchObject({ addedCount: 2 });
  });

  test('restores the first balance after two imports are undone oldest first', async () => {
    const balance = { amountMinor: 1, date: '2026-11-30', recordedAtMs: 0 };
    const client = await createStatementClient({ account: { balance } });
    const december = await client.importFile(WITH_BALANCES);
    const january = await client.importFile(
      createCsvWithBalances('2027-01-02,Coffee,-5.50,970.00', '2027-01-03,Coffee,-5.00,965.00'),
    );

    await client.call('undoImport', december);
    await client.call('undoImport', january);

    expect(await client.readBalance()).toEqual(balance);
  });
});
