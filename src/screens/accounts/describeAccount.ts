import type { TFunction } from 'i18next';

import type { Account } from '../../domain/accounts/account';

/** Returns the line under an account's name, such as `Chase · Card 4821`. */
export function describeAccount(account: Account, t: TFunction): string {
  const { institution, type, cardLast4, isBusiness } = account;
  const typeText =
    type === 'card' && cardLast4
      ? t('transactions.card', { last4: cardLast4 })
      : t(`accounts.types.${type}`);
  return [institution, typeText, isBusiness && t('accounts.business')].filter(Boolean).join(' · ');
}
