import { toAppError } from '../domain/errors/AppError';
import type { ErrorCode } from '../domain/errors/errorCodes';
import { i18n } from './i18n';

export function getErrorKey(code: ErrorCode): string {
  return code.replace('/', '.errors.');
}

/** Returns the text of an `AppError` in the current language, and a generic text for any other value. */
export function translateError(error: unknown): string {
  const { code, details } = toAppError(error);
  return i18n.t(getErrorKey(code), { ...details, defaultValue: i18n.t('common.errors.unknown') });
}
