import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import firebaseConfig from '../../firebase.dev.json';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './addresses';
import { startChild, type Child } from './childProcesses';
import { ROOT_DIRECTORY } from './paths';

export const EMULATORS = (['auth', 'firestore', 'functions'] as const).map((name) => ({
  name: `${name} emulator`,
  port: PORTS[name],
}));

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';
// Printed for every request; firebase-debug.log keeps them.
const ROUTINE_LINE =
  /Beginning execution|Finished "|Callable request verification|function initialized/;

export interface EmulatorOptions {
  listenHost: string;
  /** Imported at startup and exported at exit. Without it the emulators start empty. */
  dataDirectory?: string;
}

/** The CLI has no host option, so another host needs a copy of the configuration file. */
function resolveConfigFile(listenHost: string): string {
  if (listenHost === LOOPBACK_HOST) return 'firebase.dev.json';
  const fileName = 'firebase.lan.json';
  const config = JSON.stringify(firebaseConfig).replaceAll(LOOPBACK_HOST, listenHost);
  writeFileSync(path.join(ROOT_DIRECTORY, fileName), config);
  return fileName;
}

/** Resolves once the Auth, Firestore and Functions emulators accept requests. */
export function startEmulators({ listenHost, dataDirectory }: EmulatorOptions): Promise<Child> {
  const args = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    `--config=${resolveConfigFile(listenHost)}`,
    ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
  ];
  // In its own process group the CLI receives one SIGINT on Ctrl-C. A second one aborts its export.
  const child = startChild('firebase', args, {
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });

  return new Promise((resolve, reject) => {
    createInterface(child.process.stdout!).on('line', (line) => {
      if (!ROUTINE_LINE.test(line)) console.error(line);
      if (line.includes(LOAD_FAILURE_MESSAGE)) reject(new Error('The functions failed to load.'));
      if (line.includes(READY_MESSAGE)) resolve(child);
    });
    child.exitCode.then(
      (code) =>
        reject(new Error(`The emulators exited with code ${code}. See firebase-debug.log.`)),
      reject,
    );
  });
}
