import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import type { BillingEventPayload } from '../../functions/src/billing/billingEvent';
import { getUserReference, readActiveUser } from '../../functions/src/core/userDocuments';
import { planIdSchema, type PlanId } from '../../src/domain/plans/planLimits';
import type { User } from '../../src/domain/users/user';
import { adminFirestore } from '../seed/emulatorAdmin';
import { renderCheckoutPage, renderManagePage, renderMessagePage } from './checkoutPages';
import { LOCAL_BILLING_CONFIGURATION, PERIOD_MS } from './localBillingConfiguration';
import { sendBillingEvent } from './sendBillingEvent';
import { verifyLink, type BillingLink } from './verifyLink';

const LEGAL_PAGE_TITLES = new Map([
  ['/terms', 'Terms of service'],
  ['/privacy', 'Privacy policy'],
]);

interface PageResponse {
  status: number;
  html?: string;
  location?: string;
}

/** Sends the event for the form's action. Returns false for an action that changes nothing. */
async function submitForm(form: URLSearchParams, link: BillingLink, user: User): Promise<boolean> {
  async function sendPlan(
    type: BillingEventPayload['type'],
    plan: PlanId,
    renewsAtMs: number,
  ): Promise<true> {
    const renewsAt = new Date(renewsAtMs).toISOString();
    await sendBillingEvent({ type, data: { userId: user.id, plan, renewsAt } });
    return true;
  }

  switch (form.get('action')) {
    case 'subscribe':
      return sendPlan(
        'subscription.updated',
        planIdSchema.parse(form.get('plan')),
        Date.now() + PERIOD_MS[link.interval],
      );
    case 'cancel':
      return sendPlan('subscription.canceled', user.plan, user.planRenewsAtMs ?? Date.now());
    case 'end':
      return sendPlan('subscription.canceled', user.plan, Date.now());
    default:
      return false;
  }
}

async function answerRequest(request: IncomingMessage): Promise<PageResponse> {
  const { checkoutUrl, linkSecret } = LOCAL_BILLING_CONFIGURATION;
  const url = new URL(request.url ?? '/', checkoutUrl);
  // The local checkout stores no subscriptions, so a deleted user's has nothing left to end.
  if (url.pathname === '/cancel') return { status: 204 };

  const legalTitle = LEGAL_PAGE_TITLES.get(url.pathname);
  if (legalTitle) {
    return {
      status: 200,
      html: renderMessagePage(legalTitle, 'The operator publishes this page.'),
    };
  }

  const link = verifyLink(url, linkSecret, Date.now());
  if (!link) {
    const html = renderMessagePage('This link has expired', 'Open Plans in Kalends and try again.');
    return { status: 403, html };
  }

  const user = readActiveUser(await getUserReference(adminFirestore, link.userId).get());
  if (request.method !== 'POST') {
    const html =
      url.pathname === '/manage' ? renderManagePage(link, user) : renderCheckoutPage(link);
    return { status: 200, html };
  }
  const isChanged = await submitForm(new URLSearchParams(await readText(request)), link, user);
  return {
    status: 303,
    location: `${link.returnUrl}?status=${isChanged ? 'completed' : 'canceled'}`,
  };
}

/** Stands in for the billing provider's pages, and reports each change by the signed webhook. */
export async function startLocalCheckout(port: number, host: string): Promise<void> {
  const server = createServer(async (request, response) => {
    const { status, html, location } = await answerRequest(request).catch(
      (error: unknown): PageResponse => {
        console.error('The local checkout failed:', error);
        return {
          status: 500,
          html: renderMessagePage('Checkout failed', 'See the terminal for the cause.'),
        };
      },
    );
    response
      .writeHead(status, { 'content-type': 'text/html', ...(location && { location }) })
      .end(html);
  });
  await once(server.listen(port, host), 'listening');
}
