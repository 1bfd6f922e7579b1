import type { Account } from '../accounts/account';
import { isCountryCode } from '../money/countries';
import { selectDefaultAccount } from '../transactions/entryDefaults';
import type { Transaction } from '../transactions/transaction';

/** Stands for the cash account that saving the draft creates. It is not a valid document id. */
export const NEW_CASH_ACCOUNT_ID = '__new';

export interface AccountChoices {
  activeAccounts: readonly Account[];
  recentTransactions: readonly Transaction[];
  /** Whether the plan allows one more account. */
  canAddAccount: boolean;
}

/** Returns the user's usual account in `currency`, a personal one where there is one. */
export function findAccountInCurrency(
  currency: string,
  { activeAccounts, recentTransactions }: AccountChoices,
): Account | undefined {
  const accounts = activeAccounts.filter(
    (account) => account.currency === currency && !['loan', 'investment'].includes(account.type),
  );
  const personalAccounts = accounts.filter((account) => !account.isBusiness);
  return selectDefaultAccount(
    personalAccounts.length > 0 ? personalAccounts : accounts,
    recentTransactions,
  );
}

export function offersCashAccount(currency: string, choices: AccountChoices): boolean {
  return choices.canAddAccount && !findAccountInCurrency(currency, choices);
}

/**
 * Returns the account id for a draft: the user's own choice, an account in the draft's currency, a
 * new cash account, or else the usual account, into which the amount is converted.
 */
export function selectVoiceAccountId(
  { currency, chosenAccountId }: { currency: string; chosenAccountId: string | null },
  choices: AccountChoices,
): string | undefined {
  const { activeAccounts, recentTransactions } = choices;
  const chosenAccount = activeAccounts.find((account) => account.id === chosenAccountId);
  const account = chosenAccount ?? findAccountInCurrency(currency, choices);
  if (account) return account.id;
  if (choices.canAddAccount) return NEW_CASH_ACCOUNT_ID;
  return selectDefaultAccount(activeAccounts, recentTransactions)?.id;
}

/** A national currency's code starts with its country's. Shared ones, such as EUR, stay at home. */
export function getCashAccountCountry(currency: string, homeCountry: string): string {
  const country = currency.slice(0, 2);
  return isCountryCode(country) ? country : homeCountry;
}
