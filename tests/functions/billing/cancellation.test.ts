import { requestCancellation } from '../../../functions/src/billing/requestCancellation';
import { signLink } from '../../../functions/src/billing/signLink';
import { startTestServer } from '../../../functions/src/core/testing/startTestServer';
import { createTestUser } from '../support/testUsers';
import { buildEvent, CONFIGURATION, createBillingServices, postEvent } from './billingFixtures';

async function createSubscriber() {
  const user = await createTestUser();
  await postEvent(buildEvent(user.id));
  return user;
}

/** Returns the URLs that a provider answering with `status` received. */
async function listCancellationUrls(userId: string, status = 204) {
  const urls: URL[] = [];
  const server = await startTestServer((request, response) => {
    urls.push(new URL(request.url!, server.url));
    response.writeHead(status).end();
  });
  const services = createBillingServices({ ...CONFIGURATION, cancelUrl: server.url });
  await requestCancellation(services, userId).finally(server.stop);
  return urls;
}

test("the provider receives a subscriber's id under a valid signature", async () => {
  const { id } = await createSubscriber();

  const [url] = await listCancellationUrls(id);

  const unsignedUrl = new URL(url.href.replace(/&signature=.*/, ''));
  expect(url.searchParams.get('userId')).toBe(id);
  expect(url.href).toBe(signLink(unsignedUrl, CONFIGURATION.linkSecret));
});

test('the provider is not told about a user who never subscribed', async () => {
  const { id } = await createTestUser();

  expect(await listCancellationUrls(id)).toEqual([]);
});

test("a provider's outage does not reject", async () => {
  const { id } = await createSubscriber();

  await expect(listCancellationUrls(id, 503)).resolves.toHaveLength(1);
});
