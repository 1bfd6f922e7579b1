import { canAddAccount } from './accountLimit';
import { buildAccount } from '../testing/ledgerBuilders';

const fourAccounts = Array.from({ length: 4 }, () => buildAccount());

test.each([
  ['a manual account', {}, false],
  ['a statement account', { source: 'statement' }, false],
  ['an archived account', { isArchived: true }, true],
  ['a live account', { source: 'live' }, true],
] as const)('on Free with four accounts and %s', (_, overrides, expected) => {
  expect(canAddAccount([...fourAccounts, buildAccount(overrides)], 'free')).toBe(expected);
});

test('a paid plan has no limit', () => {
  expect(canAddAccount([...fourAccounts, ...fourAccounts], 'pro')).toBe(true);
});
