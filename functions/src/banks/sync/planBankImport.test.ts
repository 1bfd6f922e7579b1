import fc from 'fast-check';

import { addDays } from '../../../../src/domain/dates/day';
import { buildTransaction } from '../../../../src/domain/testing/ledgerBuilders';
import { planBankImport, type ImportState } from './planBankImport';

function buildRow(id: string, date: string) {
  return buildTransaction({ id, date, source: 'live', importId: 'connection' });
}

function buildStatementRow(date: string) {
  return buildTransaction({ date, source: 'statement', importId: 'statement' });
}

function planKinds(state: Partial<ImportState>) {
  const steps = planBankImport({
    rows: [],
    storedRows: new Map(),
    nearbyTransactions: [],
    instalmentIds: new Set(),
    isFirstSync: true,
    ...state,
  });
  return steps.map(({ kind, row }) => `${kind} ${row.id}`);
}

test('a statement row accounts for one of two equal bank rows', () => {
  const rows = [buildRow('a', '2027-03-01'), buildRow('b', '2027-03-02')];

  expect(planKinds({ rows, nearbyTransactions: [buildStatementRow('2027-03-01')] })).toEqual([
    'skip a',
    'add b',
  ]);
});

test('a resumed first sync does not pair a statement row twice', () => {
  const kinds = planKinds({
    rows: [buildRow('a', '2027-03-01'), buildRow('b', '2027-03-02')],
    storedRows: new Map([['a', null]]),
    nearbyTransactions: [buildStatementRow('2027-03-01')],
  });

  expect(kinds).toEqual(['add b']);
});

test("a statement row from before the bank's history hides no row", () => {
  const rows = [buildRow('a', '2027-03-08')];

  expect(planKinds({ rows, nearbyTransactions: [buildStatementRow('2027-03-02')] })).toEqual([
    'add a',
  ]);
});

test('a row that the bank reissued under a new id is not added again', () => {
  const rows = [buildRow('new', '2027-03-01')];

  expect(planKinds({ rows, nearbyTransactions: [buildRow('old', '2027-03-01')] })).toEqual([
    'skip new',
  ]);
});

test('instalments that a statement dates a month earlier are not added again', () => {
  const kinds = planKinds({
    rows: [
      buildRow('1/4', '2027-01-20'),
      buildRow('2/4', '2027-03-20'),
      buildRow('3/4', '2027-04-20'),
      buildRow('4/4', '2027-05-20'),
    ],
    instalmentIds: new Set(['2/4', '3/4', '4/4']),
    nearbyTransactions: ['2027-01-20', '2027-02-20', '2027-03-20'].map(buildStatementRow),
  });

  expect(kinds).toEqual(['skip 1/4', 'skip 2/4', 'skip 3/4', 'add 4/4']);
});

test('after the first sync, an equal imported transaction hides no row', () => {
  const kinds = planKinds({
    rows: [buildRow('a', '2027-03-01')],
    nearbyTransactions: [buildStatementRow('2027-03-01')],
    isFirstSync: false,
  });

  expect(kinds).toEqual(['add a']);
});

test('statement rows and added rows together number the bank rows', () => {
  const dayOffsets = fc.array(fc.nat(40), { maxLength: 30 });

  fc.assert(
    fc.property(dayOffsets, fc.nat(30), (offsets, statementRowCount) => {
      const dates = offsets.map((offset) => addDays('2027-02-01', offset)).sort();
      const statementRows = dates.slice(0, statementRowCount).map(buildStatementRow);
      const rows = dates.map((date, index) => buildRow(String(index), date));

      const kinds = planKinds({ rows, nearbyTransactions: statementRows });

      expect(kinds.filter((kind) => kind.startsWith('add'))).toHaveLength(
        rows.length - statementRows.length,
      );
    }),
    { seed: 1 },
  );
});
