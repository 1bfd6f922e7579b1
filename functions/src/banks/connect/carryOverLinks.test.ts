import { createBankAccount } from '../../../../src/domain/banks/testing/bankFixtures';
import { carryOverLinks } from './carryOverLinks';

const PREVIOUS = [createBankAccount({ id: 'old', last4: '4821', accountId: 'checking' })];

test('an account with the same id keeps its link, even with a new card number', () => {
  const [account] = carryOverLinks([createBankAccount({ id: 'old', last4: '0007' })], PREVIOUS);

  expect(account?.accountId).toBe('checking');
});

test('an account with a new id and the same number keeps its link', () => {
  const [account] = carryOverLinks([createBankAccount({ id: 'new', last4: '4821' })], PREVIOUS);

  expect(account?.accountId).toBe('checking');
});

test('an account with a new id and another number is not linked', () => {
  const [account] = carryOverLinks([createBankAccount({ id: 'new', last4: '0007' })], PREVIOUS);

  expect(account?.accountId).toBeUndefined();
});

test('two accounts with one number do not share a link', () => {
  const accounts = carryOverLinks(
    [createBankAccount({ id: 'new' }), createBankAccount({ id: 'old' })],
    PREVIOUS,
  );

  expect(accounts.map(({ accountId }) => accountId)).toEqual([undefined, 'checking']);
});
