import type { DataSnapshot } from '../../database/dataSnapshot';
import { getDefaultPair, type CurrencyPair } from '../../domain/rates/currencyPair';

/** Selects the user's display currency; USD while no user is loaded. */
export function selectDisplayCurrency({ user }: DataSnapshot): string {
  return user?.displayCurrency ?? 'USD';
}

/** Selects the distinct currencies of the accounts that are not archived, in alphabetical order. */
export function selectAccountCurrencies({ accounts }: DataSnapshot): string[] {
  const activeAccounts = Object.values(accounts).filter((account) => !account.isArchived);
  return [...new Set(activeAccounts.map((account) => account.currency))].sort();
}

export function selectDefaultPair(data: DataSnapshot): CurrencyPair {
  return getDefaultPair(selectDisplayCurrency(data), selectAccountCurrencies(data));
}
