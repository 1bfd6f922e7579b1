import { text as readText } from 'node:stream/consumers';

import type Provider from 'oidc-provider';

import { DEFAULT_BANK_USERNAME } from './bankControls';
import { renderConsentPage, type ConsentPageContent } from './consentPage';
import { CLIENT_ID } from './localBank';
import type { GetCustomer } from './localCustomer';

interface ConsentRouteOptions {
  content: ConsentPageContent;
  getCustomer: GetCustomer;
  /** The resource indicator of the bank's data API. */
  resource: string;
  onGrant?: (grant: { grantId: string; username: string; scope: string }) => void;
}

/** Serves the page on which a customer signs in and consents in one step. */
export function addConsentRoute(provider: Provider, options: ConsentRouteOptions): void {
  async function saveGrant(username: string, scope: string): Promise<string> {
    const grant = new provider.Grant({ accountId: username, clientId: CLIENT_ID });
    grant.addOIDCScope(scope);
    grant.addOIDCClaims(['acr']);
    grant.addResourceScope(options.resource, scope);
    const grantId = await grant.save();
    options.getCustomer(username).grantIds.push(grantId);
    options.onGrant?.({ grantId, username, scope });
    return grantId;
  }

  provider.use(async (context, next) => {
    if (!context.path.startsWith('/consent/')) return next();
    const { params } = await provider.interactionDetails(context.req, context.res);
    if (context.method === 'GET') {
      context.type = 'html';
      context.body = renderConsentPage(options.content);
      return;
    }

    const form = new URLSearchParams(await readText(context.req));
    const username = form.get('username')?.trim() || DEFAULT_BANK_USERNAME;
    const result =
      form.get('decision') === 'allow'
        ? {
            login: { accountId: username, acr: 'urn:brasil:openbanking:loa2' },
            consent: { grantId: await saveGrant(username, String(params.scope)) },
          }
        : { error: 'access_denied' };
    context.status = 303;
    context.redirect(await provider.interactionResult(context.req, context.res, result));
  });
}
