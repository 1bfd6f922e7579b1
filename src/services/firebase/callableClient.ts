import { httpsCallable, type Functions, type FunctionsError } from 'firebase/functions';
import { z } from 'zod';

import { AppError } from '../../domain/errors/AppError';
import { ERROR_CODES } from '../../domain/errors/errorCodes';

export interface CallableRequest {
  name: string;
  input: unknown;
  timeoutMs: number;
}

export interface CallableClient {
  /** Rejects with the server's `AppError`, or with `common/offline` when there is no response. */
  call(request: CallableRequest): Promise<unknown>;
}

const serverErrorSchema = z.object({
  code: z.enum(ERROR_CODES).catch('common/server-error'),
  details: z.record(z.string(), z.union([z.string(), z.number()])),
});

function toCallableError(error: FunctionsError): AppError {
  const serverError = serverErrorSchema.safeParse(error.details).data;
  if (serverError) return new AppError(serverError.code, serverError.details, error);
  switch (error.code) {
    case 'functions/unauthenticated':
      return new AppError('common/unauthenticated', {}, error);
    case 'functions/resource-exhausted':
      return new AppError('common/rate-limited', {}, error);
    case 'functions/internal': {
      // The SDK gives a network failure and a crashed function this code, and appends the status.
      const hasCrashed = error.message.endsWith('[500]');
      return new AppError(hasCrashed ? 'common/server-error' : 'common/offline', {}, error);
    }
    case 'functions/unavailable':
    case 'functions/deadline-exceeded':
      return new AppError('common/offline', {}, error);
    default:
      return new AppError('common/server-error', {}, error);
  }
}

export function createCallableClient(functions: Functions): CallableClient {
  return {
    async call({ name, input, timeoutMs }) {
      // The SDK would encode an undefined property as null, which the input schemas refuse.
      const data: unknown = JSON.parse(JSON.stringify(input ?? null));
      try {
        return (await httpsCallable(functions, name, { timeout: timeoutMs })(data)).data;
      } catch (error) {
        throw toCallableError(error as FunctionsError);
      }
    },
  };
}
