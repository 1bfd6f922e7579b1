import { logError } from '../core/logError';
import { applyBillingEvent } from './applyBillingEvent';
import { parseBillingEvent } from './billingEvent';
import type { BillingServices, WebhookRequest } from './billingProvider';

const MAX_BODY_BYTES = 64 * 1024;

/** The provider retries every status but 2xx, so an event that can never apply gets 200. */
const STATUS_BY_OUTCOME = {
  applied: 200,
  duplicate: 200,
  outdated: 200,
  'unknown-user': 200,
  'unknown-type': 200,
  'invalid-event': 400,
  'invalid-signature': 401,
  'method-not-allowed': 405,
  'body-too-large': 413,
  'server-error': 500,
  'not-configured': 503,
};

interface WebhookResult {
  outcome: keyof typeof STATUS_BY_OUTCOME;
  /** The path of the first invalid field of an `invalid-event`. */
  field?: string;
}

interface HttpWebhookRequest extends Partial<WebhookRequest> {
  method: string;
}

async function processRequest(
  services: BillingServices,
  { method, rawBody = Buffer.alloc(0), headers = {} }: HttpWebhookRequest,
): Promise<WebhookResult> {
  if (method !== 'POST') return { outcome: 'method-not-allowed' };
  if (rawBody.byteLength > MAX_BODY_BYTES) return { outcome: 'body-too-large' };
  const provider = services.billing.loadProvider();
  if (!provider) return { outcome: 'not-configured' };
  const eventId = provider.verifyWebhook({ rawBody, headers });
  if (!eventId) return { outcome: 'invalid-signature' };

  const parsed = parseBillingEvent(rawBody.toString(), services.getNowMs());
  if (parsed.kind === 'invalid') return { outcome: 'invalid-event', field: parsed.field };
  if (parsed.kind === 'unknown-type') return { outcome: 'unknown-type' };
  return { outcome: await applyBillingEvent(services, eventId, parsed.event) };
}

export async function handleBillingWebhook(
  services: BillingServices,
  request: HttpWebhookRequest,
): Promise<{ status: number; body: WebhookResult }> {
  const body = await processRequest(services, request).catch((error: unknown): WebhookResult => {
    logError('billingWebhook', error);
    return { outcome: 'server-error' };
  });
  return { status: STATUS_BY_OUTCOME[body.outcome], body };
}
