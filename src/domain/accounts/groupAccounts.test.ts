import { groupAccountsByCountry } from './groupAccounts';
import { buildAccount } from '../testing/ledgerBuilders';

const accounts = ['US', 'PT', 'BR', 'US'].map((country) => buildAccount({ country }));

test('the home country is the first group', () => {
  const groups = groupAccountsByCountry(accounts, 'PT');

  expect(groups.map((group) => group.country)).toEqual(['PT', 'BR', 'US']);
});

test('a home country without accounts has no group', () => {
  expect(groupAccountsByCountry(accounts, 'JP')).toHaveLength(3);
});
