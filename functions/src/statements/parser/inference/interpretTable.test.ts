import { layoutHintsSchema } from '../../../../../src/domain/statements/parseResult';
import { parseFixture, parseRows, requireParsed } from '../testing/parseFixture';

const HEADER = 'Date,Description,Amount';
const UNSIGNED_CSV = `${HEADER}\n2026-03-03,Corner Shop,12.50\n2026-03-04,Florist,7.00`;

async function createHints(csv, answer) {
  const { question } = await parseFixture(csv);
  return layoutHintsSchema.parse({ ...question.suggestedHints, ...answer });
}

describe('questions and hints', () => {
  test('asks for the sign of unsigned spending, with a preview', async () => {
    expect(await parseFixture(UNSIGNED_CSV)).toMatchObject({
      errorCode: 'layout-unclear',
      question: {
        doubts: ['sign'],
        headerCells: ['Date', 'Description', 'Amount'],
        previewRows: [
          { cells: ['2026-03-03', 'Corner Shop', '12.50'] },
          { cells: ['2026-03-04', 'Florist', '7.00'] },
        ],
        suggestedHints: {
          columnRoles: ['date', 'description', 'amount'],
          signConvention: 'positive-is-outflow',
        },
      },
    });
  });

  test('does not ask when every row is interest', async () => {
    expect(await parseRows(`${HEADER}${'\n2026-12-10,Interest,0.12'.repeat(7)}`)).toHaveLength(7);
  });

  test('asks when a single unsigned row names a merchant', async () => {
    expect((await parseFixture(`${HEADER}\n2026-03-03,NETFLIX.COM,9.99`)).question.doubts).toEqual([
      'sign',
    ]);
  });

  test('an answer applies to a later file of the same layout', async () => {
    const layoutHints = await createHints(UNSIGNED_CSV, { signConvention: 'positive-is-outflow' });

    expect(await parseRows(`${HEADER}\n2026-04-01,Baker,3.00`, { layoutHints })).toEqual([
      '2026-04-01 -300 Baker',
    ]);
  });

  test('an answer does not apply to another layout', async () => {
    const layoutHints = await createHints(UNSIGNED_CSV, { signConvention: 'positive-is-outflow' });

    expect(await parseRows('Date,Payee,Amount\n2026-04-01,Baker,-3.00', { layoutHints })).toEqual([
      '2026-04-01 -300 Baker',
    ]);
  });

  test('balances override a hinted sign', async () => {
    const layoutHints = await createHints(UNSIGNED_CSV, { signConvention: 'positive-is-outflow' });
    const csv = `Opening balance,10.00\nClosing balance,7.00\n${HEADER}\n2026-04-01,Baker,-3.00`;

    expect(await parseRows(csv, { layoutHints })).toEqual(['2026-04-01 -300 Baker']);
  });

  test('a day above 12 overrides a hinted date order', async () => {
    const layoutHints = await createHints(UNSIGNED_CSV, {
      dateOrder: 'mdy',
      signConvention: 'positive-is-inflow',
    });

    expect(await parseRows(`${HEADER}\n01/04/2026,A,-3\n13/04/2026,B,-4`, { layoutHints })).toEqual(
      ['2026-04-01 -300 A', '2026-04-13 -400 B'],
    );
  });

  const TWO_AMOUNTS_CSV = '2026-03-03,Bakery,-14.00,-12.50\n2026-03-04,Florist,-8.00,-7.00';

  test('asks which of two unnamed columns is the amount', async () => {
    expect((await parseFixture(TWO_AMOUNTS_CSV)).question.doubts).toEqual(['columns']);
  });

  test('reads the columns that the user chose', async () => {
    const layoutHints = await createHints(TWO_AMOUNTS_CSV, {
      columnRoles: ['date', 'description', 'ignored', 'amount'],
    });

    expect(await parseRows(TWO_AMOUNTS_CSV, { layoutHints })).toEqual([
      '2026-03-03 -1250 Bakery',
      '2026-03-04 -700 Florist',
    ]);
  });

  test('asks for the sign of a card file when a few words contradict the majority', async () => {
    const csv = `${HEADER}${'\n2026-03-03,A,5.00'.repeat(7)}${'\n2026-03-04,Cafe,-7.00'.repeat(2)}`;

    expect((await parseFixture(csv, { type: 'card' })).question.doubts).toEqual(['sign']);
  });

  test('asks for the sign of a card file with as many positive as negative rows', async () => {
    const result = await parseFixture(`${HEADER}\n2026-03-03,A,5.00\n2026-03-04,B,-7.00`, {
      type: 'card',
    });

    expect(result.question.doubts).toEqual(['sign']);
  });
});

describe('balance check', () => {
  test('reports the difference that a missing row leaves', async () => {
    const csv = `${HEADER},Balance\n2026-03-03,A,-1.00,99.00\n2026-03-04,B,-2.00,97.00\n2026-03-06,D,-4.00,90.00`;

    expect((await requireParsed(csv)).balanceCheck).toEqual({
      status: 'mismatched',
      differenceMinor: -300,
    });
  });

  test('finds the closing balance when days run backward and the rows of a day forward', async () => {
    const csv = `${HEADER},Balance\n2026-03-04,B,-2.00,97.00\n2026-03-04,C,-3.00,94.00\n2026-03-03,A,-1.00,99.00`;

    expect(await requireParsed(csv)).toMatchObject({
      openingBalanceMinor: 10000,
      closingBalanceMinor: 9400,
      closingBalanceDate: '2026-03-04',
      balanceCheck: { status: 'matched' },
    });
  });

  test('follows a running balance that is printed before each row', async () => {
    const csv = `${HEADER},Balance\n2026-03-03,A,-1.00,100.00\n2026-03-04,B,-2.00,99.00\n2026-03-05,C,-4.00,97.00`;

    expect(await requireParsed(csv)).toMatchObject({
      closingBalanceMinor: 9300,
      balanceCheck: { status: 'matched' },
    });
  });

  test('leaves out a dated balance with an unusual label when the rows add up to it', async () => {
    const csv = `${HEADER}\n2026-03-01,Opening balance,10.00\n2026-03-03,A,-1.00\n2026-03-31,Balance held with us,9.00`;

    expect(await parseRows(csv)).toEqual(['2026-03-03 -100 A']);
  });

  test('prefers the booked balance to the available one', async () => {
    const csv = `${HEADER},Balance,Available balance\n2026-03-03,A,-1.00,99.00,89.00\n2026-03-04,B,-2.00,97.00,87.00`;

    expect((await requireParsed(csv)).closingBalanceMinor).toBe(9700);
  });

  test('does not subtract a fee that the balance shows to be included', async () => {
    const csv = `${HEADER},Fee,Balance\n2026-03-03,A,-1.00,0,99.00\n2026-03-04,B,-10.00,0.50,89.00`;

    expect(await parseRows(csv)).toEqual(['2026-03-03 -100 A', '2026-03-04 -1000 B']);
  });

  test('does not take an undated balance for the closing balance, because it may be from the day of the export', async () => {
    expect(
      (await requireParsed(`Account balance,50.00\n${HEADER}\n2026-03-03,A,-1.00`))
        .closingBalanceMinor,
    ).toBeUndefined();
  });
});

describe('rows', () => {
  const VALID_ROWS = '2026-03-03,Bakery,-1.00\n2026-03-04,Florist,-2.00';

  test.each([
    ['an invalid date', '2026-02-30,Kiosk,-3.00', '2026-02-30  Kiosk  -3.00'],
    ['an invalid amount', '2026-03-05,Kiosk,-3.O0', '2026-03-05  Kiosk  -3.O0'],
    ['a spreadsheet error', '2026-03-05,Kiosk,#VALUE!', '2026-03-05  Kiosk  #VALUE!'],
    ['no amount', '2026-03-05,Kiosk,', '2026-03-05  Kiosk'],
    ['no date', ',Kiosk,-3.00', 'Kiosk  -3.00'],
    ['an unquoted decimal comma', '2026-03-05,Kiosk,-3,50', '2026-03-05  Kiosk  -3  50'],
    ['an amount in another currency', '2026-03-05,Kiosk,-3.00 EUR', '2026-03-05  Kiosk  -3.00 EUR'],
  ])('lists a row with %s as unreadable', async (_name, line, text) => {
    expect((await requireParsed(`${HEADER}\n${VALID_ROWS}\n${line}`)).unreadableRows).toEqual([
      { text },
    ]);
  });

  test.each(['TOTAL', 'Total Wine', 'NEW BALANCE 0231', 'Balance transfer', 'SOLDE IMPOT'])(
    'keeps the merchant %s',
    async (merchant) => {
      expect(await parseRows(`${HEADER}\n2026-03-03,${merchant},-1.00`)).toEqual([
        `2026-03-03 -100 ${merchant}`,
      ]);
    },
  );

  test('a stray quotation mark does not swallow the rows after it', async () => {
    const csv = `${HEADER}\n2026-03-02,"Pizza,-9.00\n${VALID_ROWS}\n2026-03-05,"Kiosk",-3.00`;

    expect(await parseRows(csv)).toHaveLength(4);
  });

  test('reads a quoted description that spans lines', async () => {
    expect(await parseRows(`${HEADER}\n2026-03-03,"Bakery\nLeeds",-1.00`)).toEqual([
      '2026-03-03 -100 Bakery Leeds',
    ]);
  });

  test('reads a batch payment once when undated rows itemize it', async () => {
    const csv =
      'Date,Text,Debit,Credit,Item amount\n2026-03-03,Batch,30.00,,\n,Gas,,,10.00\n,Power,,,20.00\n2026-03-04,Acme,,50.00,';

    expect(await parseRows(csv)).toEqual([
      '2026-03-03 -3000 Batch Gas Power',
      '2026-03-04 5000 Acme',
    ]);
  });

  test('a debit column without a credit column is money out', async () => {
    expect(await parseRows('Date,Description,Debit\n2026-03-03,A,5.00')).toEqual([
      '2026-03-03 -500 A',
    ]);
  });

  test('a minus sign in the debit column is a reversal', async () => {
    const csv =
      'Date,Description,Debit,Credit\n2026-03-03,A,5.00,\n2026-03-04,B,7.00,\n2026-03-05,B,-7.00,';

    expect(await parseRows(csv)).toEqual([
      '2026-03-03 -500 A',
      '2026-03-04 -700 B',
      '2026-03-05 700 B',
    ]);
  });
});
