import { create } from 'zustand';

import { AppError, toAppError } from '../../domain/errors/AppError';
import { MAX_STATEMENT_BYTES, type FailedStatement } from '../../domain/statements/parseResult';
import {
  parseStatementCallable,
  type ParseStatementInput,
} from '../../domain/statements/statementCallables';
import { truncateText } from '../../domain/text/truncateText';
import { MAX_TITLE_LENGTH } from '../../domain/validation/fields';
import type { PickedDocument } from '../../services/device/files';
import { callServer } from '../dataActions';
import { getServices } from '../serviceRegistry';

export type UploadAnswers = Pick<ParseStatementInput, 'password' | 'layoutHints'>;

/** The upload in progress. It lives outside its screen, so leaving that screen loses nothing. */
export interface UploadState {
  file: PickedDocument | null;
  accountId: string | undefined;
  /** Stays the same across the retries of one file for one account. */
  statementId: string | undefined;
  answers: UploadAnswers;
  isUploading: boolean;
  /** Why the file was not read. */
  failure: FailedStatement | null;
  /** Why the request itself failed. */
  error: AppError | null;
}

const FIRST_ATTEMPT = { statementId: undefined, answers: {}, failure: null, error: null };
const EMPTY_UPLOAD: UploadState = {
  ...FIRST_ATTEMPT,
  file: null,
  accountId: undefined,
  isUploading: false,
};

export const useUploadStore = create<UploadState>(() => EMPTY_UPLOAD);

export function resetUpload(): void {
  useUploadStore.setState(EMPTY_UPLOAD);
}

export function selectUploadAccount(accountId: string | undefined): void {
  const upload = useUploadStore.getState();
  if (!upload.isUploading && upload.accountId !== accountId)
    useUploadStore.setState({ ...FIRST_ATTEMPT, accountId });
}

/** Any file can be picked, because phones report bank formats such as OFX under arbitrary types. */
export async function pickUploadFile(): Promise<void> {
  const file = await getServices().files.pickDocument();
  if (!file) return;
  if (file.sizeBytes > MAX_STATEMENT_BYTES) {
    useUploadStore.setState({
      ...FIRST_ATTEMPT,
      file: null,
      error: new AppError('statements/file-too-large'),
    });
  } else {
    useUploadStore.setState({ ...FIRST_ATTEMPT, file });
  }
}

/** Resolves with the statement's id when the file was parsed; otherwise the store says why not. */
export async function submitUpload(newAnswers: UploadAnswers = {}): Promise<string | undefined> {
  const upload = useUploadStore.getState();
  const { file, accountId, statementId = getServices().createId() } = upload;
  if (!file || !accountId || upload.isUploading) return undefined;

  const answers = { ...upload.answers, ...newAnswers };
  useUploadStore.setState({ statementId, answers, isUploading: true, error: null });
  const isCurrent = (): boolean => useUploadStore.getState().statementId === statementId;
  try {
    const fileName = truncateText(file.name, MAX_TITLE_LENGTH);
    const result = await callServer(parseStatementCallable, {
      statementId,
      accountId,
      fileName,
      base64: await file.readBase64(),
      ...answers,
    });
    if (!isCurrent()) return undefined;
    useUploadStore.setState(
      result.status === 'parsed' ? EMPTY_UPLOAD : { isUploading: false, failure: result },
    );
    return result.status === 'parsed' ? statementId : undefined;
  } catch (error) {
    if (isCurrent()) useUploadStore.setState({ isUploading: false, error: toAppError(error) });
    return undefined;
  }
}
