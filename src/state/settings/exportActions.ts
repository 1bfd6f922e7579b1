import { getDecimalSeparator } from '../../domain/money/getNumberFormat';
import { exportDataCallable } from '../../domain/privacy/privacyCallables';
import { findActiveDatabase, getActiveDatabase } from '../activeDatabase';
import { callServer } from '../dataActions';
import { getFormat } from '../getFormat';
import { getServices } from '../serviceRegistry';

export const EXPORT_STEPS = ['sending', 'packing', 'sharing'] as const;
export type ExportStep = (typeof EXPORT_STEPS)[number];

/** Sends the queue, so that the export is complete, and opens the share sheet with the zip file. */
export async function shareDataExport(onStep: (step: ExportStep) => void): Promise<void> {
  const database = getActiveDatabase();
  onStep('sending');
  await database.sync.send();

  onStep('packing');
  const decimalSeparator = getDecimalSeparator(getFormat().locale);
  const { fileName, base64 } = await callServer(exportDataCallable, { decimalSeparator });
  // The share sheet must not open for whoever holds the phone after a sign-out.
  if (database !== findActiveDatabase()) return;

  onStep('sharing');
  await getServices().files.shareFile({ name: fileName, mimeType: 'application/zip', base64 });
}
