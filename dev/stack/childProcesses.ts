import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';

import { ROOT_DIRECTORY } from './paths';

const TOOL_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NO_UPDATE_NOTIFIER: '1',
  METADATA_SERVER_DETECTION: 'none',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

export interface Child {
  process: ChildProcess;
  exitCode: Promise<number>;
}

const runningChildren = new Set<Child>();

export function startChild(command: string, args: string[], options: SpawnOptions = {}): Child {
  const childProcess = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...TOOL_ENVIRONMENT, ...process.env },
    ...options,
  });
  const exitCode = new Promise<number>((resolve, reject) => {
    childProcess.once('exit', (code) => resolve(code ?? 1));
    childProcess.once('error', reject);
  }).finally(() => runningChildren.delete(child));
  const child = { process: childProcess, exitCode };
  runningChildren.add(child);
  return child;
}

/**
 * Runs `main` until it returns an exit code, throws or a stop signal arrives. It then interrupts
 * every child, waits for them so that the emulators can export their data, and exits.
 */
export async function runScript(main: () => Promise<number>): Promise<never> {
  const stopSignal = new Promise<number>((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve(130));
  });
  const exitCode = await Promise.race([main(), stopSignal]).catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    return 1;
  });

  const children = [...runningChildren];
  for (const child of children) child.process.kill('SIGINT');
  await Promise.allSettled(children.map((child) => child.exitCode));
  process.exit(exitCode);
}
