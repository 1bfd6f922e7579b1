import { ACCOUNT_TYPES, type Account } from './account';

export interface CountryAccounts {
  country: string;
  accounts: Account[];
}

/** Orders accounts by type, then by creation. */
export function sortAccounts(accounts: readonly Account[]): Account[] {
  return [...accounts].sort(
    (left, right) =>
      ACCOUNT_TYPES.indexOf(left.type) - ACCOUNT_TYPES.indexOf(right.type) ||
      left.createdAtMs - right.createdAtMs ||
      (left.id < right.id ? -1 : 1),
  );
}

/** The home country comes first, and the others follow by country code. */
export function groupAccountsByCountry(
  accounts: readonly Account[],
  homeCountry: string,
): CountryAccounts[] {
  const otherCountries = accounts.map((account) => account.country).sort();
  return [...new Set([homeCountry, ...otherCountries])]
    .map((country) => ({
      country,
      accounts: accounts.filter((account) => account.country === country),
    }))
    .filter((group) => group.accounts.length > 0);
}
