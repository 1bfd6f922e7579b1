import { createHash } from 'node:crypto';

import type { Account } from '../../src/domain/accounts/account';
import {
  addDays,
  addMonths,
  diffDays,
  getDayOfMonth,
  getFirstDay,
  getMonth,
  MS_PER_DAY,
  type Day,
} from '../../src/domain/dates/day';
import type { Transaction } from '../../src/domain/transactions/transaction';
import { MONTHLY_PATTERNS, PURCHASE_PATTERNS, TRANSFER_PATTERNS } from './transactionPatterns';

const PAST_MONTH_COUNT = 12;
const DAYS_PER_MONTH = 30;

type Entry = Omit<Transaction, 'date' | 'currency' | 'source' | 'createdAtMs'>;

/** A number in [0, 1) that depends only on `key`, so that a day always has the same purchases. */
function hashToFraction(key: string): number {
  return createHash('sha256').update(key).digest().readUInt32BE() / 2 ** 32;
}

function listMonthlyEntries(day: Day): Entry[] {
  return MONTHLY_PATTERNS.flatMap(({ dayOfMonth, ...fields }, index) =>
    dayOfMonth === getDayOfMonth(day) ? [{ id: `monthly-${index}-${day}`, ...fields }] : [],
  );
}

function listPurchaseEntries(day: Day): Entry[] {
  return PURCHASE_PATTERNS.flatMap((pattern, index) => {
    const { accountId, category, merchants, minMinor, maxMinor } = pattern;
    const id = `purchase-${index}-${day}`;
    if (hashToFraction(id) >= pattern.countPerMonth / DAYS_PER_MONTH) return [];

    const merchantIndex = Math.floor(hashToFraction(`${id}/merchant`) * merchants.length);
    const priceMinor = minMinor + Math.floor(hashToFraction(`${id}/price`) * (maxMinor - minMinor));
    return [
      {
        id,
        accountId,
        category,
        description: merchants[merchantIndex] ?? '',
        amountMinor: -priceMinor,
      },
    ];
  });
}

function listTransferEntries(day: Day, accountIds: string[]): Entry[] {
  return TRANSFER_PATTERNS.flatMap(({ dayOfMonth, description, from, to }, index) => {
    if (dayOfMonth !== getDayOfMonth(day)) return [];

    const outgoingId = `transfer-${index}-${day}-out`;
    const incomingId = `transfer-${index}-${day}-in`;
    const fields = { category: 'transfer', description } as const;
    const outgoing = {
      ...fields,
      id: outgoingId,
      accountId: from.accountId,
      amountMinor: -from.amountMinor,
    };
    // The money also leaves when the plan lacks the receiving account, so past balances stay plausible.
    if (!accountIds.includes(to.accountId)) return [outgoing];
    return [
      { ...outgoing, transferPeerId: incomingId },
      { ...fields, ...to, id: incomingId, transferPeerId: outgoingId },
    ];
  });
}

/** Returns the transactions of `accounts` in the last 12 whole months and this month up to `today`. */
export function createSampleTransactions(
  accounts: Account[],
  today: Day,
  nowMs: number,
): Transaction[] {
  const firstDay = getFirstDay(addMonths(getMonth(today), -PAST_MONTH_COUNT));
  const accountIds = accounts.map(({ id }) => id);
  const transactions: Transaction[] = [];

  for (let date = firstDay; date <= today; date = addDays(date, 1)) {
    const entries = [
      ...listMonthlyEntries(date),
      ...listPurchaseEntries(date),
      ...listTransferEntries(date, accountIds),
    ];
    // Before the balances' `recordedAtMs`, so that the balances already include today's rows.
    const createdAtMs = nowMs - diffDays(today, date) * MS_PER_DAY - 1;
    for (const entry of entries) {
      const account = accounts.find(({ id }) => id === entry.accountId);
      if (!account) continue;
      const { currency, cardLast4 } = account;
      transactions.push({
        ...entry,
        date,
        currency,
        source: 'manual',
        createdAtMs,
        ...(cardLast4 && { cardLast4 }),
      });
    }
  }
  return transactions;
}
