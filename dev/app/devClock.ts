import type { Clock } from '../../src/services/device/clock';
import { useDevStore } from './devStore';

/** The system clock plus an adjustable offset. The emulators keep the real time. */
export const devClock: Clock = {
  getNowMs: () => Date.now() + useDevStore.getState().clockOffsetMs,
  subscribe: (listener) =>
    useDevStore.subscribe((settings, previousSettings) => {
      if (settings.clockOffsetMs !== previousSettings.clockOffsetMs) listener();
    }),
};

export function setDevClock(nowMs: number): void {
  useDevStore.setState({ clockOffsetMs: nowMs - Date.now() });
}
