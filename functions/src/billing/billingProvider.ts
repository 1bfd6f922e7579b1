import type { BillingOffer, PlanSelection } from '../../../src/domain/plans/billingCallables';
import type { User } from '../../../src/domain/users/user';
import type { CoreServices } from '../core/serverServices';

export interface BillingLinkRequest extends PlanSelection {
  user: User;
  nowMs: number;
}

export interface WebhookRequest {
  rawBody: Buffer;
  headers: Record<string, string | string[] | undefined>;
}

export interface BillingProvider {
  getOffer(user: User): BillingOffer;
  createCheckoutUrl(request: BillingLinkRequest): string;
  createManageUrl(request: BillingLinkRequest): string;
  /** Asks the provider to end the subscription of `userId` at once. */
  cancelSubscription(userId: string, nowMs: number): Promise<void>;
  /** Returns the event's id, or `undefined` when the signature is invalid or expired. */
  verifyWebhook(request: WebhookRequest): string | undefined;
}

export interface BillingGateway {
  /** Returns `undefined` when the operator has configured no provider. */
  loadProvider(): BillingProvider | undefined;
  /** The `secrets` option of every function that calls `loadProvider`. */
  secretNames: string[];
}

export interface BillingServices extends CoreServices {
  billing: BillingGateway;
}
