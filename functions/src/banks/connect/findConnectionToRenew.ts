import type { BankAccount, BankConnection } from '../../../../src/domain/banks/bankConnection';
import { listOpenConnections } from '../../../../src/domain/banks/connectionRules';
import { AppError } from '../../../../src/domain/errors/AppError';
import { findPreviousBankAccount } from './carryOverLinks';

interface Authorization {
  institutionId: string;
  connectionId?: string;
  bankAccounts: BankAccount[];
}

/**
 * Returns the connection that the user asked to renew, or else one that already has any of
 * `bankAccounts`: connecting the same login twice would count its money twice.
 */
export function findConnectionToRenew(
  connections: BankConnection[],
  { institutionId, connectionId, bankAccounts }: Authorization,
): BankConnection | undefined {
  const candidates = listOpenConnections(connections).filter(
    (connection) => connection.institutionId === institutionId,
  );
  const requestedConnection = candidates.find(({ id }) => id === connectionId);
  if (connectionId && !requestedConnection) throw new AppError('common/not-found');

  const overlapping = candidates.filter((connection) =>
    bankAccounts.some((bankAccount) =>
      findPreviousBankAccount(bankAccount, connection.bankAccounts),
    ),
  );
  return overlapping.find(({ id }) => id === connectionId) ?? overlapping[0] ?? requestedConnection;
}
