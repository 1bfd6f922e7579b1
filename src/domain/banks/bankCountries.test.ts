import { canConnectBank } from './bankCountries';

test.each([
  ['free', 'GB', false],
  ['free', 'US', false],
  ['pro', 'GB', false],
  ['pro', 'BR', true],
  ['business', 'US', true],
] as const)(
  'on the %s plan, an account in %s can connect a bank: %p',
  (plan, country, expected) => {
    expect(canConnectBank(plan, country)).toBe(expected);
  },
);
