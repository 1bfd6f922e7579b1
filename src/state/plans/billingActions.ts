import {
  BILLING_RETURN_LINK,
  billingLinkCallable,
  billingOfferCallable,
  type BillingOffer,
  type PlanSelection,
} from '../../domain/plans/billingCallables';
import { isSameSubscription } from '../../domain/plans/subscription';
import type { User } from '../../domain/users/user';
import { callServer, pullChanges } from '../dataActions';
import { useDataStore } from '../dataStore';
import { getServices } from '../serviceRegistry';

/** The webhook can arrive after the browser closes. Later than this, the regular pulls find it. */
const PULL_DELAYS_MS = [0, 1_000, 1_000, 2_000, 3_000, 3_000, 5_000, 5_000, 10_000];

export function fetchBillingOffer(): Promise<BillingOffer> {
  return callServer(billingOfferCallable, {});
}

/** Opens the provider's page. Resolves on its closing, with whether it reported a change. */
export async function openBillingPage(selection: PlanSelection): Promise<boolean> {
  const { url } = await callServer(billingLinkCallable, selection);
  const returnUrl = await getServices().browser.openAuthSession(url, BILLING_RETURN_LINK);
  return returnUrl !== null && /[?&]status=completed\b/.test(returnUrl);
}

/** Pulls until the subscription differs from `previousUser`'s, another user is active, or time is up. */
export async function pollSubscription(previousUser: User): Promise<void> {
  for (const delayMs of PULL_DELAYS_MS) {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    const { user } = useDataStore.getState();
    if (user?.id !== previousUser.id || !isSameSubscription(user, previousUser)) return;
    await pullChanges();
  }
}
