import type { User } from '../users/user';

/** The stored fields of a US user on the Free plan. */
export const TEST_USER_FIELDS: Omit<User, 'id'> = {
  email: 'user@example.com',
  authProvider: 'password',
  language: 'en',
  homeCountry: 'US',
  displayCurrency: 'USD',
  timeZone: 'UTC',
  plan: 'free',
  createdAtMs: 0,
};
