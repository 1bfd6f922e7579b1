import { z } from 'zod';

import type { ErrorDetails } from '../domain/errors/AppError';
import { ERROR_CODES, type ErrorCode } from '../domain/errors/errorCodes';
import type { Write } from '../domain/sync/writes';
import { FORMAT_VERSION } from './storedFormat';

/** One user action in the queue: an atomic batch of writes, or a callable request. */
export const operationSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  id: z.string(),
  sequence: z.int(),
  /** The user's own name for what changed, shown if the operation fails. */
  label: z.string(),
  createdAtMs: z.number(),
  /** With `call`, these are its expected effect and are applied only on the device. */
  writes: z.array(z.custom<Write>((write) => typeof write === 'object' && write !== null)),
  call: z.object({ name: z.string(), input: z.unknown(), timeoutMs: z.number() }).optional(),
  /** The months whose transactions it changes; they are loaded before the first frame. */
  months: z.array(z.string()),
  failure: z
    .object({
      /** The operation that failed: this one, or an earlier one on which it depends. */
      rootId: z.string(),
      code: z.enum(ERROR_CODES).catch('common/unknown'),
      details: z.record(z.string(), z.union([z.string(), z.number()])),
    })
    .optional(),
});
export type Operation = z.infer<typeof operationSchema>;

/** An entry of the "Not saved" list. */
export interface FailedOperation {
  id: string;
  label: string;
  createdAtMs: number;
  errorCode: ErrorCode;
  errorDetails: ErrorDetails;
  /** The labels of the later operations that were rolled back with it. */
  dependentLabels: string[];
}

function listCreatedIds(operation: Operation): string[] {
  return operation.writes.filter((write) => write.type === 'create').map((write) => write.id);
}

/** Lists the values of the fields named `id` or ending in `Id` or `Ids`, at any depth. */
function listReferencedIds(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([field, child]) =>
    /^id$|Ids?$/.test(field) ? child : listReferencedIds(child),
  );
}

/** Lists the operations that refer, directly or not, to a document that `root` creates. */
export function listDependentOperations(
  root: Operation,
  laterOperations: readonly Operation[],
): Operation[] {
  const createdIds = listCreatedIds(root);
  const dependents: Operation[] = [];
  for (const operation of laterOperations) {
    const referencedIds = listReferencedIds([operation.writes, operation.call]);
    if (createdIds.some((id) => referencedIds.includes(id))) {
      dependents.push(operation);
      createdIds.push(...listCreatedIds(operation));
    }
  }
  return dependents;
}

/** Groups failed operations, given in sequence order, under the one that caused the failure. */
export function groupFailedOperations(operations: readonly Operation[]): FailedOperation[] {
  const groups = new Map<string, FailedOperation>();
  for (const { failure, label, createdAtMs } of operations) {
    if (!failure) continue;
    const group = groups.get(failure.rootId);
    if (group) {
      group.dependentLabels.push(label);
    } else {
      const { rootId: id, code: errorCode, details: errorDetails } = failure;
      groups.set(id, { id, label, createdAtMs, errorCode, errorDetails, dependentLabels: [] });
    }
  }
  return [...groups.values()];
}
