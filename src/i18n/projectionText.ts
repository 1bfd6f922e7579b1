import type { TFunction } from 'i18next';

import type { LeftToSpend } from '../domain/projection/getLeftToSpend';
import type { Shortfall } from '../domain/projection/projectBalances';
import type { Format } from './createFormat';

/** Returns text such as "until payday, 15 Jan". */
export function describeSpendingPeriod(
  { nextPayday, lastDay }: LeftToSpend,
  t: TFunction,
  format: Format,
): string {
  const key = nextPayday ? 'projection.leftToSpend.untilPayday' : 'projection.leftToSpend.untilDay';
  return t(key, { day: format.formatDay(nextPayday ?? lastDay, 'short') });
}

export function describeShortfall(
  { account, day, balanceMinor, unconfirmedBills }: Shortfall,
  t: TFunction,
  format: Format,
): { title: string; message: string } {
  // A word joiner keeps the line from breaking between the minus sign and the currency symbol.
  const amount = format
    .formatMoney(balanceMinor, account.currency)
    .replace('\u2212', '\u2212\u2060');
  const titles = [...new Set(unconfirmedBills.map(({ content }) => content.title))].join(', ');
  const values = { amount, day: format.formatDay(day), titles };
  return {
    title: t('projection.shortfall.title', { account: account.name }),
    message: t(titles ? 'projection.shortfall.unlessPaid' : 'projection.shortfall.message', values),
  };
}
