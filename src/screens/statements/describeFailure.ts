import { AppError } from '../../domain/errors/AppError';
import type { FailedStatement } from '../../domain/statements/parseResult';
import { translateError } from '../../i18n/translateError';

/** Names why a file was not read, and what to do. No `errorCode` means that the function crashed. */
export function describeFailure({
  errorCode,
  fileCurrency = '',
}: Partial<Pick<FailedStatement, 'errorCode' | 'fileCurrency'>>): string {
  return translateError(new AppError(`statements/${errorCode ?? 'interrupted'}`, { fileCurrency }));
}
