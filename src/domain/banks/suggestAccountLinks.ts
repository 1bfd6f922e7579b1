import type { Account } from '../accounts/account';
import { normalizeText } from '../text/normalizeText';
import type { AccountLink } from './bankCallables';
import type { BankAccount } from './bankConnection';
import { canAttachAccount } from './connectionRules';

function isSameAccount(
  account: Account,
  bankAccount: BankAccount,
  institutionName: string,
): boolean {
  if (!canAttachAccount(account, bankAccount) || account.type !== bankAccount.type) return false;
  if (account.cardLast4 && bankAccount.last4) return account.cardLast4 === bankAccount.last4;
  return normalizeText(account.institution) === normalizeText(institutionName);
}

/**
 * Proposes, for each bank account, the existing account that is evidently the same one. A wrong
 * proposal would mix two histories, so an ambiguous case proposes a new account.
 */
export function suggestAccountLinks(
  bankAccounts: readonly BankAccount[],
  accounts: readonly Account[],
  institutionName: string,
): AccountLink[] {
  const candidateIdLists = bankAccounts.map((bankAccount) => {
    const candidates = accounts.filter((account) =>
      isSameAccount(account, bankAccount, institutionName),
    );
    const sameNameAccounts = candidates.filter(({ name }) => name === bankAccount.name);
    return (sameNameAccounts.length > 0 ? sameNameAccounts : candidates).map(({ id }) => id);
  });
  return bankAccounts.map(({ id: bankAccountId }, index) => {
    const [accountId, ...otherIds] = candidateIdLists[index] ?? [];
    const claimCount = candidateIdLists.flat().filter((id) => id === accountId).length;
    return otherIds.length === 0 && claimCount === 1
      ? { bankAccountId, accountId }
      : { bankAccountId };
  });
}
