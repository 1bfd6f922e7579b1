import { randomUUID } from 'node:crypto';

import { createBankControls } from '../../../dev/banks/bankControls';
import { createLocalBankGateway } from '../../../dev/banks/createLocalBankGateway';
import type {
  CustomerSettings,
  LocalAccount,
  LocalTransaction,
} from '../../../dev/banks/localCustomer';
import { spawnLocalBanks, type LocalBanksProcess } from '../../../dev/banks/spawnLocalBanks';
import type { BankCountry } from '../../../src/domain/banks/bankCountries';

export const TODAY = '2027-03-15';
export const VALID_CPF = '52998224725';

let localBanks: LocalBanksProcess;

/** Gives the test file its own local banks on free ports. */
export function setUpLocalBanks(storePath?: string) {
  beforeAll(async () => {
    localBanks = await spawnLocalBanks(0, storePath);
  });
  afterAll(() => localBanks.stop());
}

export async function restartLocalBanks(storePath: string) {
  await localBanks.stop();
  localBanks = await spawnLocalBanks(0, storePath);
}

export function getLocalBankGateway() {
  return createLocalBankGateway(localBanks.controlUrl);
}

export function createRow(fields: Partial<LocalTransaction> = {}): LocalTransaction {
  return { id: 'row-1', date: TODAY, amountMinor: -450, description: 'CAFE 0231', ...fields };
}

export function createLocalAccount(fields: Partial<LocalAccount> = {}): LocalAccount {
  return {
    id: 'account-1',
    name: 'Checking',
    type: 'checking',
    last4: '4821',
    balanceMinor: 100_000,
    transactions: [],
    ...fields,
  };
}

export async function createCustomer(country: BankCountry, settings: CustomerSettings = {}) {
  const username = randomUUID();
  const controls = createBankControls(localBanks.controlUrl, country, username);
  await controls.update({ accounts: [createLocalAccount()], ...settings });
  const setRows = (transactions: LocalTransaction[]) =>
    controls.update({ accounts: [createLocalAccount({ transactions })] });
  return { country, username, controls, setRows };
}

export type Customer = Awaited<ReturnType<typeof createCustomer>>;
