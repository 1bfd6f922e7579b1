import type Provider from 'oidc-provider';

import { getBearerToken, type BankContext } from './localBank';
import type { GetCustomer, LocalCustomer } from './localCustomer';

/** Returns the customer of a request's access token while the token and its grant are valid. */
export async function authenticateCustomer(
  context: BankContext,
  provider: Provider,
  getCustomer: GetCustomer,
  certificateThumbprint?: string,
): Promise<LocalCustomer | undefined> {
  const tokenValue = getBearerToken(context);
  const token = await provider.AccessToken.find(tokenValue);
  const grant = token && (await provider.Grant.find(token.grantId));
  if (!token || !grant || token['x5t#S256'] !== certificateThumbprint) {
    context.set('www-authenticate', 'Bearer error="invalid_token"');
    return undefined;
  }
  const customer = getCustomer(token.accountId);
  customer.accessTokens.add(tokenValue);
  return customer;
}
