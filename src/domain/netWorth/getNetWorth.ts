import type { Account } from '../accounts/account';
import { getCurrentBalance } from '../accounts/balances';
import type { Ledger } from '../accounts/ledger';
import type { Day } from '../dates/day';
import { PLAN_LIMITS, type PlanId } from '../plans/planLimits';
import type { CurrencyConverter } from '../rates/createCurrencyConverter';
import { isInScope, type MoneyScope } from '../spending/moneyScope';
import { summarizeBalances, type AccountBalance, type BalanceSummary } from './summarizeBalances';

export interface NetWorthSource {
  accounts: readonly Account[];
  ledger: Ledger;
  converter: CurrencyConverter;
  today: Day;
  /** Defaults to `all`. A balance belongs to its account's scope. */
  scope?: MoneyScope;
}

export interface CurrencySubtotal {
  currency: string;
  amountMinor: number;
  accountCount: number;
}

export interface NetWorth {
  /** One for each currency, largest converted value first. Empty when no account has a balance. */
  subtotals: CurrencySubtotal[];
  /** Whether there are several currencies and the plan has no consolidation. */
  isTotalLocked: boolean;
  /** Null when the total is locked, or when there is no balance that can be converted. */
  total: BalanceSummary | null;
}

/** Lists the current balance of each in-scope account that has one, including archived accounts. */
export function listAccountBalances({
  accounts,
  ledger,
  today,
  scope = 'all',
}: NetWorthSource): AccountBalance[] {
  return accounts
    .filter((account) => isInScope(scope, account))
    .flatMap((account) => {
      const balanceMinor = getCurrentBalance(account, ledger, today);
      return balanceMinor === null ? [] : [{ account, balanceMinor }];
    });
}

/** Returns the sum of the signed balances of the accounts that are not archived. */
export function getNetWorth(source: NetWorthSource, plan: PlanId): NetWorth {
  const balances = listAccountBalances(source).filter(({ account }) => !account.isArchived);
  const summary = summarizeBalances(balances, source.converter);
  const subtotals = summary.currencies.map((group) => ({
    currency: group.code,
    amountMinor: group.subtotals[group.code] ?? 0,
    accountCount: group.balances.length,
  }));
  const isTotalLocked = subtotals.length > 1 && !PLAN_LIMITS[plan].consolidation;
  const isConvertible = summary.missingCurrencies.length < subtotals.length;
  return { subtotals, isTotalLocked, total: isConvertible && !isTotalLocked ? summary : null };
}
