import { setTimeout as sleep } from 'node:timers/promises';

import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { lockActiveUser, readDocument, withUpdatedAt } from '../core/userDocuments';
import {
  detachAccount,
  getBankCollections,
  lockConnectionAccounts,
  lockOpenConnection,
  type CredentialsDocument,
} from './bankDocuments';
import { logBankFailure } from './bankFailures';
import { loadProvider, requireConfiguration, type BankServices } from './bankServices';
import { applyConnectionLimit } from './connectionLimit';
import type { BankCredentials } from './providers/bankProvider';
import { decryptJson } from './tokenCipher';

const REVOCATION_TIMEOUT_MS = 10_000;

/** Returns whether the bank confirmed in time. It never rejects: an outage must block nothing. */
async function revokeAtBank(services: BankServices, snapshot: DocumentSnapshot): Promise<boolean> {
  const stored = readDocument<CredentialsDocument>(snapshot);
  if (!stored) return false;

  async function revokeCredentials({
    encryptedCredentials,
    institutionId,
  }: CredentialsDocument): Promise<boolean> {
    const configuration = await requireConfiguration(services);
    const credentials = decryptJson<BankCredentials>(
      encryptedCredentials,
      configuration.encryptionKeys,
      snapshot.ref.path,
    );
    if (!credentials) return false;
    const provider = await loadProvider(services, configuration, institutionId);
    await provider.revokeAccess(credentials);
    return true;
  }

  const revocation = revokeCredentials(stored).catch((error: unknown) => {
    logBankFailure('bankRevoke', stored.institutionId, error);
    return false;
  });
  return Promise.race([revocation, sleep(REVOCATION_TIMEOUT_MS, false, { ref: false })]);
}

/** Deletes the tokens and revokes them at the bank. Accounts and transactions stay. */
export async function disconnectBank(
  services: BankServices,
  userId: string,
  connectionId: string,
): Promise<{ isRevokedAtBank: boolean }> {
  const { firestore } = services;
  const collections = getBankCollections(firestore, userId);
  const connectionReference = collections.connections.doc(connectionId);

  const credentialsSnapshot = await firestore.runTransaction(async (transaction) => {
    await lockActiveUser(transaction, firestore, userId);
    await lockOpenConnection(transaction, connectionReference);
    const snapshot = await transaction.get(collections.credentials.doc(connectionId));
    const accounts = await lockConnectionAccounts(transaction, collections, connectionId);
    accounts.forEach(({ id }) => detachAccount(transaction, collections, id));
    transaction.update(connectionReference, withUpdatedAt({ status: 'revoked', bankAccounts: [] }));
    transaction.delete(snapshot.ref);
    return snapshot;
  });
  const isRevokedAtBank = await revokeAtBank(services, credentialsSnapshot);
  await applyConnectionLimit(services, userId);
  return { isRevokedAtBank };
}

/**
 * For user deletion: revokes every connection at its bank and deletes its tokens, which also stops
 * a running sync. A bank outage delays it by at most `REVOCATION_TIMEOUT_MS`. The calling function
 * needs the option `secrets: services.banks.secretNames`.
 */
export async function revokeAllConnections(services: BankServices, userId: string): Promise<void> {
  const { docs } = await getBankCollections(services.firestore, userId).credentials.get();
  await Promise.all(
    docs.map(async (snapshot) => {
      await revokeAtBank(services, snapshot);
      await snapshot.ref.delete();
    }),
  );
}
