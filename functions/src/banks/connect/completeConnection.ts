import type { BankAccount } from '../../../../src/domain/banks/bankConnection';
import { AppError } from '../../../../src/domain/errors/AppError';
import { MAX_TITLE_LENGTH } from '../../../../src/domain/validation/fields';
import { logBankFailure, runAuthorizationStep } from '../bankFailures';
import {
  getInstitution,
  loadProvider,
  requireConfiguration,
  type BankServices,
} from '../bankServices';
import { isBankError } from '../providers/BankError';
import type { BankCredentials, BankProvider, BankSession } from '../providers/bankProvider';
import { consumeAuthorization } from './pendingAuthorizations';
import { saveConnection } from './saveConnection';

/** A balance only helps the user to recognise an account, so failing to read it is no error. */
async function listBankAccounts(session: BankSession): Promise<BankAccount[]> {
  const bankAccounts: BankAccount[] = [];
  for (const account of await session.listAccounts()) {
    const balanceMinor = await session.getBalance(account).catch((error: unknown) => {
      if (isBankError(error, 'unavailable', 'account-unavailable', 'call-limit')) return undefined;
      throw error;
    });
    const name = account.name.trim().slice(0, MAX_TITLE_LENGTH) || account.type;
    bankAccounts.push({ ...account, name, balanceMinor });
  }
  return bankAccounts;
}

async function discardCredentials(
  provider: BankProvider,
  institutionId: string,
  credentials: BankCredentials,
): Promise<void> {
  await provider
    .revokeAccess(credentials)
    .catch((error: unknown) => logBankFailure('bankRevoke', institutionId, error));
}

/** Exchanges the bank's response for tokens and stores the connection with the accounts found. */
export async function completeConnection(
  services: BankServices,
  userId: string,
  encodedResponse: string,
): Promise<{ connectionId: string }> {
  const configuration = await requireConfiguration(services);
  const { encryptionKeys } = configuration;
  const response = new URLSearchParams(encodedResponse);
  const state = response.get('state') ?? '';
  const { institutionId, connectionId, pending } = await consumeAuthorization(
    services,
    encryptionKeys,
    userId,
    state,
  );

  return runAuthorizationStep(institutionId, async () => {
    const provider = await loadProvider(services, configuration, institutionId);
    let credentials = await provider.completeAuthorization(pending, response);
    try {
      const session = await provider.openSession(credentials, async (refreshedCredentials) => {
        credentials = refreshedCredentials;
      });
      const bankAccounts = await listBankAccounts(session);
      if (bankAccounts.length === 0) throw new AppError('banks/no-accounts');

      const saved = await saveConnection(services, encryptionKeys, userId, {
        institution: getInstitution(configuration, institutionId),
        connectionId,
        credentials,
        bankAccounts,
      });
      // Only a Brazilian consent is separate: a US bank may end the new tokens with the old ones.
      if (saved.replacedCredentials?.consent) {
        await discardCredentials(provider, institutionId, saved.replacedCredentials);
      }
      return { connectionId: saved.connectionId };
    } catch (error) {
      await discardCredentials(provider, institutionId, credentials);
      throw error;
    }
  });
}
