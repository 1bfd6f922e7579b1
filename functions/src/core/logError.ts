import { error as writeErrorLog } from 'firebase-functions/logger';

/** Logs the error's type, code and stack frames. Its message is left out: it can quote user data. */
export function logError(operationName: string, error: unknown): void {
  const { name, code, stack } = Object(error) as { name?: string; code?: unknown; stack?: string };
  const frames = stack?.split('\n').filter((line) => /^\s+at /.test(line));
  writeErrorLog(`${operationName} failed`, { name, code, frames });
}
