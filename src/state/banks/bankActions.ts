import { create } from 'zustand';

import {
  BANK_RETURN_LINK,
  bankDisconnectCallable,
  bankInstitutionsCallable,
  bankLinkAccountsCallable,
  bankSyncCallable,
  completeBankConnectCallable,
  startBankConnectCallable,
  type AccountLink,
  type Institution,
  type StartConnectionInput,
} from '../../domain/banks/bankCallables';
import { getAuthorizationResponse } from '../../domain/banks/getAuthorizationResponse';
import { callServer } from '../dataActions';
import { getServices } from '../serviceRegistry';

/** The connections that this device is syncing. A sync outlives the screen that started it. */
export const useBankSyncStore = create<{ syncingIds: string[] }>(() => ({ syncingIds: [] }));

export async function fetchInstitutions(): Promise<Institution[]> {
  return (await callServer(bankInstitutionsCallable, {})).institutions;
}

/** Runs the consent in the system browser. Returns the connection's id, or null if the user left. */
export async function authorizeBank(
  request: Omit<StartConnectionInput, 'step'>,
): Promise<string | null> {
  const { url } = await callServer(startBankConnectCallable, { ...request, step: 'start' });
  const returnUrl = await getServices().browser.openAuthSession(url, BANK_RETURN_LINK);
  return returnUrl === null ? null : completeBankAuthorization(returnUrl);
}

/** Sends the bank's response in `returnUrl` to the server, and returns the connection's id. */
export async function completeBankAuthorization(returnUrl: string): Promise<string> {
  const response = getAuthorizationResponse(returnUrl);
  return (await callServer(completeBankConnectCallable, { step: 'complete', response }))
    .connectionId;
}

export async function linkBankAccounts(connectionId: string, links: AccountLink[]): Promise<void> {
  await callServer(bankLinkAccountsCallable, { connectionId, links });
}

/** Returns the number of new transactions. */
export async function syncBank(connectionId: string): Promise<number> {
  useBankSyncStore.setState(({ syncingIds }) => ({ syncingIds: [...syncingIds, connectionId] }));
  try {
    return (await callServer(bankSyncCallable, { connectionId })).addedCount;
  } finally {
    useBankSyncStore.setState(({ syncingIds }) => ({
      syncingIds: syncingIds.filter((id) => id !== connectionId),
    }));
  }
}

export function disconnectBank(connectionId: string): Promise<{ isRevokedAtBank: boolean }> {
  return callServer(bankDisconnectCallable, { connectionId });
}
