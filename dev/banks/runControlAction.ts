import { randomUUID } from 'node:crypto';

import type { CustomerStatus } from './bankControls';
import type { LocalBank } from './localBank';
import { customerSettingsSchema, type LocalCustomer } from './localCustomer';
import { getBankDay } from './sampleAccounts';

const PURCHASE = { description: 'STARBUCKS', amountMinor: -1_250, merchantCategoryCode: 5814 };

function addPurchase({ institution }: LocalBank, { accounts: [account] }: LocalCustomer): void {
  if (!account) throw new Error('The customer has no account');
  account.transactions.push({
    ...PURCHASE,
    id: randomUUID(),
    date: getBankDay(institution.country),
  });
  account.balanceMinor += PURCHASE.amountMinor;
}

export async function runControlAction(
  bank: LocalBank,
  username: string,
  action: string,
  body: unknown,
): Promise<CustomerStatus> {
  const { provider } = bank;
  const customer = bank.getCustomer(username);
  switch (action) {
    case 'update':
      Object.assign(customer, customerSettingsSchema.parse(body));
      break;
    case 'add-purchase':
      addPurchase(bank, customer);
      break;
    case 'expire-access-tokens':
      for (const value of customer.accessTokens)
        await (await provider.AccessToken.find(value))?.destroy();
      break;
    case 'expire-consents':
      for (const grantId of customer.grantIds)
        await (await provider.Grant.find(grantId))?.destroy();
      break;
    default:
      throw new Error(`Unknown action: ${action}`);
  }

  const grants = await Promise.all(customer.grantIds.map((id) => provider.Grant.find(id)));
  const { isDown, historyCallCounts } = customer;
  return { isDown, historyCallCounts, activeConsentCount: grants.filter(Boolean).length };
}
