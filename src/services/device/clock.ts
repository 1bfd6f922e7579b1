export interface Clock {
  getNowMs(): number;
  /** Calls `listener` when the clock is set to another time. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  // The system time is set outside the app, so returning to the foreground covers that change.
  subscribe: () => () => undefined,
};
