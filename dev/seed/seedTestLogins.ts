import { createSampleData } from './createSampleData';
import { adminAuth } from './emulatorAdmin';
import { buildUser, seedUser } from './seedUser';
import { TEST_LOGINS } from './testLogins';

/** Creates each test login that does not exist. An existing one keeps its data. */
export async function seedTestLogins(): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  for (const { plan, email } of TEST_LOGINS) {
    const { users } = await adminAuth.getUsers([{ email }]);
    if (users.length > 0) continue;
    const user = buildUser({ plan, email, timeZone });
    await seedUser(user, createSampleData(user, Date.now()));
  }
}
