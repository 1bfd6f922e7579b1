import { parseRows } from '../testing/parseFixture';

/** Every file holds 1,250 to "Bakery" on 3 March and 150,000 from "Acme" on 25 March, in a currency without decimals. */
const WHOLE_UNIT_LAYOUTS = [
  [
    'one signed column named for both directions',
    'JP',
    `取引日,入出金(円),取引後残高(円),入出金内容
20260303,-1250,8750,Bakery
20260325,150000,158750,Acme`,
  ],
  [
    'dates of the Reiwa era',
    'JP',
    `年月日,お引出し,お預入れ,お取り扱い内容,残高
R8.03.03,"1,250",,Bakery,"8,750"
R8.03.25,,"150,000",Acme,"158,750"`,
  ],
  [
    '年, 月 and 日 columns',
    'JP',
    `操作日(年),操作日(月),操作日(日),取引順番号,摘要,お支払金額,お預り金額,残高
2026,3,3,101,Bakery,1250,,8750
2026,3,25,101,Acme,,150000,158750`,
  ],
  [
    'Korean headers',
    'KR',
    `거래일시,적요,출금액,입금액,잔액
2026.03.03 10:00:00,Bakery,"1,250",0,"8,750"
2026.03.25 10:00:00,Acme,0,"150,000","158,750"`,
  ],
  [
    'points that group thousands',
    'CL',
    `Fecha;Descripción;Cargos (CLP);Abonos (CLP);Saldo (CLP)
03/03/2026;Bakery;$ 1.250;;$ 8.750
25/03/2026;Acme;;$ 150.000;$ 158.750`,
  ],
];

test.each(WHOLE_UNIT_LAYOUTS)('reads %s', async (_name, country, csv) => {
  expect(await parseRows(csv, { country })).toEqual([
    '2026-03-03 -1250 Bakery',
    '2026-03-25 150000 Acme',
  ]);
});
