import { AppError } from '../../../src/domain/errors/AppError';

/** 31 MB as base64. A callable's response is limited to 32 MB. */
const MAX_ARCHIVE_BYTES = 23_250_000;

/** Returns base64 text, or throws `settings/export-too-large` when a response cannot hold it. */
export function encodeArchive(archive: Uint8Array): string {
  if (archive.length > MAX_ARCHIVE_BYTES) throw new AppError('settings/export-too-large');
  return Buffer.from(archive).toString('base64');
}
