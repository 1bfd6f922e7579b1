import type { BankAccount, BankConnection } from '../bankConnection';

export function createBankAccount(fields: Partial<BankAccount> = {}): BankAccount {
  return {
    id: 'bank-checking',
    name: 'Everyday Checking',
    type: 'checking',
    currency: 'USD',
    last4: '4821',
    ...fields,
  };
}

export function createBankConnection(fields: Partial<BankConnection> = {}): BankConnection {
  return {
    id: 'connection',
    institutionId: 'harbor',
    institutionName: 'Harbor Bank',
    country: 'US',
    providerItemId: 'item',
    status: 'active',
    isPaused: false,
    bankAccounts: [],
    createdAtMs: 0,
    ...fields,
  };
}
