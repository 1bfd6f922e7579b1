import { parseRows, requireParsed } from '../testing/parseFixture';

/** Every file holds purchases of 12.50 and 80.00 and a refund of 20.00. */
const LAYOUTS = [
  [
    'positive purchases and a card member column',
    'US',
    `Date,Description,Card Member,Account #,Amount
03/03/2026,Bakery,PAT EXAMPLE,-11001,12.50
03/14/2026,Shoes,PAT EXAMPLE,-11001,80.00
03/25/2026,Shoes,PAT EXAMPLE,-11001,-20.00`,
  ],
  [
    'negative numbers in the credit column',
    'US',
    `Status,Date,Description,Debit,Credit
Cleared,03/03/2026,Bakery,12.50,
Cleared,03/14/2026,Shoes,80.00,
Cleared,03/25/2026,Shoes,,-20.00
Pending,03/26/2026,Taxi,9.00,`,
  ],
  [
    'a type column beside signed amounts',
    'US',
    `Transaction Date,Clearing Date,Description,Merchant,Category,Type,Amount (USD),Purchased By
03/03/2026,03/04/2026,Bakery,Bakery,Grocery,Purchase,12.50,Pat Example
03/14/2026,03/15/2026,Shoes,Shoes,Shopping,Purchase,80.00,Pat Example
03/25/2026,03/26/2026,Shoes,Shoes,Shopping,Credit,-20.00,Pat Example`,
  ],
  [
    'unnamed debit and credit columns with a masked card number',
    'CA',
    `2026-03-03,Bakery,12.50,,4500********1234
2026-03-14,Shoes,80.00,,4500********1234
2026-03-25,Shoes,,20.00,4500********1234`,
  ],
  [
    'an unnamed running debt',
    'CA',
    `03/03/2026,Bakery,12.50,,112.50
03/14/2026,Shoes,80.00,,192.50
03/25/2026,Shoes,,20.00,172.50`,
  ],
  [
    'an original amount with its own currency column',
    'DE',
    `Belegdatum;Beschreibung;Betrag;Währung;Kurs;Betrag in EUR
03.03.2026;Bakery;-12,50;EUR;;-12,50
14.03.2026;Shoes;-88,00;USD;1,1000;-80,00
25.03.2026;Shoes;20,00;EUR;;20,00`,
  ],
  [
    'two amounts, each with a currency column',
    'CH',
    `Date,Merchant,Amount,Currency,Amount,Currency
03.03.2026,Bakery,12.50,CHF,12.50,CHF
14.03.2026,Shoes,85.00,EUR,80.00,CHF
25.03.2026,Shoes,-20.00,CHF,-20.00,CHF`,
  ],
  [
    'a dollar amount, a rate and an amount in reais',
    'BR',
    `Data de Compra;Nome no Cartão;Final do Cartão;Categoria;Descrição;Parcela;Valor (em US$);Cotação (em R$);Valor (em R$)
03/03/2026;ANA LIMA;1234;Padarias;Bakery;Única;0;0;12.50
14/03/2026;ANA LIMA;1234;Vestuário;Shoes;2/3;16.00;5.00;80.00
25/03/2026;ANA LIMA;1234;Vestuário;Shoes;Única;0;0;-20.00`,
  ],
  [
    'CR after the credits only',
    'SG',
    `Transaction Date,Description,Amount
03 Mar 2026,Bakery,S$12.50
14 Mar 2026,Shoes,S$80.00
25 Mar 2026,Shoes,S$20.00 cr`,
  ],
  [
    'a debit or credit column with ISO 20022 codes',
    'GB',
    `Transaction Date,Posting Date,Billing Amount,Merchant,Reference Number,Debit or Credit,SICMCC Code,Transaction Currency
03/03/2026,04/03/2026,12.50,Bakery,74000000000000001,DBIT,5462,GBP
14/03/2026,15/03/2026,80.00,Shoes,74000000000000002,DBIT,5661,EUR
25/03/2026,26/03/2026,20.00,Shoes,74000000000000003,CRDT,5661,GBP`,
  ],
  [
    'dates without a year under a title that has one',
    'FR',
    `Relevé carte mars 2026
Date;Libellé;Montant
03/03;Bakery;-12,50
14/03;Shoes;-80,00
25/03;Shoes;20,00`,
  ],
];

test.each(LAYOUTS)('reads %s', async (_name, country, csv) => {
  expect(await parseRows(csv, { country, type: 'card' })).toEqual([
    '2026-03-03 -1250 Bakery',
    '2026-03-14 -8000 Shoes',
    '2026-03-25 2000 Shoes',
  ]);
});

test('reads a Japanese card file with a holder line, no header and a total', async () => {
  const csv = `山田 太郎 様,4980-00**-****-****,VISAカード
2026/03/03,パン屋,1250,１,１,1250,
2026/03/14,靴店,8000,１,１,8000,
,,,,,9250,`;

  expect(await parseRows(csv, { country: 'JP', type: 'card' })).toEqual([
    '2026-03-03 -1250 パン屋',
    '2026-03-14 -8000 靴店',
  ]);
});

test('does not take a payment method column for a refund column', async () => {
  const csv = `"利用日","利用店名・商品名","利用者","支払方法","利用金額","支払手数料","支払総額","4月支払金額","5月繰越残高","新規サイン"
"2026/03/03","パン屋","本人","1回払い","1250","0","1250","1250","0","*"
"2026/03/14","靴店","本人","1回払い","8000","0","8000","8000","0","*"`;
  const statement = await requireParsed(csv, { country: 'JP', type: 'card' });

  expect(statement.transactions).toEqual([
    { date: '2026-03-03', amountMinor: -1250, description: 'パン屋' },
    { date: '2026-03-14', amountMinor: -8000, description: '靴店' },
  ]);
  expect(statement.closingBalanceMinor).toBeUndefined();
});

test("reads the card's last digits and the instalment from their columns", async () => {
  const csv = 'Data;Final do Cartão;Descrição;Parcela;Valor\n14/03/2026;1234;Loja;2/3;80,00';
  const { transactions } = await requireParsed(csv, { country: 'BR', type: 'card' });

  expect(transactions[0]).toMatchObject({ cardLast4: '1234', instalment: { number: 2, count: 3 } });
});

test('a running debt that is printed positive gives a negative closing balance', async () => {
  const csv =
    'Date,Description,Amount,Balance\n03/03/2026,Bakery,12.50,112.50\n03/14/2026,Shoes,80.00,192.50';

  expect(await requireParsed(csv, { type: 'card' })).toMatchObject({
    openingBalanceMinor: -10000,
    closingBalanceMinor: -19250,
  });
});
