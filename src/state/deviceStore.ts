import { create } from 'zustand';

import { MS_PER_MINUTE, type Day } from '../domain/dates/day';
import { getLocalDay, isSupportedTimeZone } from '../domain/dates/timeZone';
import { useDataStore } from './dataStore';
import { getServices } from './serviceRegistry';

export interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** Updated once a minute. For a timestamp to store, read `getServices().clock`. */
  nowMs: number;
  today: Day;
  /** The zone that the user fixed in Settings, or else the device's. */
  timeZone: string;
  /** The system's setting; absent when it reports none. */
  uses24HourClock?: boolean;
}

export const useDeviceStore = create<DeviceState>(() => ({
  isOnline: true,
  isForeground: true,
  nowMs: 0,
  today: '1970-01-01',
  timeZone: 'UTC',
}));

function getTimeZone(): string {
  const { user } = useDataStore.getState();
  const candidates = [
    user?.isTimeZoneFixed ? user.timeZone : undefined,
    getServices().locale.getTimeZone(),
  ];
  return candidates.find((timeZone) => timeZone && isSupportedTimeZone(timeZone)) ?? 'UTC';
}

function readTime(): Pick<DeviceState, 'nowMs' | 'today' | 'timeZone' | 'uses24HourClock'> {
  const nowMs = getServices().clock.getNowMs();
  const timeZone = getTimeZone();
  const uses24HourClock = getServices().locale.uses24HourClock() ?? undefined;
  return { nowMs, today: getLocalDay(nowMs, timeZone), timeZone, uses24HourClock };
}

/** Keeps `useDeviceStore` current until the returned function is called. */
export function startDeviceMonitor(): () => void {
  const { appState, clock, connectivity } = getServices();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateTime(otherState?: Partial<DeviceState>): void {
    const time = readTime();
    clearTimeout(timer);
    timer = setTimeout(() => updateTime(), MS_PER_MINUTE - (time.nowMs % MS_PER_MINUTE));
    useDeviceStore.setState({ ...time, ...otherState });
  }

  updateTime();
  const subscriptions = [
    clock.subscribe(() => updateTime()),
    connectivity.subscribe((isOnline) => useDeviceStore.setState({ isOnline })),
    appState.subscribe((isForeground) => updateTime({ isForeground })),
    useDataStore.subscribe(({ user }, previous) => {
      if (user !== previous.user) updateTime();
    }),
  ];
  return () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
