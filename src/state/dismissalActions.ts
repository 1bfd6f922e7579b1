import { createDocument } from '../domain/sync/writes';
import { commitUndoableWrites, type UndoableChange } from './dataActions';
import { getServices } from './serviceRegistry';

/** Hides a suggestion or notice on every device. */
export function dismissSuggestion(label: string, dismissalId: string): Promise<UndoableChange> {
  const dismissal = { id: dismissalId, createdAtMs: getServices().clock.getNowMs() };
  return commitUndoableWrites(label, [createDocument('dismissals', dismissal)]);
}
