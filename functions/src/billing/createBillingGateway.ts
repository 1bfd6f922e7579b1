import { parseSecretConfiguration } from '../core/parseSecretConfiguration';
import { billingConfigurationSchema } from './billingConfiguration';
import type { BillingGateway } from './billingProvider';
import { createBillingProvider } from './createBillingProvider';

const SECRET_NAME = 'BILLING_CONFIGURATION';

export function createBillingGateway(
  environment: Record<string, string | undefined>,
): BillingGateway {
  return {
    loadProvider() {
      const json = environment[SECRET_NAME];
      const configuration = parseSecretConfiguration(SECRET_NAME, billingConfigurationSchema, json);
      return configuration && createBillingProvider(configuration);
    },
    secretNames: [SECRET_NAME],
  };
}
