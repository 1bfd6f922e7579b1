import { createEmptySnapshot } from '../../database/dataSnapshot';
import { createBill } from '../../domain/calendar/testing/calendarFixtures';
import { i18n } from '../../i18n/i18n';
import { useDataStore } from '../dataStore';
import { useDeviceStore } from '../deviceStore';
import { registerServices } from '../serviceRegistry';
import { useNotificationPermissionStore } from './notificationPermission';
import { startNotificationScheduler } from './notificationScheduler';

const user = { id: 'user', language: 'en', homeCountry: 'US' };
const rent = createBill({ rrule: undefined, reminderOffsets: [1440] });

let notifications;
let stopScheduler;

async function startScheduler(item = rent, permission = 'granted') {
  notifications = {
    getPermission: jest.fn(async () => permission),
    replaceScheduled: jest.fn(async () => undefined),
    setChannelNames: async () => undefined,
  };
  registerServices({
    notifications,
    clock: { getNowMs: () => Date.parse('2027-01-11T12:00Z') },
    logger: { logError: jest.fn() },
  });
  useDataStore.setState({ ...createEmptySnapshot(), user, calendarItems: { rent: item } });
  useDeviceStore.setState({ today: '2027-01-11', timeZone: 'UTC', isForeground: true });
  useNotificationPermissionStore.setState({ permission: null });
  await i18n.changeLanguage('en');
  stopScheduler = startNotificationScheduler();
  await jest.runAllTimersAsync();
}

async function getSchedule() {
  await jest.runAllTimersAsync();
  return notifications.replaceScheduled.mock.lastCall[0];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
});

test('on launch, a reminder is scheduled that opens its occurrence', async () => {
  await startScheduler();

  expect(await getSchedule()).toMatchObject([
    {
      title: 'Rent',
      body: 'Due tomorrow · $900.00',
      fireAtMs: Date.parse('2027-01-14T09:00Z'),
      data: { route: 'ItemEditor', itemId: 'rent', originalDay: '2027-01-15' },
    },
  ]);
});

test('an edited or pulled item is rescheduled', async () => {
  await startScheduler();
  useDataStore.setState({ calendarItems: { rent: { ...rent, paidOccurrences: ['2027-01-15'] } } });

  expect(await getSchedule()).toEqual([]);
});

test('a time zone change moves the reminder to 09:00 in the new zone', async () => {
  await startScheduler();
  useDeviceStore.setState({ timeZone: 'Asia/Tokyo' });

  expect(await getSchedule()).toMatchObject([{ fireAtMs: Date.parse('2027-01-14T00:00Z') }]);
});

test('a language change rewrites the text', async () => {
  await startScheduler();
  await i18n.changeLanguage('de');

  expect((await getSchedule())[0].body).toMatch(/^Morgen fällig/);
});

test('hiding amounts removes them from the text', async () => {
  await startScheduler();
  useDataStore.setState({ user: { ...user, areAmountsHidden: true } });

  expect(await getSchedule()).toMatchObject([{ body: 'Due tomorrow' }]);
});

test('after the nearest 60 comes one that asks the user to open the app', async () => {
  await startScheduler({ ...rent, rrule: 'FREQ=DAILY' });
  const schedule = await getSchedule();

  expect(schedule).toHaveLength(61);
  expect(schedule.at(-1).title).toBe('Keep your reminders coming');
});

test('an edit is scheduled at once when the app goes to the background', async () => {
  await startScheduler();
  useDataStore.setState({ calendarItems: {} });
  useDeviceStore.setState({ isForeground: false });

  expect(notifications.replaceScheduled).toHaveBeenLastCalledWith([]);
});

test('permission granted in the system settings takes effect on returning', async () => {
  await startScheduler(rent, 'denied');
  expect(notifications.replaceScheduled).not.toHaveBeenCalled();

  notifications.getPermission.mockResolvedValue('granted');
  useDeviceStore.setState({ isForeground: false });
  useDeviceStore.setState({ isForeground: true });

  expect(await getSchedule()).toHaveLength(1);
});
