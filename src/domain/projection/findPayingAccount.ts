import type { ItemContent } from '../calendar/calendarItem';
import { type FundedAccount, isPayingAccount, isSpendingAccount } from './projectionSource';

/**
 * Returns the account that the item's money leaves or enters. Without a usable linked account it is
 * the most likely one: of the item's scope, in its currency, checking, with the highest balance.
 */
export function findPayingAccount(
  content: ItemContent,
  accounts: readonly FundedAccount[],
  { displayCurrency, isCardBill }: { displayCurrency: string; isCardBill: boolean },
): FundedAccount | undefined {
  const linked = accounts.find(({ account }) => account.id === content.accountId);
  const isBilledCard = isCardBill && linked?.account.type === 'card';
  if (linked && !isBilledCard && isPayingAccount(linked.account)) return linked;

  const isBusiness = content.isBusiness ?? linked?.account.isBusiness ?? false;
  const getRank = ({ account }: FundedAccount): number =>
    (account.isBusiness === isBusiness ? 8 : 0) +
    (account.currency === content.currency ? 4 : 0) +
    (account.type === 'checking' ? 2 : 0) +
    (account.currency === displayCurrency ? 1 : 0);

  return accounts
    .filter(({ account }) => isSpendingAccount(account) && (isBusiness || !account.isBusiness))
    .sort((left, right) => getRank(right) - getRank(left) || right.balanceMinor - left.balanceMinor)
    .at(0);
}
