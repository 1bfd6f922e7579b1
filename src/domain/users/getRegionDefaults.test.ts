import { getRegionDefaults } from './getRegionDefaults';

test.each([
  ['BR', 'BR', 'BRL'],
  ['BT', 'BT', 'USD'],
  ['419', 'US', 'USD'],
  [null, 'US', 'USD'],
])('the region %s preselects %s and %s', (region, homeCountry, displayCurrency) => {
  expect(getRegionDefaults(region)).toEqual({ homeCountry, displayCurrency });
});
