import type { Account } from '../accounts/account';
import { sumAmounts } from '../money/sumAmounts';
import { sumByCurrency } from '../money/sumByCurrency';
import type { CurrencyConverter } from '../rates/createCurrencyConverter';

export interface AccountBalance {
  account: Account;
  balanceMinor: number;
}

/** The balances of one country or one currency. */
export interface BalanceGroup {
  /** The country code or the currency code. */
  code: string;
  balances: AccountBalance[];
  /** Signed sums in the accounts' own currencies. */
  subtotals: Record<string, number>;
  /** The group's part of the total. Null when none of its currencies has a rate. */
  convertedMinor: number | null;
}

/** Amounts are in `currency`. Assets less debts, the countries and the currencies each equal the total. */
export interface BalanceSummary {
  currency: string;
  totalMinor: number;
  assetsMinor: number;
  /** The magnitude of the negative balances. */
  debtsMinor: number;
  countries: BalanceGroup[];
  currencies: BalanceGroup[];
  /** The currencies that have no rate and are left out, in alphabetical order. */
  missingCurrencies: string[];
}

/** Groups `balances` by `getCode`, largest first, sharing each converted subtotal among the groups. */
function groupBalances(
  balances: readonly AccountBalance[],
  converter: CurrencyConverter,
  getCode: (balance: AccountBalance) => string,
): BalanceGroup[] {
  const groups = [...new Set(balances.map(getCode))].sort().map((code): BalanceGroup => {
    const members = balances.filter((balance) => getCode(balance) === code);
    return {
      code,
      balances: members,
      subtotals: sumBalancesByCurrency(members),
      convertedMinor: null,
    };
  });
  for (const currency of Object.keys(sumBalancesByCurrency(balances))) {
    const groupsWithCurrency = groups.filter((group) => currency in group.subtotals);
    const partsMinor = groupsWithCurrency.map((group) => group.subtotals[currency] ?? 0);
    converter.convertParts(partsMinor, currency)?.forEach((convertedMinor, index) => {
      const group = groupsWithCurrency[index];
      if (group) group.convertedMinor = (group.convertedMinor ?? 0) + convertedMinor;
    });
  }
  return groups.sort((a, b) => (b.convertedMinor ?? 0) - (a.convertedMinor ?? 0));
}

/** Sums signed balances for each currency. */
export function sumBalancesByCurrency(balances: readonly AccountBalance[]): Record<string, number> {
  return sumByCurrency(
    balances.map(({ account, balanceMinor }) => ({
      currency: account.currency,
      amountMinor: balanceMinor,
    })),
  );
}

/** An overdrawn account is a debt and an overpaid card is an asset: only the sign decides. */
export function summarizeBalances(
  balances: readonly AccountBalance[],
  converter: CurrencyConverter,
): BalanceSummary {
  const currencies = groupBalances(balances, converter, ({ account }) => account.currency);
  const sides = groupBalances(balances, converter, ({ balanceMinor }) =>
    balanceMinor < 0 ? 'debts' : 'assets',
  );
  const totalMinor = sumAmounts(currencies.map((group) => group.convertedMinor ?? 0));
  const assetsMinor = sides.find(({ code }) => code === 'assets')?.convertedMinor ?? 0;
  return {
    currency: converter.currency,
    totalMinor,
    assetsMinor,
    debtsMinor: assetsMinor - totalMinor,
    countries: groupBalances(balances, converter, ({ account }) => account.country),
    currencies,
    missingCurrencies: currencies
      .filter((group) => group.convertedMinor === null)
      .map(({ code }) => code)
      .sort(),
  };
}
