import { mkdirSync, rmSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { seedTestLogins } from '../seed/seedTestLogins';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import { APP_URL, LOOPBACK_HOST, PORTS } from './addresses';
import { runScript, startChild } from './childProcesses';
import { BANK_STORE_PATH, EMULATOR_DATA_DIRECTORY } from './paths';
import { assertPortsFree } from './prerequisites';
import { startBackend } from './startBackend';

const ALL_INTERFACES_HOST = '0.0.0.0';

function findLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanAddress) throw new Error('This machine has no LAN address. Set KALENDS_LAN_HOST.');
  return lanAddress.address;
}

async function startDevelopment(): Promise<number> {
  const { values: flags } = parseArgs({
    options: { phone: { type: 'boolean' }, reset: { type: 'boolean' } },
  });
  await assertPortsFree([{ name: 'Expo', port: PORTS.app }]);

  if (flags.phone) {
    process.env.KALENDS_LAN_HOST ??= findLanHost();
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME = process.env.KALENDS_LAN_HOST;
  }
  if (flags.reset) {
    rmSync(EMULATOR_DATA_DIRECTORY, { recursive: true, force: true });
    rmSync(BANK_STORE_PATH, { force: true });
  }
  mkdirSync(EMULATOR_DATA_DIRECTORY, { recursive: true });

  const emulators = await startBackend({
    listenHost: flags.phone ? ALL_INTERFACES_HOST : LOOPBACK_HOST,
    dataDirectory: EMULATOR_DATA_DIRECTORY,
    bankStorePath: BANK_STORE_PATH,
    shouldWatch: true,
  });
  await seedTestLogins();

  console.log(`\nKalends: ${APP_URL}`);
  console.log(`Test logins: ${TEST_LOGINS.map(({ email }) => email).join(', ')}`);
  console.log(`Password: ${TEST_PASSWORD}\n`);

  const hostFlag = flags.phone ? '--lan' : '--localhost';
  const expo = startChild('expo', ['start', 'dev', '--port', String(PORTS.app), hostFlag]);
  return Promise.race([expo.exitCode, emulators.exitCode]);
}

runScript(startDevelopment);
