import { exportDataCallable, type DataExport } from '../../../src/domain/privacy/privacyCallables';
import type { User } from '../../../src/domain/users/user';
import { createCallable, type Callable } from '../core/createCallable';
import { getUserDay } from '../core/getUserDay';
import type { CoreServices } from '../core/serverServices';
import { encodeArchive } from './encodeArchive';
import type { DecimalSeparator } from './formatCsv';
import { readUserData } from './readUserData';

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
  return { fileName: `kalends-${getUserDay(user, nowMs)}.zip`, base64: encodeArchive(archive) };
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
