import { formatRows, parseRows, requireParsed } from '../testing/parseFixture';
import { typesetPdf } from '../testing/typesetPdf';

test('reads a card statement with headings inside its table and a foreign-currency note', async () => {
  const pdf = await typesetPdf(`
Previous Balance            $200.00           Payment Due Date      02/02/27
New Balance                 $147.30           Minimum Payment Due     $25.00
Opening/Closing Date        12/06/26 - 01/05/27
~~~
ACCOUNT ACTIVITY
Date of
Transaction        Merchant Name or Transaction Description          $ Amount
PAYMENTS AND OTHER CREDITS
12/28              Payment Thank You-Mobile                           -200.00
PURCHASE
12/09              TOTAL WINE AND MORE DALLAS TX                        46.50
01/02              HOTEL LISBOA                                        100.00
                   01/03 EURO
                   92.00 X 1.086956 (EXCHG RATE)
FEES CHARGED
01/05              PAPER STATEMENT FEE                                    .80
                   TOTAL FEES FOR THIS PERIOD                            $.80

2027 Totals Year-to-Date
Total fees charged in 2027                                              $0.80
INTEREST CHARGES
Purchases              24.99%(v)            - 0 -                       $0.00`);
  const statement = await requireParsed(pdf, { type: 'card' });

  expect(formatRows(statement)).toEqual([
    '2026-12-28 20000 Payment Thank You-Mobile',
    '2026-12-09 -4650 TOTAL WINE AND MORE DALLAS TX',
    '2027-01-02 -10000 HOTEL LISBOA 01/03 EURO 92.00 X 1.086956 (EXCHG RATE)',
    '2027-01-05 -80 PAPER STATEMENT FEE',
  ]);
  expect(statement).toMatchObject({
    closingBalanceMinor: -14730,
    balanceCheck: { status: 'matched' },
    unreadableRows: [],
  });
});

test('reads two dates with month names, and an undated interest charge that the balances prove', async () => {
  const pdf = await typesetPdf(`
Mar 12, 2026 - Apr 11, 2026
Previous Balance      New Balance      Minimum Payment
$300.00               $278.15          $25.00

Payments, Credits and Adjustments
Trans Date    Post Date    Description                              Amount
Mar 20        Mar 20       MOBILE PYMT                           - $100.00
Transactions
Trans Date    Post Date    Description                              Amount
Mar 14        Mar 16       PET SUPPLY                               $62.00
Apr 2         Apr 3        NOODLE BAR                               $11.00
Interest Charged
                           Interest Charge on Purchases              $5.15`);

  expect(await parseRows(pdf, { type: 'card' })).toEqual([
    '2026-03-20 10000 MOBILE PYMT',
    '2026-03-14 -6200 PET SUPPLY',
    '2026-04-02 -1100 NOODLE BAR',
    '2026-04-02 -515 Interest Charge on Purchases',
  ]);
});

test('reads a CR marker on the line below its amount, and ignores the foreign amount column', async () => {
  const pdf = await typesetPdf(`
Statement date 20/06/26
Transaction    Process
Date           Date       Transaction Details           Foreign Spend      Amount £

May 28         May 28     PAYMENT RECEIVED                                   400.00
                                                                                 CR
Jun 2          Jun 3      MUSEE D ORSAY                         32.00         27.90
Jun 9          Jun 9      RAIL TICKETS                                        54.10`);

  expect(await parseRows(pdf, { country: 'GB', type: 'card' })).toEqual([
    '2026-05-28 40000 PAYMENT RECEIVED',
    '2026-06-02 -2790 MUSEE D ORSAY',
    '2026-06-09 -5410 RAIL TICKETS',
  ]);
});

test('reads two panels of purchases with instalments', async () => {
  const pdf = await typesetPdf(`
Vencimento: 10/02/2026
Lançamentos: compras e saques
DATA     ESTABELECIMENTO         VALOR EM R$       DATA     ESTABELECIMENTO      VALOR EM R$
15/11    LOJA CASA 03/06              100,00       21/01    FARMACIA POPULAR           35,90
08/01    POSTO AZUL                   180,00       25/01    ESTORNO POSTO AZUL       - 18,00`);
  const statement = await requireParsed(pdf, { country: 'BR', type: 'card' });

  expect(formatRows(statement)).toEqual([
    '2025-11-15 -10000 LOJA CASA 03/06',
    '2026-01-08 -18000 POSTO AZUL',
    '2026-01-21 -3590 FARMACIA POPULAR',
    '2026-01-25 1800 ESTORNO POSTO AZUL',
  ]);
  expect(statement.transactions[0].instalment).toEqual({ number: 3, count: 6 });
});

test('reads the billed amount, not the amount in dollars', async () => {
  const pdf = await typesetPdf(`
Fatura de agosto de 2026
Data      Descrição                  Valor US$       Valor R$
03/07     LIVRARIA NORTE                                59,00
19/07     APP STORE                       9,99          56,40`);

  expect(await parseRows(pdf, { country: 'BR', type: 'card' })).toEqual([
    '2026-07-03 -5900 LIVRARIA NORTE',
    '2026-07-19 -5640 APP STORE',
  ]);
});

test('reads unsigned payments under their heading, and ignores a cashback column', async () => {
  const pdf = await typesetPdf(`
Payments
Date           Description                                         Amount
04/30/2026     ACH transfer from account ending in 1234           $250.00

Transactions
Date           Description                     Daily Cash          Amount
04/03/2026     CITY MARKET                     2%    $0.64         $32.10
04/18/2026     CINEMA                          1%    $0.18         $18.00`);

  expect(await parseRows(pdf, { type: 'card' })).toEqual([
    '2026-04-30 25000 ACH transfer from account ending in 1234',
    '2026-04-03 -3210 CITY MARKET',
    '2026-04-18 -1800 CINEMA',
  ]);
});

test('reads trailing signs and a table without a header', async () => {
  const pdf = await typesetPdf(`
Abrechnung vom 22.09.2026
25.08.26    26.08.26    Ausgleich Kreditkarte            310,00 +
02.09.26    03.09.26    Buchhandlung Mitte                24,90 -
13.09.26    14.09.26    Tankstelle Nord                   61,05 -`);

  expect(await parseRows(pdf, { country: 'DE', type: 'card' })).toEqual([
    '2026-08-25 31000 Ausgleich Kreditkarte',
    '2026-09-02 -2490 Buchhandlung Mitte',
    '2026-09-13 -6105 Tankstelle Nord',
  ]);
});

test('reads dates with a posting mark, and a table with a panel of text beside it', async () => {
  const pdf = await typesetPdf(`
Closing Date 07/15/26
Date          Description                     Amount          Rewards summary
06/20/26*     AUTOPAY PAYMENT               -$500.00          Earned this period       1,250
06/22/26      GARDEN SUPPLY                   $45.00          Cash value              $12.50
07/01/26      CITY TRANSIT                     $2.90`);

  expect(await parseRows(pdf, { type: 'card' })).toEqual([
    '2026-06-20 50000 AUTOPAY PAYMENT',
    '2026-06-22 -4500 GARDEN SUPPLY',
    '2026-07-01 -290 CITY TRANSIT',
  ]);
});
