import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createConnectedUser } from './createBankUser';
import {
  createLocalAccount,
  createRow,
  getLocalBankGateway,
  restartLocalBanks,
  setUpLocalBanks,
} from './localBankFixtures';

const storePath = join(tmpdir(), `local-banks-${randomUUID()}`);

setUpLocalBanks(storePath);
afterAll(() => rmSync(storePath, { force: true }));

test.each(['US', 'BR'])('a %s connection syncs after the local banks restart', async (country) => {
  const user = await createConnectedUser(country, {
    accounts: [createLocalAccount({ transactions: [createRow()] })],
  });

  await restartLocalBanks(storePath);
  user.services.banks = getLocalBankGateway();

  expect(await user.sync()).toEqual({ addedCount: 1 });
});
