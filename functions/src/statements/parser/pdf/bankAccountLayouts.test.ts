import { formatRows, parseRows, requireParsed } from '../testing/parseFixture';
import { typesetPdf } from '../testing/typesetPdf';

test('reads a header that wraps over two lines, with a balance once a day', async () => {
  const pdf = await typesetPdf(`
June 30, 2026     Page 2 of 4
Beginning balance on 6/1        $500.00
Transaction history

          Check                                   Deposits/    Withdrawals/    Ending daily
Date      Number    Description                   Additions    Subtractions         balance
6/2                 Purchase authorized on 06/01                      20.15
                    Fuel Stop Austin TX
6/2                 Acme Payroll                   1,200.00                        1,679.85
6/15      1041      Check                                            300.00        1,379.85
Ending balance on 6/30                                                             1,379.85
Totals                                            $1,200.00         $320.15

Monthly service fee summary
Fee period 06/01/2026 - 06/30/2026       Standard monthly service fee $10.00`);
  const statement = await requireParsed(pdf);

  expect(formatRows(statement)).toEqual([
    '2026-06-02 -2015 Purchase authorized on 06/01 Fuel Stop Austin TX',
    '2026-06-02 120000 Acme Payroll',
    '2026-06-15 -30000 Check',
  ]);
  expect(statement).toMatchObject({
    closingBalanceMinor: 137985,
    balanceCheck: { status: 'matched' },
    unreadableRows: [],
  });
});

test('reads sections with their own columns, and checks printed side by side', async () => {
  const pdf = await typesetPdf(`
Statement Period: Oct 01 2026-Oct 31 2026
Beginning Balance      900.00
Ending Balance         915.50

Electronic Deposits
POSTING DATE    DESCRIPTION                                               AMOUNT
10/02           ACH DEPOSIT, ACME PAYROLL                                 400.00
                                                       Subtotal:          400.00
Checks Paid
DATE       SERIAL NO.        AMOUNT         DATE       SERIAL NO.         AMOUNT
10/05      101               100.00         10/20      103                 50.00
10/09      102               200.00
                                                       Subtotal:          350.00
Electronic Payments
POSTING DATE    DESCRIPTION                                               AMOUNT
10/14           DEBIT CARD PURCHASE, BOOK BARN                             34.50

DAILY BALANCE SUMMARY
DATE            BALANCE           DATE            BALANCE
10/02          1,300.00           10/09          1,000.00`);

  expect(await parseRows(pdf)).toEqual([
    '2026-10-02 40000 ACH DEPOSIT, ACME PAYROLL',
    '2026-10-05 -10000 101',
    '2026-10-09 -20000 102',
    '2026-10-20 -5000 103',
    '2026-10-14 -3450 DEBIT CARD PURCHASE, BOOK BARN',
  ]);
});

test('reads S and H markers and balances that are labelled only by their dates', async () => {
  const pdf = await typesetPdf(`
Kontoauszug Nr. 1/2027
Bu-Tag    Wert      Vorgang
                    Kontostand vom 28.12.2026                    120,00 S
30.12.    30.12.    Kartenzahlung Baumarkt                        30,00 S
04.01.    04.01.    Rente                                      1.100,00 H
                    Kontostand vom 05.01.2027                    950,00 H`);
  const statement = await requireParsed(pdf, { country: 'DE' });

  expect(formatRows(statement)).toEqual([
    '2026-12-30 -3000 Kartenzahlung Baumarkt',
    '2027-01-04 110000 Rente',
  ]);
  expect(statement).toMatchObject({
    openingBalanceMinor: -12000,
    closingBalanceMinor: 95000,
    closingBalanceDate: '2027-01-05',
  });
});

test('takes the direction from a signed total above each group of rows', async () => {
  const pdf = await typesetPdf(`
01 DE MARÇO DE 2026 a 31 DE MARÇO DE 2026
Saldo inicial                                                       100,00
Saldo final do período                                              520,00
Movimentações

02 MAR 2026     Total de entradas                                 + 500,00
                Transferência recebida     Ana Lima                 500,00
                Total de saídas                                    - 50,00
                Compra no débito           Padaria Sol               20,00
                Transferência enviada      Rui Dias                  30,00
                Saldo do dia                                        550,00
09 MAR 2026     Total de saídas                                    - 30,00
                Boleto                     Energia                   30,00
                Saldo do dia                                        520,00`);

  expect(await parseRows(pdf, { country: 'BR' })).toEqual([
    '2026-03-02 50000 Transferência recebida Ana Lima',
    '2026-03-02 -2000 Compra no débito Padaria Sol',
    '2026-03-02 -3000 Transferência enviada Rui Dias',
    '2026-03-09 -3000 Boleto Energia',
  ]);
});

test('infers the columns under a header in an unknown language from the running balance', async () => {
  const pdf = await typesetPdf(`
Siku           Maelezo               Kutoa        Kuweka         Salio
03/02/2026     Duka la Juma         150.00                    4,850.00
14/02/2026     Mshahara                         9,000.00     13,850.00
20/02/2026     Umeme                850.00                   13,000.00`);

  expect(await parseRows(pdf, { country: 'KE' })).toEqual([
    '2026-02-03 -15000 Duka la Juma',
    '2026-02-14 900000 Mshahara',
    '2026-02-20 -85000 Umeme',
  ]);
});

test('takes the signs of unsigned amounts from the running balance', async () => {
  const pdf = await typesetPdf(
    `
STATEMENT FROM 01/04/26 TO 30/04/26
DATE  DESCRIPTION                      AMOUNT       BALANCE
      OPENING BALANCE                                200.00
03/04 NORTH STREET DELI                 15.00        185.00
15/04 J SMITH                          100.00        285.00
16/04 GARDEN CENTRE                     40.00
16/04 CITY PARKING                       2.50        242.50`,
    { font: 'Courier' },
  );

  expect(await parseRows(pdf, { country: 'NZ' })).toEqual([
    '2026-04-03 -1500 NORTH STREET DELI',
    '2026-04-15 10000 J SMITH',
    '2026-04-16 -4000 GARDEN CENTRE',
    '2026-04-16 -250 CITY PARKING',
  ]);
});

test('reads a landscape table with row numbers, references and a Dr/Cr column', async () => {
  const pdf = await typesetPdf(
    `
Sl No    Txn Date       Value Date     Narration            Chq/Ref No        Amount (INR)    Dr / Cr     Balance (INR)
1        02-Apr-2026    02-Apr-2026    UPI/TEA STALL        609212345678            120.00    DR            1,24,880.00
2        30-Apr-2026    30-Apr-2026    NEFT ACME PVT        N120260001         1,10,000.00    CR            2,34,880.00`,
    { isLandscape: true },
  );

  expect(await parseRows(pdf, { country: 'IN' })).toEqual([
    '2026-04-02 -12000 UPI/TEA STALL',
    '2026-04-30 11000000 NEFT ACME PVT',
  ]);
});

test('leaves out pending rows and rows that are scheduled for later', async () => {
  const pdf = await typesetPdf(`
Pending from 1 May 2026 to 31 May 2026
Start date       Description          Money out      Money in
30 May 2026      Hotel Deposit           £90.00

Account transactions from 1 May 2026 to 31 May 2026
Date             Description          Money out      Money in       Balance
3 May 2026       Bakery                   £4.20                      £95.80
9 May 2026       Top-up                                £50.00       £145.80

Scheduled payments
Date             Description          Money out      Money in       Balance
3 Jun 2026       Gym                     £30.00`);
  const statement = await requireParsed(pdf, { country: 'GB' });

  expect(formatRows(statement)).toEqual(['2026-05-03 -420 Bakery', '2026-05-09 5000 Top-up']);
  expect(statement.pendingRowCount).toBe(1);
});

test("lists another account's rows as unreadable when the first account reconciles without them", async () => {
  const pdf = await typesetPdf(`
CHECKING   May 1, 2026 - May 31, 2026
Date       Description                 Amount        Balance
           Beginning Balance                          100.00
05/04      Pharmacy                    -10.00          90.00
           Ending Balance                              90.00
SAVINGS
Date       Description                 Amount        Balance
           Beginning Balance                        5,000.00
05/31      Interest Payment              4.00       5,004.00
           Ending Balance                           5,004.00`);
  const statement = await requireParsed(pdf);

  expect(formatRows(statement)).toEqual(['2026-05-04 -1000 Pharmacy']);
  expect(statement.unreadableRows).toEqual([{ text: '05/31  Interest Payment  4.00  5,004.00' }]);
});

test('reads sections that have headings but no table header', async () => {
  const pdf = await typesetPdf(`
Statement date 09/30/26
Previous balance        300.00
Ending balance          738.00

Deposits and other credits
09/15     Acme Payroll                      500.00

Withdrawals and other debits
09/03     Hardware Depot                     50.00
09/21     Streaming Service                  12.00`);

  expect(await parseRows(pdf)).toEqual([
    '2026-09-15 50000 Acme Payroll',
    '2026-09-03 -5000 Hardware Depot',
    '2026-09-21 -1200 Streaming Service',
  ]);
});

test('joins a row that a page break and a repeated header split', async () => {
  const pdf = await typesetPdf(`
Date           Details                  Paid out      Paid in
03 Mar 2026    Bakery                      12.50
09 Mar 2026    Card payment to
~~~
Date           Details                  Paid out      Paid in
               Garden Centre               40.00
25 Mar 2026    Acme                                  1,500.00`);

  expect(await parseRows(pdf, { country: 'GB' })).toEqual([
    '2026-03-03 -1250 Bakery',
    '2026-03-09 -4000 Card payment to Garden Centre',
    '2026-03-25 150000 Acme',
  ]);
});

test('keeps the rows under a misleading heading when the balances need them', async () => {
  const pdf = await typesetPdf(`
Opening balance      100.00
Closing balance       47.50
Date           Details                  Amount
03/03/2026     Bakery                   -12.50
Scheduled
Date           Details                  Amount
03/25/2026     Gym                      -40.00`);

  expect(await parseRows(pdf)).toEqual(['2026-03-03 -1250 Bakery', '2026-03-25 -4000 Gym']);
});
