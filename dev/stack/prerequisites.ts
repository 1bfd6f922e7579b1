import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';

function findExecutable(name: string): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  return searchPath
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find(existsSync);
}

export function assertEmulatorPrerequisites(): void {
  if (!findExecutable('firebase')) {
    throw new Error(
      'The Firebase CLI is not on PATH. Install it: npm install --global firebase-tools@14',
    );
  }
  // macOS has a `java` command even without a JDK, so only running it proves an installation.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
}

export function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect({ port, host: 'localhost', autoSelectFamily: true });
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

export async function assertPortsFree(servers: { name: string; port: number }[]): Promise<void> {
  for (const { name, port } of servers) {
    if (await isPortInUse(port)) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the process that listens on it.`);
    }
  }
}

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findExecutable).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}
