import type { Day } from '../../domain/dates/day';
import { projectBalances, type Shortfall } from '../../domain/projection/projectBalances';
import { useAreFiguresReady } from '../useAreFiguresReady';
import { useProjectionSource } from './useProjectionSource';

/** Returns the accounts that payments take below zero on `day`. */
export function useShortfalls(day: Day): Shortfall[] {
  const source = useProjectionSource();
  const areFiguresReady = useAreFiguresReady();
  if (!areFiguresReady) return [];
  return projectBalances(source).shortfalls.filter((shortfall) => shortfall.day === day);
}
