import { getMonthNumber } from '../dates/day';
import type { Transaction } from '../transactions/transaction';

const INSTALMENT_PATTERN = /(\bparc[a-z]*\.?\s*)?\b(\d{1,2})\s*(?:\/|de|of)\s*(\d{1,2})\b(?!\/)/i;

function readInstalment({
  description,
  date,
}: Transaction): { number: number; total: number } | undefined {
  const [, label, number, total] = INSTALMENT_PATTERN.exec(description) ?? [];
  if (number === undefined || Number(number) > Number(total)) return undefined;
  // "03/12" on a March row is more likely a date, and so is "02/12", printed a few days earlier.
  const monthDistance = (getMonthNumber(date) - Number(number) + 12) % 12;
  if (label === undefined && monthDistance <= 1) return undefined;
  return { number: Number(number), total: Number(total) };
}

/** Returns how many instalments follow the latest one, or undefined for an open-ended series. */
export function countRemainingInstalments(
  transactions: readonly Transaction[],
): number | undefined {
  const [previous, latest] = transactions.slice(-2).map(readInstalment);
  if (!previous || !latest || previous.total !== latest.total) return undefined;
  return latest.number === previous.number + 1 ? latest.total - latest.number : undefined;
}
