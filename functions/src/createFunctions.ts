import { createAccountFunctions } from './accounts/createAccountFunctions';
import { createAssistantFunctions } from './assistant/createAssistantFunctions';
import { createBankFunctions } from './banks/createBankFunctions';
import { createBillingFunctions } from './billing/createBillingFunctions';
import { createDeletionFunctions } from './deletion/createDeletionFunctions';
import { createExportFunctions } from './export/createExportFunctions';
import { createInvoiceFunctions } from './invoices/createInvoiceFunctions';
import { createRateFunctions } from './rates/createRateFunctions';
import type { ServerServices } from './core/serverServices';
import { createStatementFunctions } from './statements/createStatementFunctions';
import { createUsageFunctions } from './usage/createUsageFunctions';
import { createUserFunctions } from './users/createUserFunctions';
import { createVoiceFunctions } from './voice/createVoiceFunctions';

/** Returns every Cloud Function, keyed by its deployed endpoint id. */
export function createFunctions(services: ServerServices): Record<string, unknown> {
  return {
    ...createUserFunctions(services),
    ...createUsageFunctions(services),
    ...createStatementFunctions(services),
    ...createAccountFunctions(services),
    ...createRateFunctions(services),
    ...createVoiceFunctions(services),
    ...createAssistantFunctions(services),
    ...createBankFunctions(services),
    ...createInvoiceFunctions(services),
    ...createExportFunctions(services),
    ...createDeletionFunctions(services),
    ...createBillingFunctions(services),
  };
}
