import { isMoneyKind, type ItemContent } from '../calendar/calendarItem';
import type { Occurrence } from '../calendar/occurrences';
import type { Month } from '../dates/day';
import { type CurrencyAmount, sumByCurrency } from '../money/sumByCurrency';
import { isInScope } from '../spending/moneyScope';
import { getExpectedFlows } from './expectedFlows';
import { findBilledCard } from './findBilledCard';
import type { ProjectionSource } from './projectionSource';

export interface ScheduledTotals {
  /** Unsigned, in the display currency. */
  inMinor: number;
  outMinor: number;
  missingCurrencies: string[];
}

/** Whether the item moves money between the user's own accounts, and so is not a cost. */
export function isOwnTransfer(content: ItemContent, source: ProjectionSource): boolean {
  if (content.category === 'transfer') return true;
  return findBilledCard(content, getExpectedFlows(source).accounts) !== undefined;
}

/** Sums the personal paydays and bills among one month's `occurrences`, paid or not. */
export function getScheduledTotals(
  source: ProjectionSource,
  occurrences: readonly Occurrence[],
  month: Month,
): ScheduledTotals {
  const inflows: CurrencyAmount[] = [];
  const outflows: CurrencyAmount[] = [];
  for (const { content } of occurrences) {
    const { kind, amountMinor, currency } = content;
    if (!isMoneyKind(kind) || amountMinor === undefined || currency === undefined) continue;
    const account = source.accounts.find(({ id }) => id === content.accountId);
    if (!isInScope('personal', account, content) || isOwnTransfer(content, source)) continue;
    (kind === 'payday' ? inflows : outflows).push({ currency, amountMinor });
  }
  const inflow = source.converter.convertTotal(sumByCurrency(inflows), { month });
  const outflow = source.converter.convertTotal(sumByCurrency(outflows), { month });
  return {
    inMinor: inflow.totalMinor,
    outMinor: outflow.totalMinor,
    missingCurrencies: [...new Set([...inflow.missingCurrencies, ...outflow.missingCurrencies])],
  };
}
