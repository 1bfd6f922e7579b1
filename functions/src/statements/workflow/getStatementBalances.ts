import { sumAmounts } from '../../../../src/domain/money/sumAmounts';
import type { StatementReview } from '../../../../src/domain/statements/statementReview';
import type { ParseSummary } from './storedStatement';

type Balances = Pick<StatementReview, 'balanceCheck' | 'closingBalance'>;

/** Returns the balance check and closing balance for `rows`, whose signs are already as chosen. */
export function getStatementBalances(
  summary: ParseSummary,
  rows: readonly { amountMinor: number }[],
  isFlipped: boolean,
): Balances {
  const { balanceCheck, closingBalanceMinor, closingBalanceDate: date } = summary;
  // Rows that added up to the file's balances still do when those are reversed with them.
  const balanceSign = isFlipped && balanceCheck.status === 'matched' ? -1 : 1;
  const closingBalance =
    closingBalanceMinor === undefined || !date
      ? undefined
      : { amountMinor: balanceSign * closingBalanceMinor || 0, date };
  if (!isFlipped || balanceCheck.status !== 'mismatched') return { balanceCheck, closingBalance };

  const sumMinor = sumAmounts(rows.map(({ amountMinor }) => amountMinor));
  const differenceMinor = balanceCheck.differenceMinor - 2 * sumMinor;
  return {
    balanceCheck:
      differenceMinor === 0 ? { status: 'matched' } : { status: 'mismatched', differenceMinor },
    closingBalance,
  };
}
