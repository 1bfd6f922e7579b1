import {
  bankConfigurationSchema,
  type BankConfiguration,
} from '../../functions/src/banks/bankConfiguration';
import { fetchJson } from '../../functions/src/shared/fetchJson';

/** The local banks' equivalent of the operator's BANK_CONFIGURATION secret. */
export async function fetchBankConfiguration(controlUrl: string): Promise<BankConfiguration> {
  return bankConfigurationSchema.parse(await fetchJson({ url: `${controlUrl}/configuration` }));
}
