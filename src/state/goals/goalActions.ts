import { getCurrentBalances } from '../../domain/accounts/balances';
import type { Goal, GoalFields } from '../../domain/goals/goal';
import { updateBaseline } from '../../domain/goals/updateBaseline';
import {
  createDocument,
  deleteDocument,
  diffFields,
  patchDocument,
} from '../../domain/sync/writes';
import { commitUndoableWrites, commitWrites, type UndoableChange } from '../dataActions';
import { useDataStore } from '../dataStore';
import { useDeviceStore } from '../deviceStore';
import { getCurrencyConverter } from '../rates/getCurrencyConverter';
import { getServices } from '../serviceRegistry';

function applyBaseline(goal: Goal): Goal {
  const data = useDataStore.getState();
  const { today } = useDeviceStore.getState();
  return updateBaseline(goal, Object.values(data.goals), {
    accounts: data.accounts,
    balances: getCurrentBalances(Object.values(data.accounts), data, today),
    converter: getCurrencyConverter(),
    today,
  });
}

export function createGoal(fields: GoalFields): Promise<void> {
  const { createId, clock } = getServices();
  const goal = applyBaseline({
    ...fields,
    id: createId(),
    baseline: { date: useDeviceStore.getState().today, savedMinor: 0 },
    createdAtMs: clock.getNowMs(),
  });
  return commitWrites(goal.name, [createDocument('goals', goal)]);
}

export function updateGoal(goal: Goal, fields: GoalFields): Promise<void> {
  const { id, baseline, createdAtMs } = goal;
  const patch = diffFields(goal, applyBaseline({ ...fields, id, baseline, createdAtMs }));
  return commitWrites(fields.name, [patchDocument('goals', id, patch)]);
}

export function setGoalProgress(goal: Goal, manualProgressMinor: number): Promise<void> {
  return commitWrites(goal.name, [patchDocument('goals', goal.id, { manualProgressMinor })]);
}

export function deleteGoal(goal: Goal): Promise<UndoableChange> {
  return commitUndoableWrites(goal.name, [deleteDocument('goals', goal.id)]);
}
