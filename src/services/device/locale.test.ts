import { getCalendars } from 'expo-localization';

import { phoneLocale } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test.each([
  [1, 0],
  [2, 1],
  [null, null],
])("the system's one-based first weekday %s is %s", (firstWeekday, expected) => {
  jest.mocked(getCalendars).mockReturnValue([{ firstWeekday }]);

  expect(phoneLocale.getFirstWeekday()).toBe(expected);
});
