import { getCountryCurrency, isCountryCode } from '../money/countries';
import { DISPLAY_CURRENCY_CODES } from '../money/currencies';
import type { UserPreferences } from './user';

/** Returns the preferences to preselect for `region`; the US and its dollar replace unsupported ones. */
export function getRegionDefaults(
  region: string | null,
): Pick<UserPreferences, 'homeCountry' | 'displayCurrency'> {
  const homeCountry = region !== null && isCountryCode(region) ? region : 'US';
  const currency = getCountryCurrency(homeCountry);
  return {
    homeCountry,
    displayCurrency: DISPLAY_CURRENCY_CODES.includes(currency) ? currency : 'USD',
  };
}
