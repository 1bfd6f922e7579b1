import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { getDowngradeEffects, isHigherPlan } from '../../domain/plans/comparePlans';
import type { PlanId } from '../../domain/plans/planLimits';
import { useLimitedCounts } from '../../hooks/plans/useLimitedCounts';

interface DowngradeNoticeProps {
  currentPlan: PlanId;
  targetPlan: PlanId;
}

/** Says what a lower plan would do to this user's data. Renders nothing for any other plan. */
export function DowngradeNotice({
  currentPlan,
  targetPlan,
}: DowngradeNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const counts = useLimitedCounts();
  if (!isHigherPlan(currentPlan, targetPlan)) return null;

  const effects = getDowngradeEffects(currentPlan, targetPlan, counts);
  const lines = [
    t('plans.downgrade.kept'),
    effects.pausedConnectionCount > 0 &&
      t('plans.downgrade.connections', { count: effects.pausedConnectionCount }),
    effects.areNewAccountsBlocked && t('plans.downgrade.accounts'),
    effects.areInvoicesReadOnly && t('plans.downgrade.invoices'),
  ];
  return (
    <Banner
      title={t('plans.downgrade.title', { plan: t(`common.plans.${targetPlan}`) })}
      message={lines
        .filter(Boolean)
        .map((line) => `• ${line}`)
        .join('\n')}
    />
  );
}
