import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export interface LocalBanksProcess {
  controlUrl: string;
  stop(): Promise<void>;
}

/**
 * Starts the local banks in a child process and resolves when they listen. With `storePath`, their
 * state is read from that file and saved to it on exit.
 */
export async function spawnLocalBanks(
  controlPort: number,
  storePath?: string,
): Promise<LocalBanksProcess> {
  const child = spawn(process.execPath, [
    '--import',
    'tsx',
    join(__dirname, 'main.ts'),
    String(controlPort),
    ...(storePath ? [storePath] : []),
  ]);
  const exited = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill();
    await exited;
  }

  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  for await (const line of createInterface(child.stdout)) {
    const controlUrl = /^Local banks: (\S+)$/.exec(line)?.[1];
    if (controlUrl) return { controlUrl, stop };
  }
  throw new Error(`The local banks exited during startup:\n${errorOutput}`);
}
