import { randomUUID } from 'node:crypto';

import type { BankAccount, BankConnection } from '../../../../src/domain/banks/bankConnection';
import type { CoreServices } from '../../core/serverServices';
import {
  lockActiveUser,
  readDocument,
  readDocuments,
  withUpdatedAt,
} from '../../core/userDocuments';
import type { InstitutionConfiguration } from '../bankConfiguration';
import {
  detachAccount,
  getBankCollections,
  lockConnectionAccounts,
  type CredentialsDocument,
} from '../bankDocuments';
import { assertWithinConnectionLimit } from '../connectionLimit';
import type { BankCredentials } from '../providers/bankProvider';
import { decryptJson, encryptJson, type EncryptionKeys } from '../tokenCipher';
import { carryOverLinks } from './carryOverLinks';
import { findConnectionToRenew } from './findConnectionToRenew';

interface CompletedAuthorization {
  institution: InstitutionConfiguration;
  connectionId?: string;
  credentials: BankCredentials;
  bankAccounts: BankAccount[];
}

interface SavedConnection {
  connectionId: string;
  replacedCredentials?: BankCredentials;
}

/** An account whose bank id changed starts again, because its transaction ids may have too. */
function carryOverCursors(
  bankAccounts: BankAccount[],
  previousAccounts: BankAccount[],
  cursors: CredentialsDocument['cursors'],
): CredentialsDocument['cursors'] {
  const unchangedAccountIds = previousAccounts
    .filter((previous) => bankAccounts.some(({ id }) => id === previous.id))
    .map(({ accountId }) => accountId);
  return Object.fromEntries(
    Object.entries(cursors).filter(([accountId]) => unchangedAccountIds.includes(accountId)),
  );
}

/** Creates or renews the connection. The transaction makes the limit hold under parallel requests. */
export function saveConnection(
  services: CoreServices,
  keys: EncryptionKeys,
  userId: string,
  authorization: CompletedAuthorization,
): Promise<SavedConnection> {
  const { firestore } = services;
  const { institution, credentials } = authorization;
  const collections = getBankCollections(firestore, userId);

  return firestore.runTransaction(async (transaction) => {
    const user = await lockActiveUser(transaction, firestore, userId);
    const connections = readDocuments<BankConnection>(
      await transaction.get(collections.connections),
    );
    const previous = findConnectionToRenew(connections, {
      ...authorization,
      institutionId: institution.id,
    });
    assertWithinConnectionLimit(connections, user.plan, previous);

    const connectionId = previous?.id ?? randomUUID();
    const credentialsReference = collections.credentials.doc(connectionId);
    const replaced = readDocument<CredentialsDocument>(await transaction.get(credentialsReference));
    const linkedAccounts = await lockConnectionAccounts(transaction, collections, connectionId);

    const previousAccounts = previous?.bankAccounts ?? [];
    const bankAccounts = carryOverLinks(authorization.bankAccounts, previousAccounts);
    const connection: BankConnection = {
      id: connectionId,
      institutionId: institution.id,
      institutionName: institution.name,
      country: institution.country,
      providerItemId: credentials.consent?.id ?? randomUUID(),
      status: 'active',
      isPaused: false,
      bankAccounts,
      lastSyncAtMs: previous?.lastSyncAtMs,
      createdAtMs: previous?.createdAtMs ?? services.getNowMs(),
    };
    const credentialsFields: Omit<CredentialsDocument, 'id'> = {
      institutionId: institution.id,
      encryptedCredentials: encryptJson(credentials, keys, credentialsReference.path),
      cursors: carryOverCursors(bankAccounts, previousAccounts, replaced?.cursors ?? {}),
      nextSyncAtMs: services.getNowMs(),
    };
    transaction.set(collections.connections.doc(connectionId), withUpdatedAt(connection));
    transaction.set(credentialsReference, credentialsFields);
    for (const { id } of linkedAccounts) {
      if (!bankAccounts.some(({ accountId }) => accountId === id))
        detachAccount(transaction, collections, id);
    }

    return {
      connectionId,
      replacedCredentials:
        replaced &&
        decryptJson<BankCredentials>(
          replaced.encryptedCredentials,
          keys,
          credentialsReference.path,
        ),
    };
  });
}
