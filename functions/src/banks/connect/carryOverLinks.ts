import type { BankAccount } from '../../../../src/domain/banks/bankConnection';

/** Some banks issue new account ids with each consent; the number's last digits then identify it. */
export function findPreviousBankAccount(
  bankAccount: BankAccount,
  previousAccounts: BankAccount[],
): BankAccount | undefined {
  const { id, last4, type, currency } = bankAccount;
  const similarAccounts = previousAccounts.filter(
    (previous) =>
      previous.last4 === last4 && previous.type === type && previous.currency === currency,
  );
  const sameIdAccount = similarAccounts.find((previous) => previous.id === id);
  return sameIdAccount ?? (last4 && similarAccounts.length === 1 ? similarAccounts[0] : undefined);
}

/** Keeps each bank account linked to the app's account that it had before a new authorization. */
export function carryOverLinks(
  bankAccounts: BankAccount[],
  previousAccounts: BankAccount[],
): BankAccount[] {
  const currentIds = new Set(bankAccounts.map(({ id }) => id));
  let unclaimedAccounts = previousAccounts.filter(({ id }) => !currentIds.has(id));
  return bankAccounts.map((bankAccount) => {
    const previous =
      previousAccounts.find(({ id }) => id === bankAccount.id) ??
      findPreviousBankAccount(bankAccount, unclaimedAccounts);
    unclaimedAccounts = unclaimedAccounts.filter((account) => account !== previous);
    return { ...bankAccount, accountId: previous?.accountId };
  });
}
