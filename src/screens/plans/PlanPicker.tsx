import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/feedback/Skeleton';
import { Section } from '../../components/lists/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { PlanSelection } from '../../domain/plans/billingCallables';
import { PLAN_IDS, type PlanId } from '../../domain/plans/planLimits';
import { billingIntervalSchema, type PriceList } from '../../domain/plans/priceList';
import { getServices } from '../../state/serviceRegistry';
import { SPACING } from '../../theme/metrics';
import { DowngradeNotice } from './DowngradeNotice';
import { PlanCard } from './PlanCard';
import { PlanPrice } from './PlanPrice';

interface PlanPickerProps {
  currentPlan: PlanId;
  selection: PlanSelection;
  onChange: (selection: PlanSelection) => void;
  priceList?: PriceList;
  isLoadingPrices: boolean;
}

export function PlanPicker({
  currentPlan,
  selection,
  onChange,
  priceList,
  isLoadingPrices,
}: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  const intervalOptions = billingIntervalSchema.options.map((value) => ({
    value,
    label: t(`plans.intervals.${value}`),
  }));

  function selectPlan(plan: PlanId): void {
    getServices().haptics.play('selection');
    onChange({ ...selection, plan });
  }

  function renderPrice(plan: PlanId): ReactNode {
    if (priceList)
      return <PlanPrice priceList={priceList} plan={plan} interval={selection.interval} />;
    return isLoadingPrices && plan !== 'free' && <Skeleton width={56} height={20} />;
  }

  return (
    <Section title={t('plans.choose')}>
      {priceList?.year && (
        <SegmentedControl
          label={t('plans.intervals.label')}
          options={intervalOptions}
          value={selection.interval}
          onChange={(interval) => onChange({ ...selection, interval })}
        />
      )}
      <View role="radiogroup" aria-label={t('plans.choose')} style={styles.cards}>
        {PLAN_IDS.map((plan) => (
          <View key={plan} style={styles.cards}>
            <PlanCard
              plan={plan}
              price={renderPrice(plan)}
              isCurrent={plan === currentPlan}
              isSelected={plan === selection.plan}
              onSelect={() => selectPlan(plan)}
            />
            {plan === selection.plan && (
              <DowngradeNotice currentPlan={currentPlan} targetPlan={plan} />
            )}
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACING.sm } });
