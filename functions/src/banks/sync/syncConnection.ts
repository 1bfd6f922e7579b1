import { FieldValue } from 'firebase-admin/firestore';

import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../../src/domain/dates/day';
import { AppError } from '../../../../src/domain/errors/AppError';
import { withUpdatedAt } from '../../core/userDocuments';
import type { BankConfiguration } from '../bankConfiguration';
import type { CredentialsDocument } from '../bankDocuments';
import { logBankFailure } from '../bankFailures';
import { loadProvider, requireConfiguration, type BankServices } from '../bankServices';
import { applyConnectionLimit } from '../connectionLimit';
import { BankError, isBankError } from '../providers/BankError';
import type { BankCredentials, BankSession } from '../providers/bankProvider';
import { decryptJson, encryptJson } from '../tokenCipher';
import { sendReauthAlert } from './sendReauthAlert';
import { syncAccounts, type SyncResult } from './syncAccounts';
import { acquireLease, writeWithLease, type SyncLease } from './syncLease';

const SYNC_INTERVAL_MS = 6 * MS_PER_HOUR;
const RETRY_DELAY_MS = 45 * MS_PER_MINUTE;

async function openSession(
  services: BankServices,
  configuration: BankConfiguration,
  lease: SyncLease,
): Promise<BankSession> {
  const { encryptionKeys } = configuration;
  const { credentialsReference, stored } = lease;
  const credentials = decryptJson<BankCredentials>(
    stored.encryptedCredentials,
    encryptionKeys,
    credentialsReference.path,
  );
  if (!credentials) throw new BankError('unauthorized', 'The key of the credentials was removed');

  const provider = await loadProvider(services, configuration, stored.institutionId);
  return provider.openSession(credentials, (refreshedCredentials) =>
    writeWithLease(services, lease, (transaction) => {
      const encryptedCredentials = encryptJson(
        refreshedCredentials,
        encryptionKeys,
        credentialsReference.path,
      );
      transaction.update(credentialsReference, { encryptedCredentials });
    }),
  );
}

/** Keeps a change made during the sync: a pause removed the time, and a newly linked account advanced it. */
function getNextSyncAtMs(
  { nextSyncAtMs, lease }: CredentialsDocument,
  proposedAtMs: number,
): number | undefined {
  return nextSyncAtMs === lease?.expiresAtMs ? proposedAtMs : nextSyncAtMs;
}

function recordSuccess(
  services: BankServices,
  lease: SyncLease,
  result: SyncResult,
): Promise<void> {
  const { skippedBankAccountIds, rejectedRowCount } = result;
  const nowMs = services.getNowMs();
  return writeWithLease(services, lease, (transaction, stored) => {
    transaction.update(
      lease.collections.connections.doc(lease.connection.id),
      withUpdatedAt({
        status: 'active',
        lastSyncAtMs: nowMs,
        skippedBankAccountIds,
        rejectedRowCount,
      }),
    );
    transaction.update(lease.credentialsReference, {
      lease: FieldValue.delete(),
      nextSyncAtMs: getNextSyncAtMs(stored, nowMs + SYNC_INTERVAL_MS),
      extraSyncs: lease.extraSyncs,
    });
  });
}

function recordFailure(
  services: BankServices,
  lease: SyncLease,
  status: 'needs_reauth' | 'error',
): Promise<void> {
  const retryAtMs = services.getNowMs() + RETRY_DELAY_MS;
  return writeWithLease(services, lease, (transaction, stored) => {
    transaction.update(
      lease.collections.connections.doc(lease.connection.id),
      withUpdatedAt({ status }),
    );
    transaction.update(lease.credentialsReference, {
      lease: FieldValue.delete(),
      nextSyncAtMs: status === 'error' ? getNextSyncAtMs(stored, retryAtMs) : FieldValue.delete(),
    });
  });
}

/** Syncs one connection and records the outcome in its status. */
export async function syncConnection(
  services: BankServices,
  userId: string,
  connectionId: string,
): Promise<{ addedCount: number }> {
  const configuration = await requireConfiguration(services);
  await applyConnectionLimit(services, userId);
  const lease = await acquireLease(services, userId, connectionId);
  try {
    const session = await openSession(services, configuration, lease);
    const result = await syncAccounts(services, lease, session);
    await recordSuccess(services, lease, result);
    return { addedCount: result.addedCount };
  } catch (error) {
    logBankFailure('bankSync', lease.connection.institutionId, error);
    if (isBankError(error, 'unauthorized')) {
      await recordFailure(services, lease, 'needs_reauth');
      await sendReauthAlert(services, userId, lease.connection);
      throw new AppError('banks/needs-reauth');
    }
    await recordFailure(services, lease, 'error');
    throw error instanceof BankError ? new AppError('banks/unavailable') : error;
  }
}
