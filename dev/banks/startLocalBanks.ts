import { randomBytes } from 'node:crypto';
import { createServer, type IncomingMessage } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { getFunctionUrl, LOOPBACK_HOST } from '../stack/addresses';
import { startBrazilBank } from './brazil/startBrazilBank';
import { startUsBank } from './fdx/startUsBank';
import { listenOnLoopback } from './localBank';
import { runControlAction } from './runControlAction';

const CONTROL_PATH = /^\/customers\/(US|BR)\/([^/]+)\/([^/]+)$/;

/**
 * Starts both banks and their control API on four consecutive ports from `controlPort`, or on
 * free ports when it is 0. Returns the control API's URL. Keys exist only in this process: the dev
 * functions read them from `/configuration`.
 */
export async function startLocalBanks(controlPort: number): Promise<string> {
  const getPort = (offset: number): number => (controlPort === 0 ? 0 : controlPort + offset);
  const redirectUri = getFunctionUrl('bankRedirect');
  const banks = await Promise.all([
    startUsBank(getPort(1), redirectUri),
    startBrazilBank(getPort(2), getPort(3), redirectUri),
  ]);
  const configuration = {
    redirectUri,
    encryptionKeys: [randomBytes(32).toString('base64')],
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
