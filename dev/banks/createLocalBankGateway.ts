import { bankConfigurationSchema } from '../../functions/src/banks/bankConfiguration';
import { createBankGateway, type BankGateway } from '../../functions/src/banks/bankServices';
import { fetchJson } from '../../functions/src/core/fetchJson';
import { BANK_RETURN_LINK } from '../../src/domain/banks/bankCallables';
import { getAuthReturnUrl } from '../stack/publicAddresses';

/** The production adapters, configured by the local banks in place of the operator's secret. */
export function createLocalBankGateway(controlUrl: string): BankGateway {
  return {
    ...createBankGateway(),
    loadConfiguration: async () =>
      bankConfigurationSchema.parse(await fetchJson({ url: `${controlUrl}/configuration` })),
    returnUrl: getAuthReturnUrl(BANK_RETURN_LINK),
    secretNames: [],
  };
}
