import type { InstitutionConfiguration } from '../bankConfiguration';
import type { BankProvider } from './bankProvider';

/** Imports the adapter on demand: openid-client and undici would slow every function's cold start. */
export async function loadBankProvider(
  institution: InstitutionConfiguration,
  redirectUri: string,
): Promise<BankProvider> {
  if (institution.country === 'US') {
    const { createFdxProvider } = await import('./fdx/createFdxProvider');
    return createFdxProvider(institution, redirectUri);
  }
  const { createBrazilProvider } = await import('./brazil/createBrazilProvider');
  return createBrazilProvider(institution, redirectUri);
}
