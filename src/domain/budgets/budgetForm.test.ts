import { createBudgetFormSchema } from './budgetForm';

const values = { category: 'food', limitText: '200', currency: 'EUR', alertAtPercent: 80 };

function listInvalidFields(changes) {
  const { error } = createBudgetFormSchema('en-US').safeParse({ ...values, ...changes });
  return error.issues.map(({ path }) => path[0]);
}

test('the limit is read in the format of the locale', () => {
  expect(createBudgetFormSchema('de-DE').parse({ ...values, limitText: '1.200,50' })).toEqual({
    category: 'food',
    monthlyLimitMinor: 1_200_50,
    currency: 'EUR',
    alertAtPercent: 80,
  });
});

test.each(['', '0', '-5', 'lots'])('the limit "%s" is refused', (limitText) => {
  expect(listInvalidFields({ limitText })).toEqual(['limitText']);
});

test('an empty form reports both fields', () => {
  expect(listInvalidFields({ category: undefined, limitText: '' })).toEqual([
    'category',
    'limitText',
  ]);
});
