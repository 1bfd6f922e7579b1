import { parseRows } from '../testing/parseFixture';
import { typesetPdf } from '../testing/typesetPdf';

test('reads a date printed once a day, with the amount on the last line of each row', async () => {
  const pdf = await typesetPdf(`
3 March to 2 April 2026
Opening Balance      1,000.00
Closing Balance      2,862.51

Date         Payment type and details             Paid out      Paid in      Balance
02 Mar 26           BALANCE BROUGHT FORWARD                                 1,000.00
04 Mar 26    VIS    CORNER SHOP
                    LONDON                           12.49
             VIS    TOTAL FITNESS
                    LEEDS                            45.00                    942.51
09 Mar 26    CR     ACME LTD                                   2,000.00
                    BALANCE CARRIED FORWARD                                 2,942.51
~~~
Date         Payment type and details             Paid out      Paid in      Balance
                    BALANCE BROUGHT FORWARD                                 2,942.51
             DD     WATER COMPANY                    80.00                  2,862.51
02 Apr 26           BALANCE CARRIED FORWARD                                 2,862.51`);

  expect(await parseRows(pdf, { country: 'GB' })).toEqual([
    '2026-03-04 -1249 VIS CORNER SHOP LONDON',
    '2026-03-04 -4500 VIS TOTAL FITNESS LEEDS',
    '2026-03-09 200000 CR ACME LTD',
    '2026-03-09 -8000 DD WATER COMPANY',
  ]);
});

test('reads a value date on the second line of a row', async () => {
  const pdf = await typesetPdf(`
Kontoauszug Mai 2026
Alter Saldo      1.000,00 Euro
Neuer Saldo      2.941,10 Euro

Buchung        Buchung / Verwendungszweck                      Betrag (EUR)
Valuta

04.05.2026     Lastschrift Stadtwerke                                -58,90
05.05.2026     Abschlag Strom

28.05.2026     Gehalt Beispiel GmbH                                2.000,00
28.05.2026     Mai
               Neuer Saldo                                         2.941,10`);

  expect(await parseRows(pdf, { country: 'DE' })).toEqual([
    '2026-05-04 -5890 Lastschrift Stadtwerke Abschlag Strom',
    '2026-05-28 200000 Gehalt Beispiel GmbH Mai',
  ]);
});

test('reads rows under date headings', async () => {
  const pdf = await typesetPdf(`
Extrato
    Descrição                                      Valor      Saldo por transação
2 de Janeiro de 2026 Saldo do dia: R$ 170,00
    Pix recebido: Ana Lima                     R$ 100,00                R$ 200,00
    Compra no debito: Mercado                  -R$ 30,00                R$ 170,00
5 de Janeiro de 2026 Saldo do dia: R$ 150,00
    Pix enviado: Rui Dias                      -R$ 20,00                R$ 150,00`);

  expect(await parseRows(pdf, { country: 'BR' })).toEqual([
    '2026-01-02 10000 Pix recebido: Ana Lima',
    '2026-01-02 -3000 Compra no debito: Mercado',
    '2026-01-05 -2000 Pix enviado: Rui Dias',
  ]);
});

test('reads a date that is printed below each description', async () => {
  const pdf = await typesetPdf(`
Description                                     Incoming     Outgoing       Amount

Card transaction issued by Tea House                           -12.00       488.00
14 February 2026 Transaction: CARD-1

Received money from Acme                          500.00                    500.00
2 February 2026 Transaction: TRANSFER-2`);

  expect(await parseRows(pdf, { country: 'GB' })).toEqual([
    '2026-02-14 -1200 Card transaction issued by Tea House Transaction: CARD-1',
    '2026-02-02 50000 Received money from Acme Transaction: TRANSFER-2',
  ]);
});

test('reads a date column that follows the description', async () => {
  const pdf = await typesetPdf(`
Descripción                           Fecha de reserva          Cantidad

Mercado Central                       03.08.2026                -23,10€
Mastercard
Fecha de valor 03.08.2026

Empresa SL                            28.08.2026             +1.500,00€
Ingresos`);

  expect(await parseRows(pdf, { country: 'ES' })).toEqual([
    '2026-08-03 -2310 Mercado Central Mastercard Fecha de valor 03.08.2026',
    '2026-08-28 150000 Empresa SL Ingresos',
  ]);
});

test('reads two dates that are set close together, and cargo and abono columns', async () => {
  const pdf = await typesetPdf(`
Periodo DEL 01/07/2026 AL 31/07/2026
   FECHA                                                                        SALDO
OPER   LIQ       DESCRIPCION           REFERENCIA     CARGOS     ABONOS    OPERACION   LIQUIDACION
02/JUL 02/JUL    PAGO TIENDA                          250.00                  750.00        750.00
15/JUL 16/JUL    PAGO DE NOMINA                                8,000.00     8,750.00        750.00
20/JUL 20/JUL    RETIRO CAJERO                        500.00                8,250.00      8,250.00`);

  expect(await parseRows(pdf, { country: 'MX' })).toEqual([
    '2026-07-02 -25000 PAGO TIENDA',
    '2026-07-15 800000 PAGO DE NOMINA',
    '2026-07-20 -50000 RETIRO CAJERO',
  ]);
});

test('reads dates whose year wraps onto a second line', async () => {
  const pdf = await typesetPdf(`
Txn Date    Value      Description              Debit       Credit       Balance
            Date
14 Aug      14 Aug     TO TRANSFER             500.00                   9,500.00
2025        2025       UPI/GROCER

28 Aug      28 Aug     BY TRANSFER                        1,000.00     10,500.00
2025        2025       NEFT/ACME`);

  expect(await parseRows(pdf, { country: 'IN' })).toEqual([
    '2025-08-14 -50000 TO TRANSFER UPI/GROCER',
    '2025-08-28 100000 BY TRANSFER NEFT/ACME',
  ]);
});

test("does not give the date in a page's header to the first row on that page", async () => {
  const pdf = await typesetPdf(`
Date           Details                  Paid out      Paid in
03 Mar 2026    Bakery                      12.50
~~~
02 Apr 2026    Page 2 of 2
${'\n'.repeat(8)}
               Garden Centre               40.00
25 Mar 2026    Acme                                  1,500.00`);

  expect(await parseRows(pdf, { country: 'GB' })).toContain('2026-03-03 -4000 Garden Centre');
});
