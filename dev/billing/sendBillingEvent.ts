import { randomUUID } from 'node:crypto';

import { Webhook } from 'standardwebhooks';

import type { BillingEventPayload } from '../../functions/src/billing/billingEvent';
import { fetchJson } from '../../functions/src/core/fetchJson';
import { getFunctionUrl } from '../stack/addresses';
import { LOCAL_BILLING_CONFIGURATION } from './localBillingConfiguration';

/** Covers the emulator's cold start of the function. */
const WEBHOOK_TIMEOUT_MS = 60_000;

export function createWebhookHeaders(
  body: string,
  {
    eventId = `msg_${randomUUID()}`,
    sentAt = new Date(),
    secret = LOCAL_BILLING_CONFIGURATION.webhookSecret,
  } = {},
): Record<string, string> {
  return {
    'content-type': 'application/json',
    'webhook-id': eventId,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(eventId, sentAt, body),
  };
}

/** Sends a signed event, dated now, to the emulator's `billingWebhook`. */
export async function sendBillingEvent(
  event: Omit<BillingEventPayload, 'timestamp'>,
): Promise<void> {
  const body = JSON.stringify({ ...event, timestamp: new Date().toISOString() });
  await fetchJson({
    url: getFunctionUrl('billingWebhook'),
    method: 'POST',
    headers: createWebhookHeaders(body),
    body,
    timeoutMs: WEBHOOK_TIMEOUT_MS,
  });
}
