import { shallow } from 'zustand/shallow';

import type { Alert, BudgetAlert, ServerAlert } from '../../domain/alerts/alert';
import { getAlertRoute } from '../../domain/alerts/getAlertRoute';
import { listDueBudgetAlerts } from '../../domain/alerts/listDueBudgetAlerts';
import { listBudgetStatuses } from '../../domain/budgets/budgetStatus';
import { getMonth } from '../../domain/dates/day';
import { createDocument, patchDocument } from '../../domain/sync/writes';
import { describeAlert } from '../../i18n/describeAlert';
import { i18n } from '../../i18n/i18n';
import { commitWrites, pullChanges } from '../dataActions';
import { useDataStore } from '../dataStore';
import { useDeviceStore } from '../deviceStore';
import { getFormat } from '../getFormat';
import { getCurrencyConverter } from '../rates/getCurrencyConverter';
import { useRatesStore } from '../rates/ratesStore';
import { useNotificationPermissionStore } from '../reminders/notificationPermission';
import { getServices } from '../serviceRegistry';

/** Keeps the check out of the frame that handles a tap, and joins a burst of changes. */
const DEBOUNCE_MS = 300;

function canNotify(): boolean {
  return useNotificationPermissionStore.getState().permission === 'granted';
}

/** A pull in progress can have delivered a purchase without its refund, or without its alert. */
function isDataComplete(): boolean {
  const { isDownloadComplete, syncStatus } = useDataStore.getState();
  return isDownloadComplete && syncStatus !== 'syncing' && !useRatesStore.getState().isLoading;
}

function selectInputs(): unknown[] {
  const { budgets, alerts, accounts, transactionsByMonth } = useDataStore.getState();
  const { today, isForeground } = useDeviceStore.getState();
  const transactions = transactionsByMonth[getMonth(today)];
  const { rates } = useRatesStore.getState();
  const conditions = [isDataComplete(), canNotify(), isForeground];
  return [budgets, alerts, accounts, transactions, today, rates, ...conditions];
}

function listDueAlerts(): Alert[] {
  const { budgets, alerts, accounts, transactionsByMonth } = useDataStore.getState();
  const { today } = useDeviceStore.getState();
  const source = { transactionsByMonth, accounts, today, converter: getCurrencyConverter() };
  const statuses = listBudgetStatuses(Object.values(budgets), source);
  const storedAlerts = Object.values(alerts);
  // Without permission, a server alert is left for a device that has it.
  const serverAlerts = canNotify()
    ? storedAlerts.filter((alert) => alert.kind === 'server' && !alert.isRaised && !alert.isRead)
    : [];
  const nowMs = getServices().clock.getNowMs();
  return [...listDueBudgetAlerts(statuses, storedAlerts, nowMs), ...serverAlerts];
}

async function pullIfOnline(): Promise<void> {
  if (useDeviceStore.getState().isOnline) await pullChanges();
}

/** Stores `alert`, and returns false when another device stored the same id first. */
async function claimBudgetAlert(alert: BudgetAlert): Promise<boolean> {
  await commitWrites(i18n.t('alerts.title'), [createDocument('alerts', alert)]);
  await pullIfOnline();
  return useDataStore.getState().alerts[alert.id]?.createdAtMs === alert.createdAtMs;
}

async function claimServerAlert({ id }: ServerAlert): Promise<boolean> {
  await commitWrites(i18n.t('alerts.title'), [patchDocument('alerts', id, { isRaised: true })]);
  // The store is empty once the user has signed out.
  return id in useDataStore.getState().alerts;
}

async function raiseAlert(alert: Alert): Promise<void> {
  const isClaimed = await (alert.kind === 'budget'
    ? claimBudgetAlert(alert)
    : claimServerAlert(alert));
  if (!isClaimed || !canNotify()) return;
  const areAmountsHidden = useDataStore.getState().user?.areAmountsHidden;
  await getServices().notifications.showNow({
    id: `alert:${alert.id}`,
    channel: 'alerts',
    ...describeAlert(alert, i18n.t, getFormat(), areAmountsHidden),
    data: { route: getAlertRoute(alert) },
  });
}

/** Creates budget alerts, and shows each budget and server alert as a notification once. A session task. */
export function startAlertMonitor(): () => void {
  /** Keeps a write that fails or is refused from being repeated in a loop. */
  const attemptedIds = new Set<string>();
  let inputs: unknown[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function listNewAlerts(): Alert[] {
    return isDataComplete() ? listDueAlerts().filter(({ id }) => !attemptedIds.has(id)) : [];
  }

  async function raiseDueAlerts(): Promise<void> {
    if (listNewAlerts().length === 0) return;
    // A pull that follows a failure keeps that failure's status, so its end is awaited instead.
    if (useDataStore.getState().syncStatus !== 'idle') await pullIfOnline();
    const alerts = listNewAlerts();
    alerts.forEach(({ id }) => attemptedIds.add(id));
    await Promise.all(alerts.map(raiseAlert));
  }

  function startCheck(): void {
    raiseDueAlerts().catch(getServices().logger.logError);
  }

  function handleChange(): void {
    const nextInputs = selectInputs();
    if (shallow(nextInputs, inputs)) return;
    inputs = nextInputs;
    clearTimeout(timer);
    // Timers are suspended in the background, so an entry made just before leaving is checked at once.
    if (useDeviceStore.getState().isForeground) timer = setTimeout(startCheck, DEBOUNCE_MS);
    else startCheck();
  }

  handleChange();
  const subscriptions = [
    useDataStore.subscribe(handleChange),
    useDeviceStore.subscribe(handleChange),
    useRatesStore.subscribe(handleChange),
    useNotificationPermissionStore.subscribe(handleChange),
  ];
  return () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
