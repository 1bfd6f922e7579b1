import { createServer, type IncomingMessage } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { getFunctionUrl, LOOPBACK_HOST } from '../stack/addresses';
import type { BankStore } from './bankStore';
import { startBrazilBank } from './brazil/startBrazilBank';
import { startUsBank } from './fdx/startUsBank';
import { listenOnLoopback } from './localBank';
import { runControlAction } from './runControlAction';

/** Constant, so that the tokens in the emulator's saved data still decrypt after a restart. */
const ENCRYPTION_KEY = Buffer.alloc(32, 'local-banks').toString('base64');

const CONTROL_PATH = /^\/customers\/(US|BR)\/([^/]+)\/([^/]+)$/;

/**
 * Starts both banks and their control API on four consecutive ports from `controlPort`, or on
 * free ports when it is 0. Returns the control API's URL. Signing and TLS keys are new in each
 * run: the dev functions read them from `/configuration`.
 */
export async function startLocalBanks(controlPort: number, store: BankStore): Promise<string> {
  const getPort = (offset: number): number => (controlPort === 0 ? 0 : controlPort + offset);
  const redirectUri = getFunctionUrl('bankRedirect');
  const banks = await Promise.all([
    startUsBank(getPort(1), redirectUri, store),
    startBrazilBank(getPort(2), getPort(3), redirectUri, store),
  ]);
  const configuration = {
    redirectUri,
    encryptionKeys: [ENCRYPTION_KEY],
    brazilKeys: banks[1].brazilKeys,
    institutions: banks.map((bank) => bank.institution),
  };

  async function answerRequest(request: IncomingMessage): Promise<object> {
    if (request.url === '/configuration') return configuration;
    const [, country, username = '', action = ''] = CONTROL_PATH.exec(request.url ?? '') ?? [];
    const bank = banks.find(({ institution }) => institution.country === country);
    if (!bank) throw new Error(`Unknown path: ${request.url}`);
    return runControlAction(bank, decodeURIComponent(username), action, await readJson(request));
  }

  const server = createServer((request, response) => {
    // The dev panel calls the controls from the app's origin.
    if (request.method === 'POST') response.setHeader('access-control-allow-origin', '*');
    answerRequest(request).then(
      (body) => response.end(JSON.stringify(body)),
      (error: unknown) => response.writeHead(400).end(String(error)),
    );
  });
  return `http://${LOOPBACK_HOST}:${await listenOnLoopback(server, controlPort)}`;
}
