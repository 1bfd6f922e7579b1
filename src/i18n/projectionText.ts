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
  { account, day, balanceMinor }: Shortfall,
  t: TFunction,
  format: Format,
): { title: string; message: string } {
  const amount = format.formatMoney(balanceMinor, account.currency);
  return {
    title: t('projection.shortfall.title', { account: account.name }),
    message: t('projection.shortfall.message', { amount, day: format.formatDay(day) }),
  };
}
