import { BANK_RETURN_LINK } from '../../../src/domain/banks/bankCallables';
import { AppError } from '../../../src/domain/errors/AppError';
import type { PushSender } from '../alerts/pushSender';
import { parseSecretConfiguration } from '../core/parseSecretConfiguration';
import type { CoreServices } from '../core/serverServices';
import {
  bankConfigurationSchema,
  type BankConfiguration,
  type InstitutionConfiguration,
} from './bankConfiguration';
import type { BankProvider } from './providers/bankProvider';
import { loadBankProvider } from './providers/loadBankProvider';

const SECRET_NAME = 'BANK_CONFIGURATION';

/** The operator's banks. */
export interface BankGateway {
  /** Resolves with `undefined` when the operator has configured no bank. */
  loadConfiguration(): Promise<BankConfiguration | undefined>;
  loadProvider(institution: InstitutionConfiguration, redirectUri: string): Promise<BankProvider>;
  /** Where the redirect page forwards the bank's response. */
  returnUrl: string;
  /** The `secrets` option of every function that calls `loadConfiguration`. */
  secretNames: string[];
}

export interface BankServices extends CoreServices {
  banks: BankGateway;
  pushSender: PushSender;
}

export function parseBankConfiguration(json: string | undefined): BankConfiguration | undefined {
  return parseSecretConfiguration(SECRET_NAME, bankConfigurationSchema, json);
}

export function createBankGateway(): BankGateway {
  return {
    loadConfiguration: async () => parseBankConfiguration(process.env[SECRET_NAME]),
    loadProvider: loadBankProvider,
    returnUrl: BANK_RETURN_LINK,
    secretNames: [SECRET_NAME],
  };
}

export async function requireConfiguration({ banks }: BankServices): Promise<BankConfiguration> {
  const configuration = await banks.loadConfiguration();
  if (!configuration) throw new AppError('common/not-configured');
  return configuration;
}

export function getInstitution(
  configuration: BankConfiguration,
  institutionId: string,
): InstitutionConfiguration {
  const institution = configuration.institutions.find(({ id }) => id === institutionId);
  if (!institution) throw new AppError('banks/unknown-institution');
  return institution;
}

export function loadProvider(
  { banks }: BankServices,
  configuration: BankConfiguration,
  institutionId: string,
): Promise<BankProvider> {
  return banks.loadProvider(
    getInstitution(configuration, institutionId),
    configuration.redirectUri,
  );
}
