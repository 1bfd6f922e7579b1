import { defineCallable } from '../callables/defineCallable';
import { userPreferencesSchema } from './user';

export const createUserCallable = defineCallable<null>()({
  name: 'createUser',
  inputSchema: userPreferencesSchema.pick({
    language: true,
    homeCountry: true,
    displayCurrency: true,
    timeZone: true,
  }),
});
