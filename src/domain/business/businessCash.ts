import type { Account, AccountType } from '../accounts/account';
import { createBalanceReader, getCurrentBalance } from '../accounts/balances';
import type { Ledger } from '../accounts/ledger';
import { type Day, getLastDay, type Month } from '../dates/day';
import { sumByCurrency } from '../money/sumByCurrency';
import type { ConvertedTotal, CurrencyConverter } from '../rates/createCurrencyConverter';

/** The input of the business figures, which are in `converter.currency`. */
export interface BusinessSource extends Ledger {
  accounts: Readonly<Record<string, Account>>;
  converter: CurrencyConverter;
  today: Day;
}

/** A card counts with what is owed on it. Investments and loans are not cash. */
const CASH_ACCOUNT_TYPES: readonly AccountType[] = ['checking', 'savings', 'cash', 'card'];

export function listCashAccounts(accounts: BusinessSource['accounts']): Account[] {
  return Object.values(accounts).filter(
    ({ isBusiness, isArchived, type }) =>
      isBusiness && !isArchived && CASH_ACCOUNT_TYPES.includes(type),
  );
}

/** Returns the business cash today, or at the end of the past `month`. */
export function getBusinessCash(source: BusinessSource, month?: Month): ConvertedTotal {
  const balances = listCashAccounts(source.accounts).map((account) => {
    const balanceMinor =
      month === undefined
        ? getCurrentBalance(account, source, source.today)
        : createBalanceReader(account, source)?.(getLastDay(month));
    return { currency: account.currency, amountMinor: balanceMinor ?? 0 };
  });
  return source.converter.convertTotal(sumByCurrency(balances), { month });
}
