import { useMemo } from 'react';

import { listGoalProgress, type GoalProgress } from '../../domain/goals/goalProgress';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { useAccountBalances } from '../accounts/useAccountBalances';
import { useCurrencyConverter } from '../rates/useCurrencyConverter';

/** Returns the progress of every goal, earliest deadline first. */
export function useGoalProgress(): GoalProgress[] {
  const goals = useDataStore((state) => state.goals);
  const accounts = useDataStore((state) => state.accounts);
  const today = useDeviceStore((state) => state.today);
  const balances = useAccountBalances();
  const converter = useCurrencyConverter();
  return useMemo(
    () => listGoalProgress(Object.values(goals), { accounts, balances, converter, today }),
    [goals, accounts, balances, converter, today],
  );
}
