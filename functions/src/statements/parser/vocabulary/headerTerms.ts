import { compileTerms } from './terms';

export const DATE_HEADER = compileTerms(`
  date, dates, dated, dt, =day, =posted, =posting, =post, =trans, =booked, =created, created at, created on, completed on, finished on,
  posted on, datetime, timestamp, *datum*, *tag, =buchung, =beleg, umsatz vom, =wert, wertstellung, =valuta, data, datas, =dia, fecha*,
  f valor, f operacion, f contable, =valeur, *dato, *dag, *dagur, *paiva*, *pvm, *kuupaev, datums, tarih*, дата, ημερομηνια, ημ νια,
  tanggal, tgl, tarikh, ngay, תאריך, تاريخ, التاريخ, erteknap, 日付, 日期, 年月日, 日時, 取引日, 利用日, 取扱日, =日, 月日, 时间, 時間, 交易日, 记账日,
  入账日, 入帳日, 消費日, 帳務日, 일자, 일시, 날짜, 거래일, 이용일, วันที่`);

export const TRANSACTION_DATE_HEADER = compileTerms(`
  trans*, txn, tran, purchase, started, operation, operacion, operazione, operacji, transakcji, compra, achat, einkauf*, kauf*,
  beleg*, umsatz*, операции, 利用, 取引, 交易, 消費, 거래, 이용`);

export const VALUE_DATE_HEADER = compileTerms(`
  value, valor, valeur, valuta*, wert*, waluty, rente*, interest, settle*, arvo*, erteknap, balancete, 起息, 起算`);

/** Dates of the statement or of its payment, never of a row. */
export const UNRELATED_DATE_HEADER = compileTerms(`
  due, statement, closing, expir*, vencimento, vencimiento, fechamento, corte, limite, echeance, fallig*, scadenza, 支払日, 還款日, 还款日, 账单日`);

export const BALANCE_HEADER = compileTerms(`
  balance*, bal, *saldo*, solde, sold, *kontostand*, disponible, disponibile, running total, *egyenleg*, zustatek, zostatok, bakiye*,
  остаток, баланс, залишок, υπολοιπο, stanje, jaak, likutis, atlikums, behallning, baki, so du, יתרה, היתרה, الرصيد, 残高, 余额, 餘額, 结余, 結餘,
  잔액, คงเหลือ`);

export const DEBIT_HEADER = compileTerms(`
  debit*, debet*, dr, withdraw*, out, outflow*, outgoing*, spent, spend, expense*, charges, =charge, subtraction*, purchases, soll,
  belastung*, lastschrift*, *ausgang*, ausgabe*, abgang, af, cargo*, debe, retiro*, egreso*, salida*, gasto*, giros, saida*, addebit*,
  uscit*, dare, retrait*, depense*, sortie*, uttag, ut, uttak, haevet, otto, obciazeni*, wydatki, terheles, vydaj*, borc, расход*,
  списание, дебет, χρεωση, isplata, keluar, ghi no, חובה, בחובה, مدين, 出金, 引出, 引き出, 払出, 引落, 支出, 借方, 支取, 提款, 提出, 转出, 轉出, 출금, 찾으신, ถอน`);

export const CREDIT_HEADER = compileTerms(`
  credit*, kredit*, cr, deposit*, paid in, money in, amount in, =in, in out, inflow*, incoming*, received, receipts, income, addition*, lodgement*, refund*,
  haben, gutschrift*, *eingang*, einnahme*, zugang, bij, abono*, haber, ingreso*, entrada*, accredit*, entrat*, avere, depot*, recette*,
  entree*, insattning*, inn, innskudd, indsat, pano, uznani*, wpływy, jovairas, prijem, alacak, приход*, поступлени*, зачисление, кредит,
  πιστωση, uplata, masuk, ghi co, זכות, בזכות, دائن, 入金, 預り, 預かり, 預入, 預け入, 受入, 收入, 贷方, 貸方, 存入, 存款, 转入, 轉入, 입금, 맡기신, ฝาก`);

/** Money out of a bank account but into a card; the table's other columns decide. */
export const PAYMENT_HEADER = compileTerms(
  `payment*, pagos, pagamentos, paiement*, zahlung*, 支払, 払戻, 請求`,
);

export const AMOUNT_HEADER = compileTerms(`
  amount*, amt, value, sum, net, gross, =total, *betrag*, umsatz, =umsatze, montant*, somme, importe*, monto*, cantidad, valor*, montante, quantia, import, importo,
  *bedrag*, *belopp*, *beløp*, *beløb*, maara, summa, suma, kwota, castka, ciastka, objem, *osszeg*, tutar*, сумма, сума, ποσο, iznos, znesek,
  jumlah, mutasi, nominal, so tien, upphæð, netto, brutto, =pesos, =soles, =dolares, סכום, المبلغ, 金額, 金额, 利用額, 发生额, 금액, จำนวนเงิน`);

/** Marks the amount that the account was charged, among several amount columns. */
export const BILLED_HEADER = compileTerms(`
  billed, billing, net, netto, liquido, settle*, charged, account, compte, rachunku, uctu, счета, платежа, חיוב, 记账, 入账, 入帳, 清算, 结算,
  cuota, parcela, 支払金額, 支払い金額, 請求`);

export const FOREIGN_HEADER = compileTerms(`
  foreign, orig*, local, fx, fremd*, ursprung*, estrangeir*, extranjer*, etranger*, ester*, exchange, oorspronkelijk*, 現地, 外貨, 海外, 外币, 外幣, 原币, 해외`);

export const FEE_HEADER = compileTerms(`
  fee, fees, commission*, gebuhr*, entgelt*, frais, comision*, comissao, taxa, tarifa, prowizja, opłata, poplatek, avgift, gebyr, kosten, комиссия, 手数料, 手续费, 手續費, 수수료`);

/** Marks an amount that contains the fee, such as "Amount incl. fees". */
export const FEE_INCLUDED_HEADER = compileTerms(
  `incl*, inkl*, after, net, with, dont, davon, うち, 含`,
);

export const IDENTIFIER_HEADER = compileTerms(`
  id, no, nr, num, number, *nummer*, numero, numer, n, ref*, sort code, bank code, post code, branch code, transaction code, category code, country code, auth code, authorization code, reference code, codigo, codice, cod, iban, bic, swift, blz, bsb, =account, =konto, =conta, =cuenta, =compte,
  =check, =cheque, chq, doc, docto, dcto, documento, identifi*, *azonosito, *szam, *szama, cislo, *symbol, serial, seq*, folio, mcc, sic, номер, אסמכתא,
  番号, 序号, 序號, 账号, 帳號, 卡号, 卡號, 单号, 流水, 번호`);

export const REFERENCE_HEADER = compileTerms(
  `ref, ref1, ref2, ref3, reference, referencia, referenz, referens, riferimento`,
);

/** A balance that is net of holds, and so may differ from the booked one. */
export const AVAILABLE_HEADER = compileTerms(
  `available, disponivel, disponible, disponibile, verfugbar*`,
);

export const OTHER_NUMBER_HEADER = compileTerms(`
  rate, *kurs*, koers, taux, cambio, cotacao, tasa, limit*, available credit, points, pontos, puntos, miles, rewards, cashback, cash back, daily cash, quantity, qty, units, shares,
  price, time, hora, heure, uhrzeit, zip, postal, minimum, minimo, due, tax, vat, レート, 回数, 繰越, 汇率, 匯率, ポイント`);

export const DIRECTION_HEADER = compileTerms(`
  d c, c d, dc, cd, s h, dr cr, cr dr, drcr, in out, sign, signo, segno, sens, direction, indicator, natureza, debcred, deb cred, smer, richtung, kierunek, 借贷, 借貸, 收支, 入払, 受払`);

export const TYPE_HEADER = compileTerms(`
  type, typ, *typ, tipo, tip, *art, mutatiesoort, *tipusa, rodzaj, тип, method, mode, 区分, 方法, 種別, 类型, 類型, 类别, 方式, 구분`);

export const STATUS_HEADER = compileTerms(
  `status, state, statut, etat, estado, stato, situacao, stav, =stan, tila, allapot, =info, статус, durum, 状态, 狀態, 状態, 상태`,
);

/** Heads a yes-or-no column in which yes means that the row is not booked. */
export const UNBOOKED_FLAG_HEADER = compileTerms(
  `=pending, =is pending, =cancelled, =canceled, =declined, =voided, =vorgemerkt, =storniert, 취소여부, 취소 여부`,
);

export const CURRENCY_HEADER = compileTerms(`
  currency, ccy, curr, *wahrung*, devise, divisa, moneda, moeda, =valuta, munt*, waluta, mena, deviza*, valuutta, валюта, para birimi, 通貨, 币种, 币别, 幣別, 货币, 통화`);

export const CARD_HEADER = compileTerms(`
  =card, card no, card number, card last*, last 4*, kartennummer, =karte, =carte, numero de carte, =cartao, final do cartao, =tarjeta, =carta, kortnummer, номер карты, カード番号, 末四位, 卡号, 卡號`);

export const INSTALMENT_HEADER = compileTerms(
  `parcela*, cuota*, instalment*, installment*, taksit, 今回回数, 何回目`,
);

/** Heads an instalment's number without its count. */
export const INSTALMENT_NUMBER_HEADER = compileTerms(`今回回数, 何回目`);

export const PAYEE_HEADER = compileTerms(`
  payee, payer, merchant, name, counterpart*, counter party, beneficia*, recipient, vendor, *empfanger*, auftraggeber*, begunstigt*, zahlungspflichtig*,
  estabelecimento, establecimiento, comercio, favorecido, esercente, commercant, naam, navn, namn, mottagare, modtager, saaja*, nev, nazwa, nazev, odbiorc*,
  kontrahent*, 店名, 利用先, 利用箇所, 利用場所, 户名, 戶名, 交易对方, 对手, 商户, 가맹점`);

/** A payee column whose header also has a word of an identifier column. */
export const PAYEE_ACCOUNT_NAME_HEADER = compileTerms(`
  counterparty account name, counter account name, payee account name, beneficiary account name, recipient account name, 对方账户名, 对方账号与户名, 對方戶名`);

export const DESCRIPTION_HEADER = compileTerms(`
  descri*, desc, detail*, detalle*, detalhe*, dettagl*, narrati*, particulars, memo, note*, remark*, message, purpose, =transaction, =transactions, =activity, =reference,
  payment reference, *text*, *tekst*, verwendungszweck, *beschreibung*, vorgang, erlauterung*, libelle*, nature, =operation, =operations, intitule, communication*, concepto, =movimiento,
  =movimientos, observac*, historico, lancamento*, movimentac*, title, titulo, causale, omschrijving*, mededeling*, beskriv*, forklaring, rubrik, selite, viesti, opis*, tytuł*,
  popis*, zprava*, poznamka, kozlemeny, acıklama*, описание, назначение*, περιγραφη, keterangan, תיאור, البيان, 摘要, 内容, 內容, 明細, 備考, メモ, 备注, 備註, 说明, 說明, 附言, 用途, 商品, 描述,
  场所, 적요, 내용, รายการ`);

/** Text that does not describe the transaction. */
export const OTHER_TEXT_HEADER = compileTerms(`
  *categor*, *kategor*, branche, emoji, address, adresse, city, country, land, pais, product, produkt, account, rachunek, konto*, *inhaber*, holder, cardholder, member, purchased by, user*, felhasznalo*,
  nome no cartao, titular, branch, agencia, oficina, sucursal, channel, receipt, tags, labels, time, zone, 利用者, カテゴリ, 国家, 钞汇, 渠道, 银行, 分类`);
