import { parseRows } from '../testing/parseFixture';

/** Every file holds the same two transactions: 12.50 to "Bakery" on 3 March and 1,500.00 from "Acme" on 25 March. */
const LAYOUTS = [
  [
    'a sign column with Dutch words and compact dates',
    'NL',
    `"Datum","Naam / Omschrijving","Rekening","Tegenrekening","Code","Af Bij","Bedrag (EUR)","Mutatiesoort"
"20260303","Bakery","NL11TEST0001234567","","BA","Af","12,50","Betaalautomaat"
"20260325","Acme","NL11TEST0001234567","NL22TEST0007654321","OV","Bij","1500,00","Overschrijving"`,
  ],
  [
    'no header, with the balance before and after each row',
    'NL',
    `123456789\tEUR\t20260303\t100,00\t87,50\t20260303\t-12,50\tBakery
123456789\tEUR\t20260325\t87,50\t1587,50\t20260325\t1500,00\tAcme`,
  ],
  [
    'an S/H column, and dated balances under the table',
    'DE',
    `"Buchungstag";"Valuta";"Empfänger/Zahlungspflichtiger";"Währung";"Umsatz";" "
"03.03.2026";"03.03.2026";"Bakery";"EUR";"12,50";"S"
"25.03.2026";"25.03.2026";"Acme";"EUR";"1.500,00";"H"

"01.03.2026";;"Anfangssaldo";"EUR";"100,00";"H"
"31.03.2026";;"Endsaldo";"EUR";"1.587,50";"H"`,
  ],
  [
    'balance labels in a column that is not a description',
    'DE',
    `Buchungstag;Empfänger;IBAN;Kundenreferenz;Währung;Umsatz;Soll/Haben
03.03.2026;Bakery;;;EUR;12,50;S
25.03.2026;Acme;;;EUR;1.500,00;H
31.03.2026;;;Endsaldo;EUR;1.587,50;H`,
  ],
  [
    'two-digit years and a pending status',
    'DE',
    `"Auftragskonto";"Buchungstag";"Valutadatum";"Beguenstigter/Zahlungspflichtiger";"Lastschrift Ursprungsbetrag";"Betrag";"Waehrung";"Info"
"DE00100000000000000001";"03.03.26";"03.03.26";"Bakery";"";"-12,50";"EUR";"Umsatz gebucht"
"DE00100000000000000001";"25.03.26";"25.03.26";"Acme";"";"1500,00";"EUR";"Umsatz gebucht"
"DE00100000000000000001";"26.03.26";"27.03.26";"Kiosk";"";"-3,00";"EUR";"Umsatz vorgemerkt"`,
  ],
  [
    'a table of pending rows above the booked ones',
    'DE',
    `Vorgemerkte Umsätze
Datum;Text;Betrag
27.03.2026;Kiosk;-3,00
28.03.2026;Kiosk;-4,00
29.03.2026;Kiosk;-5,00
Gebuchte Umsätze
Buchungstag;Wert;Verwendungszweck;Soll;Haben;Währung
03.03.2026;03.03.2026;Bakery;-12,50;;EUR
25.03.2026;25.03.2026;Acme;;1.500,00;EUR
Kontostand;31.03.2026;;;1.587,50;EUR`,
  ],
  [
    'an asterisk column and an empty check number, without a header',
    'US',
    `"03/03/2026","-12.50","*","","Bakery"
"03/25/2026","1500.00","*","1042","Acme"`,
  ],
  [
    'unnamed debit, credit and balance columns',
    'CA',
    `03/03/2026,Bakery,12.50,,87.50
03/25/2026,Acme,,1500.00,1587.50`,
  ],
  [
    'currencies as the headers of the amount columns',
    'CA',
    `"Account Type","Account Number","Transaction Date","Cheque Number","Description 1","Description 2","CAD$","USD$"
Chequing,01234-1234567,3/3/2026,,"Bakery","",-12.50,,
Chequing,01234-1234567,3/25/2026,,"Acme","",1500.00,,`,
  ],
  [
    'unsigned amounts with a transaction type',
    'US',
    `Account Number,Transaction Description,Transaction Date,Transaction Type,Transaction Amount,Balance
1234,Bakery,03/03/26,Debit,12.50,87.50
1234,Acme,03/25/26,Credit,1500.00,1587.50`,
  ],
  [
    'gross, fee and net amounts',
    'US',
    `Date,Time,TimeZone,Name,Status,Currency,Gross,Fee,Net,Transaction ID
03/03/2026,10:00:00,PST,Bakery,Completed,USD,-12.50,0.00,-12.50,1AB23456CD789012E
03/25/2026,11:00:00,PST,Acme,Completed,USD,"1,545.00",-45.00,"1,500.00",2AB23456CD789012E`,
  ],
  [
    'an empty first column, spaced signs and balance rows without dates',
    'US',
    `Account Statement - (@example),,,,,,,
,ID,Datetime,Status,Note,Amount (total),Amount (fee),Beginning Balance,Ending Balance
,,,,,,,$100.00,
,4012345678901234567,2026-03-03T10:11:12,Complete,Bakery,- $12.50,,,
,4012345678901234568,2026-03-25T10:11:12,Complete,Acme,"+ $1,500.00",,,
,,,,,,,,"$1,587.50"`,
  ],
  [
    'parentheses and a date with a weekday',
    'US',
    `Date,Payee,Amount
"Tue, Mar 3, 2026",Bakery,($12.50)
"Wed, Mar 25, 2026",Acme,"$1,500.00"`,
  ],
  [
    'padded cells with 0.00 in the unused column',
    'IN',
    ` Date     ,Narration   ,Value Dat,Debit Amount ,Credit Amount ,Chq/Ref Number   ,Closing Balance
 03/03/26 ,Bakery      ,03/03/26 ,        12.50,          0.00,0000606212345678 ,      87.50
 25/03/26 ,Acme        ,25/03/26 ,         0.00,       1500.00,0000608412345678 ,    1587.50`,
  ],
  [
    'Dr and Cr in brackets after the amounts',
    'IN',
    `Date,Remarks,Amount (Rs.),Balance (Rs.)
03-03-2026,Bakery,12.50(Dr),87.50(Cr)
25-03-2026,Acme,"1,500.00(Cr)","1,587.50(Cr)"`,
  ],
  [
    'balance rows between the transactions',
    'BR',
    `"Data","Dependencia Origem","Histórico","Data do Balancete","Número do documento","Valor",
"28/02/2026","","Saldo Anterior","","0","100.00",
"03/03/2026","","Bakery","","123456","-12.50",
"03/03/2026","","Saldo do dia","","0","87.50",
"25/03/2026","","Acme","","654321","1500.00",
"31/03/2026","","S A L D O","","0","1587.50",`,
  ],
  [
    'a C/D column',
    'BR',
    `"Conta";"Data_Mov";"Nr_Doc";"Historico";"Valor";"Deb_Cred"
"0001000000123";"20260303";"031200";"Bakery";"12.50";"D"
"0001000000123";"20260325";"000001";"Acme";"1500.00";"C"`,
  ],
  [
    'Swedish headers, where Valuta is the currency',
    'SE',
    `Radnummer,Clearingnummer,Bokföringsdag,Valutadag,Valuta,Beskrivning,Belopp,Bokfört saldo
1,81234,2026-03-03,2026-03-03,SEK,"Bakery",-12.50,87.50
2,81234,2026-03-25,2026-03-25,SEK,"Acme",1500.00,1587.50`,
  ],
  [
    'Norwegian in and out columns',
    'NO',
    `"Dato";"Forklaring";"Rentedato";"Ut fra konto";"Inn på konto"
"03.03.2026";"Bakery";"04.03.2026";12,50;""
"25.03.2026";"Acme";"25.03.2026";"";1.500,00`,
  ],
  [
    'Polish headers, with the currency in the amount',
    'PL',
    `#Data operacji;#Opis operacji;#Rachunek;#Kategoria;#Kwota;
2026-03-03;"Bakery";"eKonto 1111";"Żywność";-12,50 PLN;
2026-03-25;"Acme";"eKonto 1111";"Wpływy";1 500,00 PLN;`,
  ],
  [
    'Swiss apostrophes and trailing minus signs',
    'CH',
    `Datum;Avisierungstext;Betrag in CHF
03.03.2026;Bakery;12.50-
25.03.2026;Acme;1'500.00`,
  ],
  [
    'a row type and a D/K column',
    'EE',
    `"Kliendi konto";"Reatüüp";"Kuupäev";"Saaja/Maksja";"Selgitus";"Summa";"Valuuta";"Deebet/Kreedit"
"EE001";"10";"01.03.2026";"";"Algsaldo";"100,00";"EUR";"K"
"EE001";"20";"03.03.2026";"Bakery";"";"12,50";"EUR";"D"
"EE001";"20";"25.03.2026";"Acme";"";"1500,00";"EUR";"K"
"EE001";"82";"31.03.2026";"";"Käive";"12,50";"EUR";"D"
"EE001";"86";"31.03.2026";"";"Lõppsaldo";"1587,50";"EUR";"K"`,
  ],
  [
    'a wallet export with 收/支 and a title block',
    'CN',
    `支付账单明细,,,,
起始时间:[2026-03-01 00:00:00] 终止时间:[2026-03-31 23:59:59],,,,
支出:1笔 12.50元,,,,
交易时间,交易类型,交易对方,收/支,金额(元),支付方式,当前状态,交易单号
2026-03-03 08:01:02,商户消费,Bakery,支出,¥12.50,零钱,支付成功,42000000012026030300000001
2026-03-25 09:01:02,转账,Acme,收入,¥1500.00,/,已存入零钱,42000000012026032500000002`,
  ],
  [
    'dates of the Minguo calendar',
    'TW',
    `交易日期,摘要,支出金額,存入金額,餘額
115/03/03,Bakery,12.5,,87.5
115/03/25,Acme,,1500,1587.5`,
  ],
  [
    'Russian headers, with a declined row and a cashback column',
    'RU',
    `"Дата операции";"Дата платежа";"Статус";"Сумма операции";"Валюта операции";"Сумма платежа";"Валюта платежа";"Кэшбэк";"MCC";"Описание"
"03.03.2026 10:00:00";"04.03.2026";"OK";"-0,15";"USD";"-12,50";"RUB";"1";"5462";"Bakery"
"04.03.2026 10:00:00";"";"FAILED";"-99,00";"RUB";"-99,00";"RUB";"";"5462";"Kiosk"
"25.03.2026 10:00:00";"25.03.2026";"OK";"1500,00";"RUB";"1500,00";"RUB";"";"";"Acme"`,
  ],
  [
    'a balance line above rows without a header',
    'FR',
    `31/03/2026;1587,50;;00000 012345A
03/03/2026;-12,50;;;Bakery;;0;
25/03/2026;1500;;;;Acme;;`,
  ],
  [
    'a totals row and French month names',
    'FR',
    `Date|Libellé|Débit euros|Crédit euros
3 mars 2026|Bakery|12,50|
25 mars 2026|Acme||1 500,00
|Total|12,50|1 500,00`,
  ],
  [
    'an account name that repeats on every row',
    'GB',
    `Date, Type, Description, Value, Balance, Account Name, Account Number

03/03/2026,POS,"'Bakery",-12.50,87.50,"'SMITH J","'600000-12345678",
25/03/2026,BAC,"'Acme",1500.00,1587.50,"'SMITH J","'600000-12345678",`,
  ],
  [
    'day, month and year in separate columns',
    'GB',
    `Year,Month,Day,Description,Amount
2026,3,3,Bakery,-12.50
2026,3,25,Acme,1500.00`,
  ],
  [
    'an unknown language, with unsigned amounts that the balance explains',
    'TZ',
    `Siku;Maelezo;Kiasi;Salio
01/03/2026;Opening balance;;100.00
03/03/2026;Bakery;12.50;87.50
25/03/2026;Acme;1500.00;1587.50`,
  ],
  [
    'money in, money out and a fee that is charged on top',
    'ZA',
    `Nr,Account,Posting Date,Description,Money In,Money Out,Fee,Balance
1,1234567890,2026-03-03,Bakery,,-10.00,-2.50,87.50
2,1234567890,2026-03-25,Acme,1500.00,,,1587.50`,
  ],
  [
    'rows under date headings',
    'AU',
    `Date,Details,Amount
3 March 2026,,
,Bakery,-12.50
25 March 2026,,
,Acme,1500.00`,
  ],
];

test.each(LAYOUTS)('reads %s', async (_name, country, csv) => {
  expect(await parseRows(csv, { country })).toEqual([
    '2026-03-03 -1250 Bakery',
    '2026-03-25 150000 Acme',
  ]);
});
