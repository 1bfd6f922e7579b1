import type { StartConnectionInput } from '../../../../src/domain/banks/bankCallables';
import type { BankConnection } from '../../../../src/domain/banks/bankConnection';
import { cpfSchema } from '../../../../src/domain/banks/cpf';
import { AppError } from '../../../../src/domain/errors/AppError';
import type { User } from '../../../../src/domain/users/user';
import { readDocuments } from '../../core/userDocuments';
import { getBankCollections } from '../bankDocuments';
import { runAuthorizationStep } from '../bankFailures';
import {
  getInstitution,
  loadProvider,
  requireConfiguration,
  type BankServices,
} from '../bankServices';
import { assertWithinConnectionLimit } from '../connectionLimit';
import { findConnectionToRenew } from './findConnectionToRenew';
import { saveAuthorization } from './pendingAuthorizations';

/** Returns the URL of the bank's consent page. */
export async function startConnection(
  services: BankServices,
  user: User,
  input: StartConnectionInput,
): Promise<{ url: string }> {
  const { institutionId, connectionId } = input;
  const collections = getBankCollections(services.firestore, user.id);
  const connections = readDocuments<BankConnection>(await collections.connections.get());
  const renewedConnection = findConnectionToRenew(connections, {
    institutionId,
    connectionId,
    bankAccounts: [],
  });
  assertWithinConnectionLimit(connections, user.plan, renewedConnection);

  const configuration = await requireConfiguration(services);
  const needsCpf = getInstitution(configuration, institutionId).country === 'BR';
  const cpf = needsCpf ? cpfSchema.safeParse(input.cpf).data : undefined;
  if (needsCpf && !cpf) throw new AppError('banks/invalid-cpf');

  const { url, pending } = await runAuthorizationStep(institutionId, async () => {
    const provider = await loadProvider(services, configuration, institutionId);
    return provider.startAuthorization(cpf);
  });
  await saveAuthorization(services, configuration.encryptionKeys, user.id, {
    institutionId,
    connectionId,
    pending,
  });
  return { url };
}
