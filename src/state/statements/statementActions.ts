import { buildTransferPairWrites, type TransferPair } from '../../domain/imports/transferPairs';
import {
  deleteStatementCallable,
  importStatementCallable,
  reviewStatementCallable,
  undoImportCallable,
  type ImportCounts,
  type ImportStatementInput,
} from '../../domain/statements/statementCallables';
import type { StatementReview } from '../../domain/statements/statementReview';
import { i18n } from '../../i18n/i18n';
import { callServer, commitUndoableWrites, type UndoableChange } from '../dataActions';
import { useReviewStore } from './reviewStore';
import { resetUpload, useUploadStore } from './uploadStore';

export function fetchReview(
  statementId: string,
  isFlipped: boolean | undefined,
): Promise<StatementReview> {
  return callServer(reviewStatementCallable, { statementId, isFlipped });
}

export function importStatement(input: ImportStatementInput): Promise<ImportCounts> {
  return callServer(importStatementCallable, input);
}

export async function undoImport(statementId: string): Promise<void> {
  await callServer(undoImportCallable, { statementId });
}

export async function deleteStatement(statementId: string): Promise<void> {
  await callServer(deleteStatementCallable, { statementId });
  if (useUploadStore.getState().statementId === statementId) resetUpload();
}

export function linkTransferPair(pair: TransferPair): Promise<UndoableChange> {
  return commitUndoableWrites(i18n.t('categories.names.transfer'), buildTransferPairWrites(pair));
}

/** A session task: the next user of the phone must not find this user's file or password. */
export function startStatementSession(): () => void {
  return () => {
    resetUpload();
    useReviewStore.setState({ drafts: {} });
  };
}
