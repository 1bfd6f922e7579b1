import { parseRows } from '../testing/parseFixture';

test('leaves out a row whose unknown status occurs only without a running balance', async () => {
  const csv = `Date,Description,Amount,Balance,Status
2026-11-02,Grocer,-10.00,90.00,Done
2026-11-03,Baker,-5.00,85.00,Done
2026-11-04,Taxi,-20.00,,Dropped`;

  expect(await parseRows(csv)).toEqual(['2026-11-02 -1000 Grocer', '2026-11-03 -500 Baker']);
});

test('keeps every status when the running balance is printed once a day', async () => {
  const csv = `Date,Description,Amount,Balance,Status
2026-11-02,Grocer,-10.00,,Done
2026-11-02,Baker,-5.00,85.00,Done
2026-11-04,Taxi,-20.00,,Reconciled
2026-11-04,Kiosk,-1.00,64.00,Done`;

  expect(await parseRows(csv)).toHaveLength(4);
});

test('leaves out a row that a yes-or-no column marks as cancelled', async () => {
  const csv = `Date,Description,Amount,Cancelled
2026-11-02,Grocer,-10.00,No
2026-11-04,Taxi,-20.00,Yes`;

  expect(await parseRows(csv)).toEqual(['2026-11-02 -1000 Grocer']);
});

test.each(['Denegado', 'Geweigerd', 'Slettet', 'Odrzucona', '取消'])(
  'leaves out a row with the status %s',
  async (status) => {
    const csv = `Date,Description,Amount,Status
2026-11-02,Grocer,-10.00,OK
2026-11-04,Taxi,-20.00,${status}`;

    expect(await parseRows(csv)).toEqual(['2026-11-02 -1000 Grocer']);
  },
);
