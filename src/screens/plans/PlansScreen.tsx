import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { hasErrorCode } from '../../domain/errors/AppError';
import type { PlanSelection } from '../../domain/plans/billingCallables';
import { findUpgrade } from '../../domain/plans/comparePlans';
import type { PlanLimitName } from '../../domain/plans/planLimits';
import type { User } from '../../domain/users/user';
import { usePlanChange } from '../../hooks/plans/usePlanChange';
import { useServerQuery } from '../../hooks/useServerQuery';
import { translateError } from '../../i18n/translateError';
import { pullChanges } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { fetchBillingOffer } from '../../state/plans/billingActions';
import type { ScreenProps } from '../routes';
import { OfflineBanner } from '../sync/OfflineBanner';
import { BillingTerms } from './BillingTerms';
import { ComparisonTable } from './ComparisonTable';
import { CurrentPlanCard } from './CurrentPlanCard';
import { PlanChangeFooter } from './PlanChangeFooter';
import { PlanPicker } from './PlanPicker';
import { UsageSection } from './UsageSection';
import { useSubscriptionText } from './useSubscriptionText';

interface PlansContentProps {
  user: User;
  reachedLimitName?: PlanLimitName;
  onClose: () => void;
}

function PlansContent({ user, reachedLimitName, onClose }: PlansContentProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useDeviceStore((state) => state.isOnline);
  const { data: offer, error, retry } = useServerQuery(fetchBillingOffer);
  const planChange = usePlanChange(user);
  const subscriptionText = useSubscriptionText();
  const [selection, setSelection] = useState<PlanSelection>({
    plan: findUpgrade(user.plan, reachedLimitName) ?? user.plan,
    interval: 'month',
  });

  function changeSelection(newSelection: PlanSelection): void {
    planChange.dismissConfirmation();
    setSelection(newSelection);
  }

  function renderFooter(): ReactElement {
    if (planChange.status === 'confirmed') {
      const title = t('plans.change.confirmed', { plan: t(`common.plans.${user.plan}`) });
      return (
        <>
          <Banner
            tone="positive"
            title={title}
            message={subscriptionText ?? t('plans.downgrade.kept')}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      );
    }
    if (!isOnline)
      return <OfflineBanner title={t('common.offlineTitle')} message={t('plans.offline')} />;
    if (hasErrorCode(error, 'common/not-configured'))
      return <Banner message={t('plans.unavailable')} />;
    if (error) {
      const action = { label: t('common.retry'), onPress: retry };
      return <Banner tone="negative" message={translateError(error)} action={action} />;
    }
    return (
      <PlanChangeFooter
        user={user}
        selection={selection}
        priceList={offer?.priceList}
        planChange={planChange}
      />
    );
  }

  const manageSubscription = (): void => planChange.start({ ...selection, plan: user.plan });
  const overview = (
    <>
      <CurrentPlanCard
        plan={user.plan}
        onManage={offer && isOnline ? manageSubscription : undefined}
      />
      <UsageSection plan={user.plan} />
    </>
  );

  // A user who reached a limit came to choose a plan, so the choice goes first.
  return (
    <Screen
      header={<StackHeader title={t('plans.title')} />}
      footer={renderFooter()}
      onRefresh={pullChanges}
    >
      {!reachedLimitName && overview}
      <PlanPicker
        currentPlan={user.plan}
        selection={selection}
        onChange={changeSelection}
        priceList={offer?.priceList}
        isLoadingPrices={isOnline && !error}
      />
      {reachedLimitName && overview}
      <ComparisonTable selectedPlan={selection.plan} />
      {offer && <BillingTerms offer={offer} />}
    </Screen>
  );
}

export function PlansScreen({ route, navigation }: ScreenProps<'Plans'>): ReactElement | null {
  const user = useDataStore((state) => state.user);
  if (!user) return null;

  return (
    <PlansContent
      user={user}
      reachedLimitName={route.params?.limitName}
      onClose={navigation.goBack}
    />
  );
}
