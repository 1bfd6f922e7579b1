import { buildDevFunctions } from './buildDevFunctions';
import type { Child } from './childProcesses';
import { LOCAL_SERVERS } from './localServices';
import { assertEmulatorPrerequisites, assertPortsFree } from './prerequisites';
import { EMULATORS, startEmulators, type EmulatorOptions } from './startEmulators';
import { startLocalServices } from './startLocalServices';

/** Builds the functions and starts the emulators and local services. Returns the emulators' process. */
export async function startBackend(
  options: EmulatorOptions & { shouldWatch: boolean; bankStorePath?: string },
): Promise<Child> {
  assertEmulatorPrerequisites();
  await assertPortsFree([...EMULATORS, ...LOCAL_SERVERS]);
  await buildDevFunctions(options);
  const emulators = await startEmulators(options);
  await startLocalServices(options.listenHost, options.bankStorePath);
  return emulators;
}
