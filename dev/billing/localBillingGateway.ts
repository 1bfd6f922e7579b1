import type { BillingGateway } from '../../functions/src/billing/billingProvider';
import { createBillingProvider } from '../../functions/src/billing/createBillingProvider';
import { BILLING_RETURN_LINK } from '../../src/domain/plans/billingCallables';
import { getAuthReturnUrl } from '../stack/publicAddresses';
import { LOCAL_BILLING_CONFIGURATION } from './localBillingConfiguration';

/** The production provider, configured for the local checkout in place of the operator's secret. */
export const localBillingGateway: BillingGateway = {
  loadProvider: () =>
    createBillingProvider(LOCAL_BILLING_CONFIGURATION, getAuthReturnUrl(BILLING_RETURN_LINK)),
  secretNames: [],
};
