import { PLAN_LIMITS, type PlanLimitName } from '../../domain/plans/planLimits';
import { i18n } from '../../i18n/i18n';
import { useDataStore } from '../../state/dataStore';
import { getServices } from '../../state/serviceRegistry';
import { askChoice } from './dialog';

export function isPlanLimitName(value: unknown): value is PlanLimitName {
  return typeof value === 'string' && Object.hasOwn(PLAN_LIMITS.free, value);
}

/** Explains which limit of the user's plan blocked an action. */
export async function showUpgradePrompt(limitName: PlanLimitName): Promise<void> {
  const limit = PLAN_LIMITS[useDataStore.getState().user?.plan ?? 'free'][limitName];
  const textKey = limitName === 'connections' && limit === 0 ? 'noConnections' : limitName;

  getServices().haptics.play('warning');
  await askChoice({
    icon: 'sparkles-outline',
    title: i18n.t(`common.upgrade.${textKey}.title`),
    message: i18n.t(`common.upgrade.${textKey}.message`, { limit }),
    choices: [],
    cancelLabel: i18n.t('common.ok'),
  });
}
