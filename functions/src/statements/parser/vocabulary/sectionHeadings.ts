import { compileTerms, foldLabel } from './terms';

/** `payments` are money out of a bank account and money into a card. `excluded` rows are not transactions. */
export type SectionKind = 'inflow' | 'outflow' | 'payments' | 'mixed' | 'pending' | 'excluded';

const PENDING_HEADING = compileTerms(`
  pending, reverted, declined, uncleared, not yet booked, vorgemerkt*, nicht gebucht*, en attente, pendientes, pendentes, non contabilizzati, 未確定`);

const EXCLUDED_HEADING = compileTerms(`
  daily balance*, daily ending balance*, daily ledger balance*, balance summary, balance by date, upcoming, scheduled, future, interest charge calculation, year to date, rewards summary, rewards activity,
  proximas, proximos, futuros, futuras, a vencer, a venir, geplante*, saldos diarios, saldo diario`);

const INFLOW_HEADING = compileTerms(`
  deposit*, credits, additions, money in, paid in, incoming, income, receipts, refunds, interest paid, interest earned, gutschriften, *eingange, einnahmen, depots, versements, recus, remises,
  abonos, ingresos, entradas, creditos, estornos, accrediti, entrate, bijschrijvingen, 入金, 收入`);

const OUTFLOW_HEADING = compileTerms(`
  withdrawal*, debits, subtractions, deductions, money out, paid out, outgoing, purchase*, charges, fees, checks, cheques, cash advances, interest charged, belastungen, lastschriften, *ausgange,
  ausgaben, retraits, prelevements, achats, emis, frais, cargos, retiros, gastos, consumos, comisiones, saidas, debitos, compras, despesas, tarifas, addebiti, uscite, afschrijvingen, 出金, 支出`);

const PAYMENTS_HEADING = compileTerms(
  'payments, pagos, pagamentos, paiements, pagamenti, zahlungen',
);

const MIXED_HEADING = compileTerms(`
  transaction*, activity, posted, booked, umsatze, buchungen, operations, mouvements, movimientos, lancamentos, movimentac*, movimentos, transacoes, movimenti, 明細, 明细`);

/** Words of a notice about a section, such as "Pending transactions are not included". */
const NOTICE = compileTerms(
  'is, are, will, must, not included, excludes, excluding, warning, due, werden, sont, son, sao',
);

const MAX_HEADING_WORDS = 9;

export function classifySectionHeading(text: string): SectionKind | undefined {
  const label = foldLabel(text.slice(0, 200));
  if (label.split(' ').length > MAX_HEADING_WORDS || NOTICE.test(label)) return undefined;
  if (PENDING_HEADING.test(label)) return 'pending';
  if (EXCLUDED_HEADING.test(label)) return 'excluded';
  const isInflow = INFLOW_HEADING.test(label);
  const isOutflow = OUTFLOW_HEADING.test(label);
  if (isInflow && isOutflow) return 'mixed';
  if (isInflow || isOutflow) return isInflow ? 'inflow' : 'outflow';
  if (PAYMENTS_HEADING.test(label)) return 'payments';
  return MIXED_HEADING.test(label) ? 'mixed' : undefined;
}
