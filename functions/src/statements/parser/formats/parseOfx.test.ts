import { parseFixture, parseRows, requireParsed } from '../testing/parseFixture';

function createRow(type, amount, details = '<NAME>Bakery') {
  return `<STMTTRN><TRNTYPE>${type}<DTPOSTED>20260303230000[-5:EST]<TRNAMT>${amount}${details}</STMTTRN>`;
}

function createStatement(rows, { tag = 'STMTRS', currency = 'USD', accountId = '1' } = {}) {
  return `<${tag}><CURDEF>${currency}<BANKACCTFROM><ACCTID>${accountId}</BANKACCTFROM><BANKTRANLIST>${rows}</BANKTRANLIST>
<LEDGERBAL><BALAMT>87.50<DTASOF>20260331</LEDGERBAL><AVAILBAL><BALAMT>1.00<DTASOF>20260401</AVAILBAL></${tag}>`;
}

function createOfx(...statements) {
  return `OFXHEADER:100\n\n<OFX>${statements.join('')}</OFX>`;
}

const PURCHASE = createRow('DEBIT', '-12.50');

test('reads the ledger balance, not the available one', async () => {
  expect(await requireParsed(createOfx(createStatement(PURCHASE)))).toMatchObject({
    closingBalanceMinor: 8750,
    closingBalanceDate: '2026-03-31',
  });
});

test.each([
  ['an entity', '<NAME>Tom &amp; Co', 'Tom & Co'],
  ['a bare ampersand', '<NAME>Tom & Co', 'Tom & Co'],
  ['CDATA', '<NAME><![CDATA[Tom & Co]]></NAME>', 'Tom & Co'],
  ['empty elements', '<CHECKNUM><NAME></NAME><REFNUM/><MEMO>Tom', 'Tom'],
  ['a memo that repeats the name', '<NAME>Tom<MEMO>Tom Leeds', 'Tom Leeds'],
])('reads a description with %s', async (_name, details, expected) => {
  expect(await parseRows(createOfx(createStatement(createRow('DEBIT', '-1', details))))).toEqual([
    `2026-03-03 -100 ${expected}`,
  ]);
});

test.each(['-12,50', '-12.500', '-0000012.5'])('reads the amount %s', async (amount) => {
  expect(await parseRows(createOfx(createStatement(createRow('DEBIT', amount))))).toEqual([
    '2026-03-03 -1250 Bakery',
  ]);
});

test.each([
  ['unsigned', '5.00'],
  ["signed from the bank's side", '-5.00'],
])('takes the sign from the type when the amounts are %s', async (_name, creditAmount) => {
  const ofx = createOfx(
    createStatement(createRow('DEBIT', '12.50') + createRow('CREDIT', creditAmount)),
  );

  expect(await parseRows(ofx)).toEqual(['2026-03-03 -1250 Bakery', '2026-03-03 500 Bakery']);
});

test('leaves out a balance that is exported as a transaction', async () => {
  const ofx = createOfx(
    createStatement(createRow('CREDIT', '100.00', '<MEMO>SALDO ANTERIOR') + PURCHASE),
  );

  expect(await parseRows(ofx)).toEqual(['2026-03-03 -1250 Bakery']);
});

test('lists a row with an unreadable amount', async () => {
  const { unreadableRows } = await requireParsed(
    createOfx(createStatement(PURCHASE + createRow('DEBIT', '1x2'))),
  );

  expect(unreadableRows).toEqual([{ text: '20260303230000[-5:EST]  Bakery  1x2' }]);
});

test("reads the statement that is of the account's type", async () => {
  const ofx = createOfx(
    createStatement(PURCHASE),
    createStatement(createRow('DEBIT', '-3'), { tag: 'CCSTMTRS', accountId: '2' }),
  );

  expect(await parseRows(ofx, { type: 'card' })).toEqual(['2026-03-03 -300 Bakery']);
});

test.each([
  [
    'multiple-accounts',
    createOfx(createStatement(PURCHASE), createStatement(PURCHASE, { accountId: '2' })),
  ],
  ['currency-mismatch', createOfx(createStatement(PURCHASE, { currency: 'EUR' }))],
  ['no-rows', createOfx(createStatement(''))],
  ['corrupt-file', `<OFX><STMTRS><BANKTRANLIST>${PURCHASE}<STMTTRN><TRNAMT>-1`],
])('fails with %s', async (errorCode, ofx) => {
  expect(await parseFixture(ofx)).toMatchObject({ status: 'failed', errorCode });
});

test.each([
  ['ATM', 'ATM 0231', -6000],
  ['ATM', 'ATM deposit', 6000],
  ['PAYMENT', 'Power company', -6000],
  ['XFER', 'Transfer to savings', -6000],
])('an unsigned %s row named "%s" is %i', async (type, name, expected) => {
  const { transactions } = await requireParsed(
    createOfx(createStatement(createRow(type, '60.00', `<NAME>${name}`))),
  );

  expect(transactions).toMatchObject([{ amountMinor: expected }]);
});

test.each([
  ['a debt', PURCHASE, -8750],
  ['a credit when the rows overpay the card', PURCHASE + createRow('CREDIT', '100.00'), 8750],
])("a card's positive ledger balance is %s", async (_name, rows, expected) => {
  const ofx = createOfx(createStatement(rows, { tag: 'CCSTMTRS' }));

  expect(await requireParsed(ofx, { type: 'card' })).toMatchObject({
    closingBalanceMinor: expected,
  });
});
