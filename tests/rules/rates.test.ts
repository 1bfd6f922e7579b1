import { collection, getDocs } from 'firebase/firestore';

import { assertFails, assertSucceeds, setUpRulesEnvironment } from './rulesEnvironment';

const rules = setUpRulesEnvironment();
const documents = { '/fxRates/BRL': { code: 'BRL', rateUsd: 0.2 } };

test('a signed-in user lists the rates', async () => {
  const { owner } = await rules.createUser({ documents });

  await assertSucceeds(getDocs(collection(owner.firestore, 'fxRates')));
});

test('a signed-out client cannot read a rate', async () => {
  const { signedOut } = await rules.createUser({ documents });

  await assertFails(signedOut.get('/fxRates/BRL'));
});

test.each([
  ['create', (client) => client.set('/fxRates/EUR', { code: 'EUR', rateUsd: 9 })],
  ['update', (client) => client.update('/fxRates/BRL', { rateUsd: 9 })],
  ['delete', (client) => client.remove('/fxRates/BRL')],
])('a signed-in user cannot %s a rate', async (_operation, write) => {
  const { owner } = await rules.createUser({ user: { plan: 'business' }, documents });

  await assertFails(write(owner));
});
