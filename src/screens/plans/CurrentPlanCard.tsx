import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { PlanId } from '../../domain/plans/planLimits';
import { SPACING } from '../../theme/metrics';
import { useSubscriptionText } from './useSubscriptionText';

interface CurrentPlanCardProps {
  plan: PlanId;
  /** Absent while the provider's page cannot be opened. */
  onManage?: () => void;
}

export function CurrentPlanCard({ plan, onManage }: CurrentPlanCardProps): ReactElement {
  const { t } = useTranslation();
  const subscriptionText = useSubscriptionText();

  return (
    <Card variant="inverted" testID="current-plan" style={styles.card}>
      <Text variant="secondary">{t('plans.yourPlan')}</Text>
      <View style={styles.titleRow}>
        <Text variant="display">{t(`common.plans.${plan}`)}</Text>
        {onManage && plan !== 'free' && (
          <Button
            size="small"
            variant="secondary"
            label={t('plans.actions.manage')}
            onPress={onManage}
          />
        )}
      </View>
      <Text variant="secondary">{subscriptionText ?? t(`plans.taglines.${plan}`)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
