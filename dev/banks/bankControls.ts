import type { BankCountry } from '../../src/domain/banks/bankCountries';
import type { CustomerSettings } from './localCustomer';

/** Prefilled on both consent pages. */
export const DEFAULT_BANK_USERNAME = 'demo';

export interface CustomerStatus {
  isDown: boolean;
  activeConsentCount: number;
  historyCallCounts: Record<string, number>;
}

export interface BankControls {
  getStatus(): Promise<CustomerStatus>;
  update(settings: CustomerSettings): Promise<CustomerStatus>;
  /** Posts a purchase, dated today, to the first account. */
  addPurchase(): Promise<CustomerStatus>;
  expireAccessTokens(): Promise<CustomerStatus>;
  expireConsents(): Promise<CustomerStatus>;
}

/** The client of the control API for one customer, used by the dev panel and by tests. */
export function createBankControls(
  controlUrl: string,
  country: BankCountry,
  username: string,
): BankControls {
  async function sendAction(
    action: string,
    settings: CustomerSettings = {},
  ): Promise<CustomerStatus> {
    const url = `${controlUrl}/customers/${country}/${encodeURIComponent(username)}/${action}`;
    const response = await fetch(url, { method: 'POST', body: JSON.stringify(settings) });
    if (!response.ok) throw new Error(`${action} failed: ${await response.text()}`);
    return (await response.json()) as CustomerStatus;
  }

  return {
    getStatus: () => sendAction('update'),
    update: (settings) => sendAction('update', settings),
    addPurchase: () => sendAction('add-purchase'),
    expireAccessTokens: () => sendAction('expire-access-tokens'),
    expireConsents: () => sendAction('expire-consents'),
  };
}
