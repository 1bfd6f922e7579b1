import type { Account } from '../accounts/account';
import { isCountryCode } from '../money/countries';
import { selectDefaultAccount } from '../transactions/entryDefaults';
import type { Transaction } from '../transactions/transaction';

/** Stands for the cash account that saving the draft creates. It is not a valid document id. */
export const NEW_CASH_ACCOUNT_ID = '__new';

export interface AccountChoices {
  activeAccounts: readonly Account[];
  recentTransactions: readonly Transaction[];
  homeCountry: string | undefined;
  /** Whether the plan allows one more account. */
  canAddAccount: boolean;
}

interface AccountQuery {
  currency: string;
  isIncome: boolean;
  chosenAccountId: string | null;
}

/** Returns the user's usual account among `accounts`, a personal one where there is one. */
function findDefaultAccount(
  accounts: readonly Account[],
  choices: AccountChoices,
): Account | undefined {
  const personalAccounts = accounts.filter((account) => !account.isBusiness);
  return selectDefaultAccount(
    personalAccounts.length > 0 ? personalAccounts : accounts,
    choices.recentTransactions,
    choices.homeCountry,
  );
}

function findAccountInCurrency(currency: string, choices: AccountChoices): Account | undefined {
  const accounts = choices.activeAccounts.filter(
    (account) => account.currency === currency && !['loan', 'investment'].includes(account.type),
  );
  return findDefaultAccount(accounts, choices);
}

/** Returns the default account for income, bills and paydays, which seldom involve a card or cash. */
export function findCheckingAccount(
  currency: string,
  choices: AccountChoices,
): Account | undefined {
  const accounts = choices.activeAccounts.filter(
    (account) =>
      account.currency === currency && account.type === 'checking' && !account.isBusiness,
  );
  return findDefaultAccount(accounts, choices);
}

export function offersCashAccount(currency: string, choices: AccountChoices): boolean {
  return choices.canAddAccount && !findAccountInCurrency(currency, choices);
}

/**
 * Returns the account id for a draft: the user's own choice, an account in the draft's currency, a
 * new cash account, or else the usual account, into which the amount is converted.
 */
export function selectVoiceAccountId(
  { currency, isIncome, chosenAccountId }: AccountQuery,
  choices: AccountChoices,
): string | undefined {
  const account =
    choices.activeAccounts.find(({ id }) => id === chosenAccountId) ??
    (isIncome ? findCheckingAccount(currency, choices) : undefined) ??
    findAccountInCurrency(currency, choices);
  if (account) return account.id;
  if (choices.canAddAccount) return NEW_CASH_ACCOUNT_ID;
  return findDefaultAccount(choices.activeAccounts, choices)?.id;
}

/** A national currency's code starts with its country's. Shared ones, such as EUR, stay at home. */
export function getCashAccountCountry(currency: string, homeCountry: string): string {
  const country = currency.slice(0, 2);
  return isCountryCode(country) ? country : homeCountry;
}
