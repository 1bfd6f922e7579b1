import { shallow } from 'zustand/shallow';

import { analyzeBills } from '../../domain/bills/analyzeBills';
import type { PaymentMatch } from '../../domain/bills/matchPayments';
import {
  createAutomaticMatchWrites,
  listConflictingPayments,
  listOrphanedPayments,
} from '../../domain/bills/matchWrites';
import type { CalendarItem } from '../../domain/calendar/calendarItem';
import { createMarkUnpaidWrites } from '../../domain/calendar/paymentWrites';
import type { Write } from '../../domain/sync/writes';
import { i18n } from '../../i18n/i18n';
import { commitWrites, getTransaction } from '../dataActions';
import { useDataStore } from '../dataStore';
import {
  getProjectionSource,
  selectProjectionInputs,
  subscribeToProjectionSource,
} from '../projection/getProjectionSource';
import { getServices } from '../serviceRegistry';
import { type BillState, INITIAL_BILL_STATE, useBillStore } from './billStore';
import { runInSlices } from './runInSlices';

/** Keeps the analysis out of the frame that handles a tap, and joins a burst of changes. */
const DEBOUNCE_MS = 400;
/** Bounds the time and size of one commit. The analysis that it triggers applies the rest. */
const MAX_CHANGES_PER_COMMIT = 40;

/**
 * Whether the calendar and the transactions agree with each other: no pull is half done, and the
 * server's payments are known unless it cannot be reached. A refused match must not be retried.
 */
function canWriteMatches(): boolean {
  const { hasPulled, syncStatus, failedOperations } = useDataStore.getState();
  const label = i18n.t('projection.matches.operation');
  const isConsistent = syncStatus === 'offline' || (hasPulled && syncStatus === 'idle');
  return isConsistent && !failedOperations.some((operation) => operation.label === label);
}

function createReopenWrites(items: readonly CalendarItem[], nowMs: number): Write[] {
  const { accounts, dismissals } = useDataStore.getState();
  const orphans = listOrphanedPayments({
    items,
    nowMs,
    hasTransaction: (id) => getTransaction(id) !== undefined,
    hasAccount: (id) => id in accounts,
  });
  // An orphan can be in conflict too, and is reopened once.
  return (orphans.length > 0 ? orphans : listConflictingPayments(items, dismissals, nowMs))
    .slice(0, MAX_CHANGES_PER_COMMIT)
    .flatMap((occurrence) => createMarkUnpaidWrites(items, occurrence));
}

async function applyMatches(
  items: readonly CalendarItem[],
  clearMatches: PaymentMatch[],
): Promise<void> {
  const nowMs = getServices().clock.getNowMs();
  const matches = clearMatches.slice(0, MAX_CHANGES_PER_COMMIT);
  const writes = [
    ...createReopenWrites(items, nowMs),
    ...matches.flatMap((match) => createAutomaticMatchWrites(items, match, nowMs)),
  ];
  if (writes.length === 0) return;
  await commitWrites(i18n.t('projection.matches.operation'), writes);
  useBillStore.setState({
    unannouncedMatches: matches.filter(({ occurrence }) => !occurrence.isPaid),
  });
}

/** Keeps the stored object when nothing changed, because a new one recomputes the projection. */
function getUnconfirmedPayments(
  matches: readonly PaymentMatch[],
): BillState['unconfirmedPayments'] {
  const previous = useBillStore.getState().unconfirmedPayments;
  const next = Object.fromEntries(
    matches.map(({ occurrence, transaction }) => [occurrence.key, transaction]),
  );
  return shallow(previous, next) ? previous : next;
}

/** Marks clearly matched bills paid and keeps the suggestions current. A session task. */
export function startBillAnalysis(): () => void {
  let inputs: unknown[] = [];
  let runCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** The latest analysis, while it is current and its clear matches wait for a quiet moment. */
  let unapplied: { items: readonly CalendarItem[]; matches: PaymentMatch[] } | undefined;

  function applyIfPossible(): void {
    if (unapplied === undefined || !canWriteMatches()) return;
    const { items, matches } = unapplied;
    unapplied = undefined;
    applyMatches(items, matches).catch(getServices().logger.logError);
  }

  async function runAnalysis(runNumber: number): Promise<void> {
    const source = { ...getProjectionSource(), dismissals: useDataStore.getState().dismissals };
    const analysis = await runInSlices(analyzeBills(source), () => runNumber !== runCount);
    if (analysis === undefined || runNumber !== runCount) return;
    const { matches, suggestions } = analysis;
    useBillStore.setState({
      isAnalyzed: true,
      doubtfulMatches: matches.doubtful,
      unconfirmedPayments: getUnconfirmedPayments(matches.doubtful),
      suggestions,
    });
    unapplied = { items: source.items, matches: matches.clear };
    applyIfPossible();
  }

  function handleChange(): void {
    const data = useDataStore.getState();
    const { isHistoryLoaded, dismissals } = data;
    const nextInputs = [isHistoryLoaded, dismissals, ...selectProjectionInputs(data)];
    if (shallow(nextInputs, inputs)) {
      applyIfPossible();
      return;
    }
    inputs = nextInputs;
    unapplied = undefined;
    runCount += 1;
    clearTimeout(timer);
    if (!isHistoryLoaded) return;
    timer = setTimeout(
      () => runAnalysis(runCount).catch(getServices().logger.logError),
      DEBOUNCE_MS,
    );
  }

  handleChange();
  const unsubscribe = subscribeToProjectionSource(handleChange);
  return () => {
    unsubscribe();
    clearTimeout(timer);
    runCount += 1;
    useBillStore.setState(INITIAL_BILL_STATE);
  };
}
