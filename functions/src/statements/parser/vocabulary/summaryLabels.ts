import { findMonthNumber } from '../values/monthNames';
import { compileTerms, foldLabel } from './terms';

/** `interim` is a balance that the label places neither at the start nor at the end. */
export type SummaryKind = 'opening' | 'closing' | 'interim' | 'total';

const OPENING_TERMS = `
  opening balance, beginning balance, starting balance, start balance, initial balance, previous balance, prior balance, previous statement balance,
  last statement balance, last month s balance, balance from previous statement, balance from last statement, previous closing balance, balance forward,
  brought forward, balance b f, b f, balance at start, anfangssaldo, anfangsbestand, alter saldo, alter kontostand, saldovortrag, vortrag, eroffnungssaldo,
  ancien solde, solde precedent, solde initial, solde anterieur, solde d ouverture, solde de debut, saldo anterior, saldo inicial, fatura anterior, saldo iniziale,
  saldo precedente, beginsaldo, vorig saldo, oud saldo, ingaende saldo, inngaende saldo, startsaldo, alkusaldo, algsaldo, pradinis likutis, likutis pradziai, sakuma atlikums, saldo poczatkowe, pocatecni zustatek, nyito egyenleg,
  входящий остаток, остаток на начало, saldo awal, 前月繰越, 前回残高, 前頁繰越, 繰越残高, =繰越, 期初余额, 上期余额, 期初餘額, 承前结余, 承前結餘, 上期結餘, 이월, ยอดยกมา`;

const CLOSING_TERMS = `
  closing balance, ending balance, end balance, final balance, new balance, statement balance, balance at end, total amount due, total balance, endsaldo, schlusssaldo,
  endbestand, neuer saldo, neuer kontostand, nouveau solde, solde final, solde de cloture, solde de fin, saldo final, saldo atual, saldo actual, nuevo saldo, saldo al corte,
  total a pagar, total da fatura, total desta fatura, total da sua fatura, saldo finale, nuovo saldo, eindsaldo, nieuw saldo, utgaende saldo, slutsaldo, loppusaldo, loppsaldo, galutinis likutis, likutis pabaigai, beigu atlikums,
  saldo koncowe, konecny zustatek, zaro egyenleg, исходящий остаток, остаток на конец, saldo akhir, 翌月繰越, 期末残高, 期末余额, 本期余额, 期末餘額`;

const INTERIM_TERMS = `
  balance, bal, carried forward, balance c f, c f, *saldo, s a l d o, sdo, solde, kontostand, zwischensaldo, ubertrag, a reporter, =report, riporto, suma y sigue, остаток,
  残高, 次頁繰越, 余额, 餘額, 結餘, 잔액`;

const TOTAL_TERMS = `
  total, totals, subtotal, sub total, totale, totali, totaux, totales, totais, totaal, totalt, sous total, summe, summen, *summe, gesamt, gesamtbetrag, gesamtumsatz*,
  umsatzsumme*, summa, suma, razem, celkem, osszesen, yhteensa, turnover, kaive, apyvarta, apgrozijums, toplam, итого, всего, 合計, 合计, 小計, 小计, 总计, 總計, 합계, 소계`;

/** Words that qualify a summary label without making it a merchant's name. */
const QUALIFIERS = compileTerms(
  `as, of, at, on, for, the, this, your, and, to, in, out, from, period, day, daily, month, year, date, page, next, previous, account, statement, balance, ledger, current,
  available, cleared, opening, closing, end, amount, new, other, all, money, paid, charged, card, cr, dr, deposits, additions, withdrawals, subtractions, credits, debits, payments,
  purchases, fees, charges, interest, checks, transactions, activity, am, vom, per, zum, auf, von, der, seite, blatt, auszug, nr, um, uhr, soll, haben, umsatze, au, du, des, le, en,
  crediteur, debiteur, comptable, operations, mouvements, periode, compte, al, a, de, do, da, del, em, no, dia, periodo, conta, cuenta, corrente, disponivel, disponible,
  bloqueado, cta, apl, entradas, saidas, creditos, debitos, compras, lancamentos, pagamentos, cargos, abonos, movimientos, contabile, disponibile, entrate, uscite,
  movimenti, iniziale, finale, inicial, final, initial, anterior, vostro, vs, favore, credito, debito, parcial, aplic, aut, automaticas, op, на, периода, r, s, eur, euro, euros, usd, gbp, chf, brl, cad, aud, 円, 元`,
  'g',
);

const SUMMARY_PATTERNS: [SummaryKind, RegExp][] = [
  ['opening', compileTerms(OPENING_TERMS)],
  ['closing', compileTerms(CLOSING_TERMS)],
  ['interim', compileTerms(INTERIM_TERMS)],
  ['total', compileTerms(TOTAL_TERMS)],
];
/** Words that place a balance when they are not next to the word for it, as in "Saldo contabile finale". */
const BOUNDARY_WORDS: [SummaryKind, RegExp][] = [
  ['opening', compileTerms('opening, beginning, initial, inicial, iniziale, anterior')],
  ['closing', compileTerms('closing, ending, final, finale')],
];
const ANY_SUMMARY = compileTerms(
  [OPENING_TERMS, CLOSING_TERMS, INTERIM_TERMS, TOTAL_TERMS].join(','),
  'g',
);
const OVERDRAWN_LABEL = compileTerms('debiteur, deudor, devedor, overdrawn, soll');
const UNBOOKED_LABEL = compileTerms(
  'available, disponivel, disponible, disponibile, bloqueado, average, minimum, medio',
);
/** Summary labels that are also the names of merchants. */
const MERCHANT_NAME = /^(?:total|new balance)$/;
const MAX_LABEL_LENGTH = 120;

export interface SummaryLabel {
  kind: SummaryKind;
  /** True when the text is only the label, so that it cannot be a merchant such as "Total Wine". */
  isExact: boolean;
  isOverdrawn: boolean;
  /** False for an available, blocked or average balance. */
  isBooked: boolean;
}

function removeDateWords(label: string): string {
  const words = label.replace(/\d+[年月日]?/g, ' ').split(' ');
  return words.filter((word) => word !== '' && findMonthNumber(word) === undefined).join(' ');
}

export function findSummaryLabel(text: string): SummaryLabel | undefined {
  if (text.length > MAX_LABEL_LENGTH) return undefined;
  const label = foldLabel(text);
  if (label.search(ANY_SUMMARY) === -1) return undefined;
  const termKind = SUMMARY_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0];
  if (termKind === undefined) return undefined;
  const kind =
    (termKind === 'interim' && BOUNDARY_WORDS.find(([, pattern]) => pattern.test(label))?.[0]) ||
    termKind;
  const remainder = removeDateWords(label.replace(ANY_SUMMARY, ' ').replace(QUALIFIERS, ' '));
  return {
    kind,
    isExact: remainder === '' && !MERCHANT_NAME.test(removeDateWords(label)),
    isOverdrawn: OVERDRAWN_LABEL.test(label),
    isBooked: !UNBOOKED_LABEL.test(label),
  };
}
