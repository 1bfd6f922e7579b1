import { useRef, useState } from 'react';

import { type AppError, toAppError } from '../domain/errors/AppError';

interface AsyncAction {
  isRunning: boolean;
  /** The failure of the latest run. */
  error: AppError | null;
  /** Ignores the call while an earlier one is running. Never rejects. */
  run: (action: () => Promise<unknown>) => Promise<void>;
  clearError: () => void;
}

/** Tracks the progress and failure of an action that a screen shows in place. */
export function useAsyncAction(): AsyncAction {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<AppError | null>(null);

  async function run(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action();
    } catch (cause) {
      setError(toAppError(cause));
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { isRunning, error, run, clearError: () => setError(null) };
}
