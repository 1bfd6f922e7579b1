import { AppError } from '../../../src/domain/errors/AppError';
import { exportDataCallable, type DataExport } from '../../../src/domain/privacy/privacyCallables';
import type { User } from '../../../src/domain/users/user';
import { createCallable, type Callable } from '../shared/createCallable';
import { getUserDay } from '../shared/getUserDay';
import type { CoreServices } from '../shared/serverServices';
import type { DecimalSeparator } from './formatCsv';
import { readUserData } from './readUserData';

/** A callable's response is limited to 32 MB. */
const MAX_BASE64_LENGTH = 31_000_000;

async function exportData(
  services: CoreServices,
  user: User,
  decimalSeparator: DecimalSeparator = '.',
): Promise<DataExport> {
  const nowMs = services.getNowMs();
  // Imported on demand, because all functions share one bundle and its cold start.
  const { createArchive } = await import('./createArchive');
  const archive = createArchive(
    await readUserData(services.firestore, user),
    decimalSeparator,
    nowMs,
  );
  const base64 = Buffer.from(archive).toString('base64');
  if (base64.length > MAX_BASE64_LENGTH) throw new AppError('settings/export-too-large');
  return { fileName: `kalends-${getUserDay(user, nowMs)}.zip`, base64 };
}

export function createExportFunctions(services: CoreServices): {
  exportData: Callable<DataExport>;
} {
  return {
    exportData: createCallable(
      exportDataCallable,
      services,
      ({ input, user }) => exportData(services, user, input.decimalSeparator),
      // One export at a time per instance, because each holds the user's data in memory.
      { memory: '2GiB', concurrency: 1 },
    ),
  };
}
