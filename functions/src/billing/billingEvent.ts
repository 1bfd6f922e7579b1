import { z } from 'zod';

import { MS_PER_MINUTE } from '../../../src/domain/dates/day';
import { paidPlanIdSchema } from '../../../src/domain/plans/priceList';
import type { Subscription } from '../../../src/domain/plans/subscription';
import { epochMsSchema, idSchema } from '../../../src/domain/validation/fields';

/** An event dated further ahead is refused: once applied, it would outrank every later event. */
const MAX_CLOCK_SKEW_MS = 5 * MS_PER_MINUTE;

const eventTypeSchema = z.enum(['subscription.updated', 'subscription.canceled']);
const instantSchema = z.iso.datetime({ offset: true }).transform(Date.parse).pipe(epochMsSchema);

const payloadSchema = z.object({
  type: eventTypeSchema,
  timestamp: instantSchema,
  data: z.discriminatedUnion('plan', [
    z.object({ userId: idSchema, plan: z.literal('free') }),
    z.object({ userId: idSchema, plan: paidPlanIdSchema, renewsAt: instantSchema }),
  ]),
});
export type BillingEventPayload = z.input<typeof payloadSchema>;

/** Carries the whole subscription, so the latest event alone determines the plan. */
export interface BillingEvent {
  userId: string;
  occurredAtMs: number;
  subscription: Subscription;
}

export type ParsedBillingEvent =
  | { kind: 'event'; event: BillingEvent }
  | { kind: 'unknown-type' }
  | { kind: 'invalid'; field: string };

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function parseBillingEvent(body: string, nowMs: number): ParsedBillingEvent {
  const json = parseJson(body);
  const envelope = z.object({ type: z.string() }).safeParse(json);
  if (!envelope.success) return { kind: 'invalid', field: 'type' };
  if (!eventTypeSchema.safeParse(envelope.data.type).success) return { kind: 'unknown-type' };

  const payload = payloadSchema.safeParse(json);
  if (!payload.success) {
    return { kind: 'invalid', field: payload.error.issues[0]?.path.join('.') ?? '' };
  }
  const { type, timestamp, data } = payload.data;
  if (timestamp > nowMs + MAX_CLOCK_SKEW_MS) return { kind: 'invalid', field: 'timestamp' };

  const subscription: Subscription = {
    plan: data.plan,
    ...(data.plan !== 'free' && {
      planRenewsAtMs: data.renewsAt,
      ...(type === 'subscription.canceled' && { isPlanCanceled: true }),
    }),
  };
  return { kind: 'event', event: { userId: data.userId, occurredAtMs: timestamp, subscription } };
}
