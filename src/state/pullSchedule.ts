import { pullChanges } from './dataActions';
import { useDeviceStore } from './deviceStore';

const PULL_INTERVAL_MS = 60_000;

/** Pulls on reconnecting, on returning to the foreground, and once a minute while there. */
export function startPullSchedule(): () => void {
  const timer = setInterval(() => {
    const { isOnline, isForeground } = useDeviceStore.getState();
    if (isOnline && isForeground) void pullChanges();
  }, PULL_INTERVAL_MS);

  const unsubscribe = useDeviceStore.subscribe((device, previous) => {
    const hasReconnected = device.isOnline && !previous.isOnline;
    const hasResumed = device.isForeground && !previous.isForeground;
    if (hasReconnected || hasResumed) void pullChanges();
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
