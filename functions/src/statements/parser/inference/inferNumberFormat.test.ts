import { parseRows } from '../testing/parseFixture';

const CSV = `Date,Description,Amount
2026-11-02,Grocer,-12.550`;

test('reads 12.550 as padded cents in a country that writes a decimal point', async () => {
  expect(await parseRows(CSV, { country: 'CH' })).toEqual(['2026-11-02 -1255 Grocer']);
});

test('reads 12.550 as thousands in a country that writes a decimal comma', async () => {
  expect(await parseRows(CSV, { country: 'DE' })).toEqual(['2026-11-02 -1255000 Grocer']);
});
