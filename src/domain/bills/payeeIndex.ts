import type { Ledger } from '../accounts/ledger';
import { getMerchantKey } from '../categories/getMerchantKey';
import { type DayRange, getMonth, listMonths, toEpochDay } from '../dates/day';
import { appendToGroup } from '../lists/groupBy';
import { normalizeText } from '../text/normalizeText';
import type { Transaction } from '../transactions/transaction';
import type { Steps } from './steps';

const MONTH_NAMES = new Set(
  `jan feb mar apr may jun jul aug sep sept oct nov dec january february march april june july
  august september october november december janeiro fevereiro marco abril maio junho julho agosto
  setembro outubro novembro dezembro fev abr mai ago set out dez enero febrero marzo mayo junio julio
  septiembre octubre noviembre diciembre janvier fevrier mars avril juin juillet aout septembre
  octobre novembre decembre januar februar marz maerz juni juli oktober dezember gennaio febbraio
  aprile maggio giugno luglio settembre ottobre dicembre`.split(/\s+/),
);

const BANK_WORDING_PATTERN = /^[a-z]{1,30}(?: [a-z]{1,30}){0,3}/;

export interface PayeeEntry {
  transaction: Transaction;
  payeeKey: string;
  /** Equal for one payee's transactions of one sign in one account. */
  groupKey: string;
  epochDay: number;
}

/** Returns the merchant key without the billing month or reference that follows the name. */
export function getPayeeKey(description: string): string {
  // A description such as "Card payment" consists of bank wording, which is then its only name.
  const key =
    getMerchantKey(description) ||
    (BANK_WORDING_PATTERN.exec(normalizeText(description))?.[0] ?? '');
  const words = key.split(' ');
  const endIndex = words.findIndex(
    (word, index) => index > 0 && (MONTH_NAMES.has(word) || /\d/.test(word)),
  );
  return (endIndex < 0 ? words : words.slice(0, endIndex)).join(' ');
}

/** Whether all the words of `part` appear in `key`, in sequence. */
export function containsKey(key: string, part: string): boolean {
  return part !== '' && key.includes(part) && ` ${key} `.includes(` ${part} `);
}

// A month's array is replaced on every change, but its other transactions are the same objects.
const entryCache = new WeakMap<Transaction, PayeeEntry>();

function getPayeeEntry(transaction: Transaction): PayeeEntry {
  const cached = entryCache.get(transaction);
  if (cached) return cached;
  const payeeKey = getPayeeKey(transaction.description);
  const groupKey = `${transaction.accountId} ${Math.sign(transaction.amountMinor)} ${payeeKey}`;
  const entry = { transaction, payeeKey, groupKey, epochDay: toEpochDay(transaction.date) };
  entryCache.set(transaction, entry);
  return entry;
}

const ROWS_PER_STEP = 100;

/** Groups the transactions within `range` by `groupKey`, each group oldest first. */
export function* groupByPayee(ledger: Ledger, range: DayRange): Steps<Map<string, PayeeEntry[]>> {
  const groups = new Map<string, PayeeEntry[]>();
  for (const month of listMonths(getMonth(range.start), getMonth(range.end))) {
    const transactions = [...(ledger.transactionsByMonth[month] ?? [])].reverse();
    for (const [index, transaction] of transactions.entries()) {
      if (index % ROWS_PER_STEP === 0) yield;
      if (transaction.date < range.start || transaction.date > range.end) continue;
      const entry = getPayeeEntry(transaction);
      appendToGroup(groups, entry.groupKey, entry);
    }
  }
  return groups;
}
