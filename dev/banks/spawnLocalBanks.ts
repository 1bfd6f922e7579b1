import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export interface LocalBanksProcess {
  controlUrl: string;
  stop(): void;
}

/** Starts the local banks in a child process and resolves when they listen. */
export async function spawnLocalBanks(controlPort: number): Promise<LocalBanksProcess> {
  const child = spawn(process.execPath, [
    '--import',
    'tsx',
    join(__dirname, 'main.ts'),
    String(controlPort),
  ]);
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  for await (const line of createInterface(child.stdout)) {
    const controlUrl = /^Local banks: (\S+)$/.exec(line)?.[1];
    if (controlUrl) return { controlUrl, stop: () => child.kill() };
  }
  throw new Error(`The local banks exited during startup:\n${errorOutput}`);
}
