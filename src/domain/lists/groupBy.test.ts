import { groupBy } from './groupBy';

test('groups and their items keep the input order', () => {
  const groups = groupBy(['rent', 'gas', 'food', 'tax'], (word) => word.length);

  expect([...groups]).toEqual([
    [4, ['rent', 'food']],
    [3, ['gas', 'tax']],
  ]);
});
