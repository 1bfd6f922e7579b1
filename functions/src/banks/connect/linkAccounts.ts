import { randomUUID } from 'node:crypto';

import { FieldPath, FieldValue } from 'firebase-admin/firestore';

import type { Account } from '../../../../src/domain/accounts/account';
import type { AccountLink } from '../../../../src/domain/banks/bankCallables';
import type { BankAccount, BankConnection } from '../../../../src/domain/banks/bankConnection';
import { BANK_TIME_ZONES } from '../../../../src/domain/banks/bankCountries';
import {
  canAttachAccount,
  listUnlinkedBankAccounts,
} from '../../../../src/domain/banks/connectionRules';
import { getLocalDay } from '../../../../src/domain/dates/timeZone';
import { AppError } from '../../../../src/domain/errors/AppError';
import type { CoreServices } from '../../core/serverServices';
import { lockActiveUser, readDocuments, withUpdatedAt } from '../../core/userDocuments';
import { getBankCollections, lockOpenConnection } from '../bankDocuments';
import { assertWithinConnectionLimit } from '../connectionLimit';

function createLiveAccount(
  connection: BankConnection,
  bankAccount: BankAccount,
  nowMs: number,
): Account {
  const { name, type, currency, last4, balanceMinor } = bankAccount;
  const date = getLocalDay(nowMs, BANK_TIME_ZONES[connection.country]);
  return {
    id: randomUUID(),
    name,
    institution: connection.institutionName,
    country: connection.country,
    currency,
    type,
    source: 'live',
    isBusiness: false,
    isArchived: false,
    balance:
      balanceMinor === undefined
        ? undefined
        : { amountMinor: balanceMinor, date, recordedAtMs: nowMs },
    cardLast4: type === 'card' ? last4 : undefined,
    connectionId: connection.id,
    createdAtMs: nowMs,
  };
}

/** Creates or attaches the accounts that the user chose. An already linked one is left as it is. */
export function linkAccounts(
  services: CoreServices,
  userId: string,
  connectionId: string,
  links: AccountLink[],
): Promise<void> {
  const { firestore } = services;
  const collections = getBankCollections(firestore, userId);
  const connectionReference = collections.connections.doc(connectionId);
  const credentialsReference = collections.credentials.doc(connectionId);

  return firestore.runTransaction(async (transaction) => {
    const user = await lockActiveUser(transaction, firestore, userId);
    const connection = await lockOpenConnection(transaction, connectionReference);
    const connections = readDocuments<BankConnection>(
      await transaction.get(collections.connections),
    );
    assertWithinConnectionLimit(connections, user.plan, connection);
    const accounts = readDocuments<Account>(await transaction.get(collections.accounts));
    const nowMs = services.getNowMs();
    const accountIdByBankAccountId = new Map<string, string>();

    function createAccount(bankAccount: BankAccount): string {
      const account = createLiveAccount(connection, bankAccount, nowMs);
      transaction.create(collections.accounts.doc(account.id), withUpdatedAt(account));
      return account.id;
    }

    function attachAccount(bankAccount: BankAccount, accountId: string): string {
      const account = accounts.find(({ id }) => id === accountId);
      const isTaken = [...accountIdByBankAccountId.values()].includes(accountId);
      if (!account || isTaken || !canAttachAccount(account, bankAccount))
        throw new AppError('banks/cannot-attach');
      transaction.update(
        collections.accounts.doc(accountId),
        withUpdatedAt({ source: 'live', connectionId }),
      );
      transaction.update(
        credentialsReference,
        new FieldPath('cursors', accountId),
        FieldValue.delete(),
      );
      return accountId;
    }

    for (const bankAccount of listUnlinkedBankAccounts(connection, accounts)) {
      const link = links.find(({ bankAccountId }) => bankAccountId === bankAccount.id);
      if (!link) continue;
      const accountId = link.accountId
        ? attachAccount(bankAccount, link.accountId)
        : createAccount(bankAccount);
      accountIdByBankAccountId.set(bankAccount.id, accountId);
    }
    if (accountIdByBankAccountId.size === 0) return;

    const bankAccounts = connection.bankAccounts.map((bankAccount) => ({
      ...bankAccount,
      accountId: accountIdByBankAccountId.get(bankAccount.id) ?? bankAccount.accountId,
    }));
    transaction.update(connectionReference, withUpdatedAt({ bankAccounts }));
    transaction.update(credentialsReference, { nextSyncAtMs: nowMs });
  });
}
