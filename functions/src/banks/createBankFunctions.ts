import { onRequest, type HttpsFunction } from 'firebase-functions/v2/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';

import {
  bankConnectCallable,
  bankDisconnectCallable,
  bankInstitutionsCallable,
  bankLinkAccountsCallable,
  bankSyncCallable,
  type Institution,
} from '../../../src/domain/banks/bankCallables';
import { createCallable, type Callable } from '../core/createCallable';
import type { BankServices } from './bankServices';
import { completeConnection } from './connect/completeConnection';
import { linkAccounts } from './connect/linkAccounts';
import { REDIRECT_PAGE_HEADERS, renderRedirectPage } from './connect/renderRedirectPage';
import { startConnection } from './connect/startConnection';
import { disconnectBank } from './disconnectBank';
import { syncConnection } from './sync/syncConnection';
import { syncDueConnections } from './sync/syncDueConnections';

async function listInstitutions({ banks }: BankServices): Promise<{ institutions: Institution[] }> {
  const institutions = (await banks.loadConfiguration())?.institutions ?? [];
  return { institutions: institutions.map(({ id, name, country }) => ({ id, name, country })) };
}

export function createBankFunctions(
  services: BankServices,
): Record<string, Callable | HttpsFunction | ScheduleFunction> {
  const options = { secrets: services.banks.secretNames };
  const syncOptions = { ...options, memory: '1GiB' } as const;

  return {
    bankInstitutions: createCallable(
      bankInstitutionsCallable,
      services,
      () => listInstitutions(services),
      options,
    ),
    bankConnect: createCallable(
      bankConnectCallable,
      services,
      ({ input, user }) =>
        input.step === 'start'
          ? startConnection(services, user, input)
          : completeConnection(services, user.id, input.response),
      options,
    ),
    bankLinkAccounts: createCallable(
      bankLinkAccountsCallable,
      services,
      async ({ input, user }) => {
        await linkAccounts(services, user.id, input.connectionId, input.links);
        return null;
      },
    ),
    bankSync: createCallable(
      bankSyncCallable,
      services,
      ({ input, user }) => syncConnection(services, user.id, input.connectionId),
      syncOptions,
    ),
    bankDisconnect: createCallable(
      bankDisconnectCallable,
      services,
      ({ input, user }) => disconnectBank(services, user.id, input.connectionId),
      options,
    ),
    bankScheduledSync: onSchedule(
      { ...syncOptions, schedule: 'every 15 minutes', timeoutSeconds: 540 },
      () => syncDueConnections(services),
    ),
    // A static page without an ID token: `bankConnect` checks the `state` that it forwards.
    bankRedirect: onRequest((_request, response) => {
      response
        .set(REDIRECT_PAGE_HEADERS)
        .type('html')
        .send(renderRedirectPage(services.banks.returnUrl));
    }),
  };
}
