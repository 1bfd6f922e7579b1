import { createAlertPushSender } from '../../functions/src/alerts/createAlertPushSender';
import { createTestServices, createTestUser, listUserDocuments } from './support/testUsers';

const pushSender = createAlertPushSender(createTestServices());

test('a push becomes an alert document', async () => {
  const user = await createTestUser();

  await pushSender.send(user.id, 'Title', 'Body', 1_000);

  expect(await listUserDocuments(user.id, 'alerts')).toMatchObject([
    { kind: 'server', title: 'Title', body: 'Body', createdAtMs: 1_000 },
  ]);
});

test('a second push with the same id changes nothing', async () => {
  const user = await createTestUser();
  await pushSender.send(user.id, 'First', 'Body', 1_000, { id: 'alert' });

  await pushSender.send(user.id, 'Second', 'Body', 2_000, { id: 'alert' });

  expect(await listUserDocuments(user.id, 'alerts')).toMatchObject([{ title: 'First' }]);
});

test('a user who is being deleted gets no alert', async () => {
  const user = await createTestUser({ isDeleting: true });

  await expect(pushSender.send(user.id, 'Title', 'Body', 1_000)).rejects.toMatchObject({
    code: 'common/user-deleted',
  });
});
