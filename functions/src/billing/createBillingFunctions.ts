import { onRequest, type HttpsFunction } from 'firebase-functions/v2/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';

import { AppError } from '../../../src/domain/errors/AppError';
import {
  billingLinkCallable,
  billingOfferCallable,
  type PlanSelection,
} from '../../../src/domain/plans/billingCallables';
import { getPriceMinor } from '../../../src/domain/plans/priceList';
import type { User } from '../../../src/domain/users/user';
import { createCallable, type Callable } from '../core/createCallable';
import type { BillingProvider, BillingServices } from './billingProvider';
import { expireLapsedPlans } from './expireLapsedPlans';
import { handleBillingWebhook } from './handleBillingWebhook';

function requireProvider({ billing }: BillingServices): BillingProvider {
  const provider = billing.loadProvider();
  if (!provider) throw new AppError('common/not-configured');
  return provider;
}

function createBillingUrl(services: BillingServices, user: User, selection: PlanSelection): string {
  const provider = requireProvider(services);
  const { plan, interval } = selection;
  if (getPriceMinor(provider.getOffer(user).priceList, plan, interval) === undefined) {
    throw new AppError('common/invalid-input', { field: 'interval' });
  }

  const request = { plan, interval, user, nowMs: services.getNowMs() };
  // A subscriber never gets the checkout, which would start a second subscription.
  if (user.plan !== 'free') return provider.createManageUrl(request);
  if (plan === 'free') throw new AppError('common/invalid-input', { field: 'plan' });
  return provider.createCheckoutUrl(request);
}

export function createBillingFunctions(
  services: BillingServices,
): Record<string, Callable | HttpsFunction | ScheduleFunction> {
  const options = { secrets: services.billing.secretNames };

  return {
    billingOffer: createCallable(
      billingOfferCallable,
      services,
      async ({ user }) => requireProvider(services).getOffer(user),
      options,
    ),
    billingLink: createCallable(
      billingLinkCallable,
      services,
      async ({ input, user }) => ({ url: createBillingUrl(services, user, input) }),
      options,
    ),
    // Has no ID token: the signature authenticates it.
    billingWebhook: onRequest(options, async (request, response) => {
      const { status, body } = await handleBillingWebhook(services, request);
      response.status(status).json(body);
    }),
    billingLapse: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 540 }, () =>
      expireLapsedPlans(services),
    ),
  };
}
