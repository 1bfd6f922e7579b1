import { compileTerms, foldLabel } from './terms';

/** The sign of an amount: 1 for money in, -1 for money out. */
export type Direction = 1 | -1;

const OUTFLOW_INDICATOR = compileTerms(`
  =d, =dr, =db, =dbit, =deb, =s, =af, =out, =ut, debit, debito, debet, withdrawal, purchase, sale, charge, fee, expense, outgoing, outflow, spend, sent, money out, paid out,
  soll, belastung, lastschrift, ausgang, ausgabe, cargo, debe, gasto, egreso, retiro, saida, despesa, compra, addebito, uscita, dare, retrait, achat, uttag, obciazenie, terheles, borc,
  utgift, udgift, =meno, uitgave, afschrijving, wydatek, odchozi, vydaj, kiadas, depense, sortie, spesa,
  расход, списание, 借, 支出, =支, 转出, 轉出, 出金, 支払, 출금, =지급, 지출`);

const INFLOW_INDICATOR = compileTerms(`
  =c, =cr, =crdt, =cred, =h, =k, =bij, =in, =inn, credit, credito, kredit, deposit, refund, return, income, incoming, inflow, received, money in, paid in, haben, gutschrift, eingang,
  einnahme, abono, haber, ingreso, deposito, entrada, receita, accredito, entrata, avere, depot, insattning, uznanie, jovairas, alacak,
  inkomst, inntekt, indtægt, =tulo, inkomsten, bijschrijving, wpływ, przychod, prichozi, prijem, bevetel, recette, revenu, entree,
  приход, пополнение, 贷, 貸, 收入, =收, 存入, 转入, 轉入, 入金, 収入, 受入, 입금, 수입`);

/** Money out of a bank account, and money into a card or loan. */
const PAYMENT_INDICATOR = compileTerms(
  'payment, payments, pago, pagos, pagamento, pagamentos, paiement, paiements, zahlung, zahlungen',
);
const CARD_PURCHASE_INDICATOR = compileTerms('card payment, credit card');

const INFLOW_DESCRIPTION = compileTerms(`
  salary, payroll, wages, refund*, reversal, cashback, rebate, deposit, dividend, received, transfer from, payment from, gehalt, lohn, gutschrift*, *erstattung,
  salaire, remboursement, recu, nomina, devolucion, recibid*, abono, salario, recebid*, estorno, reembolso, rendimento*, stipendio, rimborso, accredito, salaris, 給与, 返金, 工资, 退款`);

const INTEREST_DESCRIPTION = compileTerms(
  'interest, *zinsen, interets, intereses, juros, interessi, rente, ranta, 利息',
);

const REPAYMENT_DESCRIPTION = compileTerms(`
  thank you, thankyou, payment thank, autopay, auto pay, automatic payment, online payment, internet payment, mobile payment, direct debit payment, =payment, repayment, merci, gracias, su pago,
  pagamento de fatura, pagamento efetuado, pagamento fatura, inclusao de pagamento, ihre zahlung, ausgleich, votre paiement, inbetalning, innbetaling, 还款, 還款, 繳款`);

const OUTFLOW_DESCRIPTION = compileTerms(`
  purchase, withdrawal, atm, pos, fee, rent, grocer*, supermarket, market, restaurant*, cafe, coffee, pharmacy, store, shop, payment to, transfer to, card payment, lastschrift, kartenzahlung, miete, prlv,
  prelevement, retrait, achat, compra, recibo, supermerca*, farmacia, saque, enviad*, tarifa, addebito, prelievo, 消费, 引落`);

const PENDING_CELL = compileTerms(`
  =pending, =processing, =vorgemerkt, =umsatz vorgemerkt, =offen, =en attente, =pendiente, =pendente, =in sospeso, =non contabilizzato, =reserverat, =reservert, =reserveret,
  =in behandeling, =未確定, =未入账`);

const UNBOOKED_STATUS = compileTerms(`
  pending, processing, authorised, authorized, authorisation, authorization, hold, scheduled, declined, denied, rejected, failed, reverted, reversed, cancel*, void*, expired, vorgemerkt,
  ausstehend, abgelehnt, storniert, attente, refuse*, annul*, pendiente, rechazad*, anulad*, pendente, recusad*, agendad*, sospeso, autorizzato, rifiutat*, non contabilizzato, reserv*,
  denegad*, fallid*, revertid*, negad*, recusa*, negato, respint*, stornat*, rejete*, echoue*, fehlgeschlagen, abgebrochen, in behandeling, geweigerd, geannuleerd, mislukt,
  slettet, afvist, avvist, avvisad, nekad, makulerad, venter, vantande, hylatty, peruttu, odrzucon*, anulowan*, cofniet*, oczekuj*, zamitnut*, zrusen*, cekajici, elutasit*,
  отклон*, отмен*, 未確定, 保留, 取消, 拒否, 失败, 关闭, 撤销, 失敗, 취소, 거절, 실패`);

const AFFIRMATIVE_CELL = compileTerms('=y, =yes, =true, =ja, =oui, =si, =sim, =是, =예');

const HOLD_CELL = compileTerms('authorization, authorisation, hold, =memo');

function selectDirection(isInflow: boolean, isOutflow: boolean): Direction | undefined {
  if (isInflow === isOutflow) return undefined;
  return isInflow ? 1 : -1;
}

/** The direction that a cell of a sign or type column states. */
export function parseDirectionCell(cell: string, isLiability: boolean): Direction | undefined {
  if (cell === '+' || cell === '-') return cell === '+' ? 1 : -1;
  const label = foldLabel(cell);
  if (CARD_PURCHASE_INDICATOR.test(label)) return isLiability ? undefined : -1;
  const direction = selectDirection(INFLOW_INDICATOR.test(label), OUTFLOW_INDICATOR.test(label));
  if (direction !== undefined || !PAYMENT_INDICATOR.test(label)) return direction;
  return isLiability ? 1 : -1;
}

/** The direction that a description suggests. It is evidence about a file, not proof about a row. */
export function guessDirection(description: string, isLiability: boolean): Direction | undefined {
  const label = foldLabel(description);
  if (isLiability && REPAYMENT_DESCRIPTION.test(label)) return 1;
  // A card charges the interest that a bank account pays.
  if (isLiability && INTEREST_DESCRIPTION.test(label)) return -1;
  return selectDirection(
    INFLOW_DESCRIPTION.test(label) || INTEREST_DESCRIPTION.test(label),
    OUTFLOW_DESCRIPTION.test(label),
  );
}

export function isPendingCell(cell: string): boolean {
  return PENDING_CELL.test(foldLabel(cell));
}

export function isHoldCell(cell: string): boolean {
  return HOLD_CELL.test(foldLabel(cell));
}

export function isUnbookedStatus(cell: string): boolean {
  return UNBOOKED_STATUS.test(foldLabel(cell));
}

export function isAffirmativeCell(cell: string): boolean {
  return AFFIRMATIVE_CELL.test(foldLabel(cell));
}
