import { createGoalFormSchema } from './goalForm';

const values = { name: ' Trip ', targetText: '1,200', savedText: '', currency: 'USD' };

function parseForm(changes = {}, savedDeadline?) {
  const schema = createGoalFormSchema({ locale: 'en-US', today: '2027-01-11', savedDeadline });
  return schema.safeParse({ ...values, ...changes });
}

test('a name and a target are enough', () => {
  expect(parseForm().data).toEqual({
    name: 'Trip',
    targetMinor: 1_200_00,
    currency: 'USD',
    manualProgressMinor: 0,
  });
});

test.each([
  ['name', '  '],
  ['targetText', '0'],
  ['targetText', 'lots'],
  ['savedText', '-1'],
  ['deadline', '2027-01-10'],
])('%s "%s" is refused', (field, value) => {
  expect(parseForm({ [field]: value }).error.issues).toMatchObject([{ path: [field] }]);
});

test('an overdue goal can be saved with its deadline unchanged', () => {
  expect(parseForm({ deadline: '2026-12-31' }, '2026-12-31').success).toBe(true);
});

test('a linked goal ignores the hidden saved amount', () => {
  expect(parseForm({ accountId: 'savings', savedText: 'lots' }).data.manualProgressMinor).toBe(0);
});
