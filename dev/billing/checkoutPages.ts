import { formatMoney } from '../../src/domain/money/formatMoney';
import type { PlanId } from '../../src/domain/plans/planLimits';
import { getPriceMinor, paidPlanIdSchema } from '../../src/domain/plans/priceList';
import type { Subscription } from '../../src/domain/plans/subscription';
import englishText from '../../src/i18n/locales/en/common.json';
import { LOCAL_BILLING_CONFIGURATION } from './localBillingConfiguration';
import type { BillingLink } from './verifyLink';

const PLAN_NAMES = englishText.plans;

/** Every value is a constant, an enum member or a formatted number, so nothing needs escaping. */
function renderPage(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  * { box-sizing: border-box; }
  body { max-width: 440px; margin: 0 auto; padding: 24px; font: 16px/1.5 system-ui, sans-serif; color: #1b1b2b; background: #f6f6fa; }
  header { display: flex; align-items: center; justify-content: space-between; font-weight: 700; }
  mark { padding: 2px 10px; border-radius: 6px; color: #7a4a00; background: #ffe9bf; font-size: 13px; }
  h1 { margin: 32px 0 4px; font-size: 26px; line-height: 1.25; }
  p { margin: 0 0 20px; color: #565669; }
  .row { display: flex; align-items: center; gap: 12px; margin-bottom: 8px; padding: 14px 16px; border: 1px solid #d9d9e4; border-radius: 12px; background: #fff; }
  .row b { margin-left: auto; }
  .row:has(:checked) { border-color: #4338ca; box-shadow: 0 0 0 1px #4338ca; }
  input { width: 18px; height: 18px; margin: 0; accent-color: #4338ca; }
  button { width: 100%; height: 50px; margin-top: 4px; border: 0; border-radius: 12px; color: #4338ca; background: none; font: inherit; font-weight: 600; cursor: pointer; }
  button:first-of-type { margin-top: 16px; color: #fff; background: #4338ca; }
</style>
<header>Local checkout <mark>No money moves</mark></header>
<main><h1>${title}</h1>${content}</main>
</html>`;
}

function formatPrice({ currency, interval }: BillingLink, plan: PlanId): string {
  const { priceLists } = LOCAL_BILLING_CONFIGURATION;
  const priceList = priceLists.find((list) => list.currency === currency) ?? priceLists[0];
  const amountMinor = getPriceMinor(priceList, plan, interval) ?? 0;
  return `${formatMoney({ amountMinor, currency, locale: 'en-US' })} a ${interval}`;
}

function renderButton(action: string, label: string): string {
  return `<button name="action" value="${action}">${label}</button>`;
}

export function renderMessagePage(title: string, message: string): string {
  return renderPage(title, `<p>${message}</p>`);
}

export function renderCheckoutPage(link: BillingLink): string {
  return renderPage(
    `Subscribe to Kalends ${PLAN_NAMES[link.plan]}`,
    `<p>Renews every ${link.interval} until you cancel.</p>
    <form method="post">
      <input type="hidden" name="plan" value="${link.plan}">
      <div class="row">Kalends ${PLAN_NAMES[link.plan]} <b>${formatPrice(link, link.plan)}</b></div>
      <div class="row">Test card <b>•••• 4242</b></div>
      ${renderButton('subscribe', 'Subscribe')}
      ${renderButton('back', 'Back to Kalends')}
    </form>`,
  );
}

export function renderManagePage(link: BillingLink, subscription: Subscription): string {
  const selectedPlan = link.plan === 'free' ? subscription.plan : link.plan;
  const planRows = paidPlanIdSchema.options.map(
    (plan) => `<label class="row">
      <input type="radio" name="plan" value="${plan}" required ${plan === selectedPlan ? 'checked' : ''}>
      ${PLAN_NAMES[plan]} <b>${formatPrice(link, plan)}</b>
    </label>`,
  );
  const subscribeButton = renderButton('subscribe', 'Confirm plan');
  const cancelButton = subscription.isPlanCanceled
    ? ''
    : renderButton('cancel', 'Cancel at the end of the period');

  return renderPage(
    'Manage your subscription',
    `<p>You have Kalends ${PLAN_NAMES[subscription.plan]}${subscription.isPlanCanceled ? ', which will not renew' : ''}.</p>
    <form method="post">
      ${planRows.join('')}
      ${link.plan === 'free' ? cancelButton + subscribeButton : subscribeButton + cancelButton}
      ${renderButton('end', 'End now')}
      ${renderButton('back', 'Back to Kalends')}
    </form>`,
  );
}
