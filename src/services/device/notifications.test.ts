import * as ExpoNotifications from 'expo-notifications';

import { createPhoneNotifications } from './notifications';

const mockPendingRequests = new Map();
const mockSystem = { lastResponse: null };

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async (request) =>
    mockPendingRequests.set(request.identifier, request),
  ),
  getAllScheduledNotificationsAsync: async () => [...mockPendingRequests.values()],
  cancelScheduledNotificationAsync: async (id) => mockPendingRequests.delete(id),
  cancelAllScheduledNotificationsAsync: async () => mockPendingRequests.clear(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
}));

const NOW_MS = Date.UTC(2027, 2, 1);
const TOMORROW_MS = Date.UTC(2027, 2, 2);

function createReminder(id, fireAtMs = TOMORROW_MS) {
  return { id, channel: 'reminders', title: 'Rent', body: 'Due', data: { itemId: id }, fireAtMs };
}

function listPendingIds() {
  return [...mockPendingRequests.keys()];
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  mockPendingRequests.clear();
});

test('a notification is scheduled with a date trigger on its channel', async () => {
  await createPhoneNotifications().replaceScheduled([createReminder('rent')]);

  expect(mockPendingRequests.get('rent')).toEqual({
    identifier: 'rent',
    content: { title: 'Rent', body: 'Due', data: { itemId: 'rent' }, sound: true },
    trigger: { type: 'date', date: TOMORROW_MS, channelId: 'reminders' },
  });
});

test('replacing the schedule cancels the notifications that it omits', async () => {
  const notifications = createPhoneNotifications();
  await notifications.replaceScheduled([createReminder('rent'), createReminder('gym')]);

  await notifications.replaceScheduled([createReminder('gym')]);

  expect(listPendingIds()).toEqual(['gym']);
});

test('the later of two concurrent replacements is the final schedule', async () => {
  const notifications = createPhoneNotifications();

  await Promise.all([
    notifications.replaceScheduled([createReminder('rent')]),
    notifications.replaceScheduled([createReminder('gym')]),
  ]);

  expect(listPendingIds()).toEqual(['gym']);
});

test('a failed replacement does not block the next one', async () => {
  const notifications = createPhoneNotifications();
  jest.mocked(ExpoNotifications.scheduleNotificationAsync).mockRejectedValueOnce(new Error('full'));
  await expect(notifications.replaceScheduled([createReminder('rent')])).rejects.toThrow('full');

  await notifications.replaceScheduled([createReminder('gym')]);

  expect(listPendingIds()).toEqual(['gym']);
});

test('a notification whose time has passed is not scheduled', async () => {
  await createPhoneNotifications().replaceScheduled([createReminder('rent', NOW_MS - 1)]);

  expect(listPendingIds()).toEqual([]);
});

test('cancelling during a replacement leaves nothing pending', async () => {
  const notifications = createPhoneNotifications();

  await Promise.all([
    notifications.replaceScheduled([createReminder('rent')]),
    notifications.cancelAll(),
  ]);

  expect(listPendingIds()).toEqual([]);
});

test('the tap that launched the app is reported once', () => {
  mockSystem.lastResponse = {
    notification: { request: { content: { data: { itemId: 'rent' } } } },
  };
  const notifications = createPhoneNotifications();
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ itemId: 'rent' }]]);
});

test('each Android channel gets its translated name', async () => {
  await createPhoneNotifications().setChannelNames({ reminders: 'Lembretes', alerts: 'Alertas' });

  expect(jest.mocked(ExpoNotifications.setNotificationChannelAsync).mock.calls).toEqual([
    ['reminders', { name: 'Lembretes', importance: 6 }],
    ['alerts', { name: 'Alertas', importance: 6 }],
  ]);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: true, canAskAgain: true, status: 'denied' }, 'denied'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the system status %j is the permission %s', async (status, expected) => {
  jest.mocked(ExpoNotifications.getPermissionsAsync).mockResolvedValue(status);

  expect(await createPhoneNotifications().getPermission()).toBe(expected);
});
