// Usage: runWithStack.ts [--without-app] COMMAND [ARGUMENT...]
// Runs COMMAND against the running development stack, or else against a temporary one.
import { setTimeout as sleep } from 'node:timers/promises';

import { APP_URL, LOOPBACK_HOST, PORTS } from './addresses';
import { runScript, startChild } from './childProcesses';
import { DEV_DIRECTORY } from './paths';
import { isPortInUse } from './prerequisites';
import { startBackend } from './startBackend';
import { EMULATORS } from './startEmulators';

const POLL_INTERVAL_MS = 200;

async function ensureBackend(): Promise<void> {
  const portStates = await Promise.all(EMULATORS.map(({ port }) => isPortInUse(port)));
  if (portStates.every(Boolean)) return;
  await startBackend({ listenHost: LOOPBACK_HOST, shouldWatch: false });
}

async function serveStaticExport(): Promise<void> {
  const options = { cwd: DEV_DIRECTORY };
  const exportCode = await startChild('expo', ['export', '--platform', 'web'], options).exitCode;
  if (exportCode !== 0) throw new Error(`The web export failed with exit code ${exportCode}.`);

  const server = startChild('expo', ['serve', '--port', String(PORTS.app)], options);
  while (!(await isPortInUse(PORTS.app))) {
    if (server.process.exitCode !== null) throw new Error('`expo serve` exited during startup.');
    await sleep(POLL_INTERVAL_MS);
  }
}

async function ensureApp(): Promise<void> {
  if (!(await isPortInUse(PORTS.app))) await serveStaticExport();
  const html = await (await fetch(APP_URL)).text();
  if (!html.includes('<title>Kalends</title>')) {
    throw new Error(`Port ${PORTS.app} is in use by a server other than Kalends.`);
  }
}

async function runWithStack(): Promise<number> {
  const needsApp = process.argv[2] !== '--without-app';
  const [command, ...args] = process.argv.slice(needsApp ? 2 : 3);
  if (!command) throw new Error('Usage: runWithStack.ts [--without-app] COMMAND [ARGUMENT...]');

  // In sequence, because the CLI's function discovery times out on a machine busy with the export.
  await ensureBackend();
  if (needsApp) await ensureApp();
  return startChild(command, args).exitCode;
}

runScript(runWithStack);
