import { createMemoryStorage } from '../../database/testing/createMemoryStorage';
import { yieldToEventLoop } from '../../database/yieldToEventLoop';
import { MS_PER_MINUTE } from '../../domain/dates/day';
import { AppError } from '../../domain/errors/AppError';
import { createRateTable } from '../../domain/rates/testing/createRateTable';
import { buildAccount } from '../../domain/testing/ledgerBuilders';
import type { Services } from '../../services/services';
import { useDataStore } from '../dataStore';
import { useDeviceStore, type DeviceState } from '../deviceStore';
import { registerServices } from '../serviceRegistry';
import { startRateSchedule } from './rateSchedule';
import { useRatesStore } from './ratesStore';

const listRates = jest.fn();
let stopSchedule = () => {};

function serveRealRate(rateUsd: number) {
  listRates.mockResolvedValue(Object.values(createRateTable({ USD: 1, BRL: rateUsd })));
}

/** Starts the schedule as a new launch would: only the storage survives. */
async function launchApp(device: Partial<DeviceState> = {}) {
  stopSchedule();
  useRatesStore.setState(useRatesStore.getInitialState());
  useDeviceStore.setState({ isOnline: true, isForeground: true, nowMs: 0, ...device });
  stopSchedule = startRateSchedule('user');
  await yieldToEventLoop();
}

async function updateDevice(device: Partial<DeviceState>) {
  useDeviceStore.setState(device);
  await yieldToEventLoop();
}

beforeEach(() => {
  listRates.mockReset();
  serveRealRate(0.2);
  useDataStore.setState({ accounts: { checking: buildAccount({ currency: 'BRL' }) } });
  registerServices({
    storage: createMemoryStorage(),
    remoteDatabase: { listRates },
    clock: { getNowMs: () => useDeviceStore.getState().nowMs },
  } as unknown as Services);
});

afterEach(() => stopSchedule());

test('an offline launch has the cached rates', async () => {
  await launchApp();

  await launchApp({ isOnline: false });

  expect(useRatesStore.getState().rates.BRL?.rateUsd).toBe(0.2);
});

test('a launch within 15 minutes reads nothing', async () => {
  await launchApp();

  await launchApp({ nowMs: 14 * MS_PER_MINUTE });

  expect(listRates).toHaveBeenCalledTimes(1);
});

test('after 15 minutes only the currencies in use are read', async () => {
  await launchApp();

  await updateDevice({ nowMs: 15 * MS_PER_MINUTE });

  expect(listRates).toHaveBeenLastCalledWith(['USD', 'BRL']);
});

test('a failed refresh keeps the previous rates', async () => {
  await launchApp();
  listRates.mockRejectedValue(new AppError('common/offline'));

  await updateDevice({ nowMs: 15 * MS_PER_MINUTE });

  expect(useRatesStore.getState().rates.BRL?.rateUsd).toBe(0.2);
});

test('a malformed document keeps the previous rate', async () => {
  await launchApp();
  serveRealRate(-1);

  await updateDevice({ nowMs: 15 * MS_PER_MINUTE });

  expect(useRatesStore.getState().rates.BRL?.rateUsd).toBe(0.2);
});

test('a first launch offline stops loading', async () => {
  await launchApp({ isOnline: false });

  expect(useRatesStore.getState().isLoading).toBe(false);
});

test('reconnecting reads the rates that are due', async () => {
  await launchApp({ isOnline: false });

  await updateDevice({ isOnline: true });

  expect(useRatesStore.getState().rates.BRL?.rateUsd).toBe(0.2);
});
