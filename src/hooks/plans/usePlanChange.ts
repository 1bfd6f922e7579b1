import { useState } from 'react';

import type { AppError } from '../../domain/errors/AppError';
import type { PlanSelection } from '../../domain/plans/billingCallables';
import { isSameSubscription } from '../../domain/plans/subscription';
import type { User } from '../../domain/users/user';
import { openBillingPage, pollSubscription } from '../../state/plans/billingActions';
import { useAsyncAction } from '../useAsyncAction';

export interface PlanChange {
  /** `confirming`: the provider reported a change that its webhook has not yet delivered. */
  status: 'idle' | 'opening' | 'confirming' | 'delayed' | 'confirmed';
  error: AppError | null;
  start: (selection: PlanSelection) => void;
  dismissConfirmation: () => void;
}

interface Attempt {
  previousUser: User;
  status: 'idle' | 'confirming' | 'delayed';
}

/** Follows a change on the provider's page. Only the server's user document can confirm it. */
export function usePlanChange(user: User): PlanChange {
  const { run, isRunning, error } = useAsyncAction();
  const [attempt, setAttempt] = useState<Attempt | null>(null);

  async function changePlan(selection: PlanSelection): Promise<void> {
    setAttempt(null);
    const isCompleted = await openBillingPage(selection);
    const newAttempt: Attempt = { previousUser: user, status: isCompleted ? 'confirming' : 'idle' };
    setAttempt(newAttempt);

    // Polls without a reported change too: the user may have paid and then closed the browser.
    void pollSubscription(user).then(() => {
      if (!isCompleted) return;
      setAttempt((current) =>
        current === newAttempt ? { ...newAttempt, status: 'delayed' } : current,
      );
    });
  }

  function getStatus(): PlanChange['status'] {
    if (isRunning) return 'opening';
    if (!attempt) return 'idle';
    return isSameSubscription(user, attempt.previousUser) ? attempt.status : 'confirmed';
  }

  const status = getStatus();
  return {
    status,
    error,
    start: (selection) => void run(() => changePlan(selection)),
    dismissConfirmation: () => status === 'confirmed' && setAttempt(null),
  };
}
