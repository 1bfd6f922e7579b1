import type { Ledger } from '../accounts/ledger';
import { addDays, type Day, getMonth } from '../dates/day';
import type { CurrencyConverter } from '../rates/createCurrencyConverter';
import type { Transaction } from '../transactions/transaction';
import type { Invoice, IssuedInvoice } from './invoice';
import { getRemainderMinor } from './invoiceTotals';

/** A client may pay a deposit before the invoice is issued. */
const ADVANCE_DAY_COUNT = 30;
const MAX_CANDIDATE_COUNT = 50;

export interface CandidateQuery {
  invoice: IssuedInvoice;
  invoices: readonly Invoice[];
  transactionsByMonth: Ledger['transactionsByMonth'];
  converter: CurrencyConverter;
  today: Day;
}

function listLinkedIds(invoices: readonly Invoice[]): Set<string | undefined> {
  const payments = invoices.flatMap((invoice) =>
    invoice.status === 'sent' ? invoice.payments : [],
  );
  return new Set(payments.map((payment) => payment.transactionId));
}

function listRecentIncome({ invoice, transactionsByMonth, today }: CandidateQuery): Transaction[] {
  const firstDay = addDays(invoice.issueDate, -ADVANCE_DAY_COUNT);
  return Object.entries(transactionsByMonth)
    .filter(([month]) => month >= getMonth(firstDay))
    .flatMap(([, transactions]) => transactions.filter(({ category }) => category === 'income'))
    .filter(({ date, amountMinor }) => amountMinor > 0 && date >= firstDay && date <= today);
}

/**
 * Lists the income that may pay `invoice`, in any currency, nearest to its remainder first.
 * Income that pays another invoice comes last, because one transfer can settle several.
 */
export function listPaymentCandidates(query: CandidateQuery): Transaction[] {
  const { invoice, converter } = query;
  const ownIds = listLinkedIds([invoice]);
  const linkedIds = listLinkedIds(query.invoices);
  const remaindersByCurrency: Record<string, number | null> = {};

  function getDeviation({ amountMinor, currency }: Transaction): number {
    const expectedMinor = (remaindersByCurrency[currency] ??= converter.convert(
      getRemainderMinor(invoice),
      invoice.currency,
      { targetCurrency: currency },
    ));
    return expectedMinor
      ? Math.abs(amountMinor - expectedMinor) / Math.max(amountMinor, expectedMinor)
      : 1;
  }

  return listRecentIncome(query)
    .filter(({ id }) => !ownIds.has(id))
    .map((transaction) => ({
      transaction,
      rank: getDeviation(transaction) + Number(linkedIds.has(transaction.id)),
    }))
    .sort((left, right) => left.rank - right.rank)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ transaction }) => transaction);
}

/** Finds the income, not yet linked to an invoice, that recording `deposit` would count twice. */
export function findDuplicateIncome(
  query: CandidateQuery,
  deposit: Pick<Transaction, 'accountId' | 'amountMinor'>,
): Transaction | undefined {
  const linkedIds = listLinkedIds(query.invoices);
  return listRecentIncome(query).find(
    ({ id, accountId, amountMinor }) =>
      accountId === deposit.accountId && amountMinor === deposit.amountMinor && !linkedIds.has(id),
  );
}
