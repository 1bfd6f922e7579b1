import { warn as writeWarningLog } from 'firebase-functions/logger';

import { AppError } from '../../../src/domain/errors/AppError';
import { logError } from '../core/logError';
import { BankError } from './providers/BankError';

export function logBankFailure(operationName: string, institutionId: string, error: unknown): void {
  if (error instanceof BankError) {
    writeWarningLog(`${operationName} failed`, {
      institutionId,
      kind: error.kind,
      reason: error.message,
    });
  } else {
    logError(operationName, error);
  }
}

/** Runs a step of an authorization, and turns a bank's failure into the error that the user sees. */
export async function runAuthorizationStep<Result>(
  institutionId: string,
  runStep: () => Promise<Result>,
): Promise<Result> {
  try {
    return await runStep();
  } catch (error) {
    if (!(error instanceof BankError)) throw error;
    if (error.kind === 'denied') throw new AppError('banks/consent-denied');
    logBankFailure('bankConnect', institutionId, error);
    throw new AppError(
      error.kind === 'unauthorized' ? 'banks/authorization-expired' : 'banks/unavailable',
    );
  }
}
