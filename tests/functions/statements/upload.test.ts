import { createCsv, createStatementClient } from './createStatementClient';

const FILE = createCsv('2026-12-01,Coffee,-4.50', '2026-12-02,Salary,900.00');

function createClientWithStatementsUsed(statementsUsed) {
  return createStatementClient({
    documents: {
      usageCounters: [{ id: '2027-01', voiceUsed: 0, statementsUsed, questionsUsed: 0 }],
    },
  });
}

test('a parsed file is counted and waits for review without adding transactions', async () => {
  const client = await createStatementClient();

  await client.upload(FILE);

  expect(await client.list('statements')).toMatchObject([
    { status: 'parsed', rowCount: 2, period: { start: '2026-12-01', end: '2026-12-02' } },
  ]);
  expect(await client.list('usageCounters')).toMatchObject([{ statementsUsed: 1 }]);
  expect(await client.list('transactions')).toEqual([]);
});

test('a failed file names its cause and counts nothing', async () => {
  const client = await createStatementClient();

  await client.upload('');

  expect(await client.list('statements')).toMatchObject([
    { status: 'failed', errorCode: 'empty-file' },
  ]);
  expect(await client.list('usageCounters')).toMatchObject([{ statementsUsed: 0 }]);
});

test('an identical file is free, even at the limit', async () => {
  const client = await createClientWithStatementsUsed(4);
  await client.upload(FILE);

  await expect(client.upload(FILE)).resolves.toMatchObject({ status: 'parsed' });
  expect(await client.list('usageCounters')).toMatchObject([{ statementsUsed: 5 }]);
});

test('20 parallel uploads with one statement left parse exactly one', async () => {
  const client = await createClientWithStatementsUsed(4);

  const results = await Promise.allSettled(
    Array.from({ length: 20 }, (_, index) =>
      client.upload(`${FILE}\n2026-12-03,Shop,-${index + 1}.00`),
    ),
  );

  expect(results.filter(({ reason }) => reason?.details.code === 'common/plan-limit')).toHaveLength(
    19,
  );
  expect(await client.list('statements')).toMatchObject([{ status: 'parsed' }]);
  expect(await client.list('usageCounters')).toMatchObject([{ statementsUsed: 5 }]);
});

test('a file over 10 MB is refused before a statement is created', async () => {
  const client = await createStatementClient();

  await expect(client.upload('x'.repeat(10 * 1024 * 1024 + 1))).rejects.toMatchObject({
    details: { code: 'statements/file-too-large' },
  });
  expect(await client.list('statements')).toEqual([]);
});

test.each([{ isArchived: true }, { source: 'live' }])(
  'an account with %j takes no statement',
  async (account) => {
    const client = await createStatementClient({ account });

    await expect(client.upload(FILE)).rejects.toMatchObject({
      details: { code: 'statements/account-unavailable' },
    });
  },
);

test('a user cannot review the statement of another user', async () => {
  const { statementId } = await (await createStatementClient()).upload(FILE);

  await expect(
    (await createStatementClient()).call('reviewStatement', { statementId }),
  ).rejects.toMatchObject({ details: { code: 'common/not-found' } });
});

test('the answer to a question is remembered for the next file of the account', async () => {
  const client = await createStatementClient();
  const createFile = (day) => `2026-11-${day},Shop,12.00,7.00\n2026-11-${day},Market,30.00,2.00`;
  const { statementId, question } = await client.upload(createFile(20));
  const layoutHints = {
    ...question.suggestedHints,
    columnRoles: ['date', 'description', 'amount', 'ignored'],
    signConvention: 'positive-is-outflow',
  };
  await client.importFile(createFile(20), { statementId, layoutHints });

  const { rows } = await client.review(createFile(21));

  expect(rows).toMatchObject([{ amountMinor: -1200 }, { amountMinor: -3000 }]);
});

test('deleting a statement removes its rows', async () => {
  const client = await createStatementClient();
  const { statementId } = await client.upload(FILE);

  await client.call('deleteStatement', { statementId });

  expect(await client.list('statements')).toEqual([]);
  expect(await client.list(`statements/${statementId}/chunks`)).toEqual([]);
});
