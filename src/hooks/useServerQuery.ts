import { useEffect, useState } from 'react';

import { toAppError, type AppError } from '../domain/errors/AppError';
import { useDeviceStore } from '../state/deviceStore';

export interface ServerQuery<Data> {
  /** Undefined while loading and after a failure. */
  data?: Data;
  error?: AppError;
  retry: () => void;
}

/** Runs `fetchData`, a stable function, while online, and again when the device reconnects. */
export function useServerQuery<Data>(fetchData: () => Promise<Data>): ServerQuery<Data> {
  const isOnline = useDeviceStore((state) => state.isOnline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<Omit<ServerQuery<Data>, 'retry'>>({});

  useEffect(() => {
    if (!isOnline) return;
    let isCurrent = true;
    fetchData().then(
      (data) => isCurrent && setResult({ data }),
      (error: unknown) => isCurrent && setResult({ error: toAppError(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [fetchData, isOnline, attemptCount]);

  function retry(): void {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  return { ...result, retry };
}
