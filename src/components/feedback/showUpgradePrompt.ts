import { findUpgrade } from '../../domain/plans/comparePlans';
import { PLAN_LIMITS, type PlanLimitName } from '../../domain/plans/planLimits';
import { i18n } from '../../i18n/i18n';
import { useDataStore } from '../../state/dataStore';
import { openRoute } from '../../state/navigationRef';
import { getServices } from '../../state/serviceRegistry';
import { askChoice } from './dialog';

export function isPlanLimitName(value: unknown): value is PlanLimitName {
  return typeof value === 'string' && Object.hasOwn(PLAN_LIMITS.free, value);
}

/** Explains which limit blocked an action. Plans opens above the current form, which keeps its input. */
export async function showUpgradePrompt(limitName: PlanLimitName): Promise<void> {
  const plan = useDataStore.getState().user?.plan ?? 'free';
  const limit = PLAN_LIMITS[plan][limitName];
  const hasUpgrade = findUpgrade(plan, limitName) !== undefined;
  const textKey = limitName === 'connections' && limit === 0 ? 'noConnections' : limitName;

  getServices().haptics.play('warning');
  const choice = await askChoice({
    icon: 'sparkles-outline',
    title: i18n.t(`common.upgrade.${textKey}.title`),
    message: i18n.t(`common.upgrade.${textKey}.message`, { limit }),
    choices: hasUpgrade
      ? [{ value: 'plans', label: i18n.t('common.upgrade.seePlans'), variant: 'primary' }]
      : [],
    cancelLabel: i18n.t(hasUpgrade ? 'common.notNow' : 'common.ok'),
  });
  if (choice) openRoute('Plans', { limitName });
}
