import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { listRaisedLimits } from '../../domain/plans/comparePlans';
import { PLAN_IDS, PLAN_LIMITS, type PlanId } from '../../domain/plans/planLimits';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';
import { describeLimit } from './describeLimit';

interface PlanCardProps {
  plan: PlanId;
  price: ReactNode;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

function FeatureList({ plan }: { plan: PlanId }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const lowerPlan = PLAN_IDS[PLAN_IDS.indexOf(plan) - 1];

  return (
    <View style={styles.features}>
      <Text variant="secondary">
        {lowerPlan
          ? t('plans.includesLowerPlan', { plan: t(`common.plans.${lowerPlan}`) })
          : t('plans.alwaysUnlimited')}
      </Text>
      {listRaisedLimits(plan).map((limitName) => (
        <View key={limitName} style={styles.feature}>
          <Icon name="checkmark" color="positive" size={16} />
          <Text variant="secondary" color="text" style={styles.fill}>
            {t(`plans.limits.${limitName}`)}
          </Text>
          {PLAN_LIMITS[plan][limitName] !== true && (
            <Text variant="secondaryStrong" isTabular>
              {describeLimit(PLAN_LIMITS[plan][limitName], t)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

/** A radio button that lists what its plan adds while it is selected. */
export function PlanCard({
  plan,
  price,
  isCurrent,
  isSelected,
  onSelect,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.header}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'text' : 'textSecondary'}
          size={24}
        />
        <View style={styles.fill}>
          <View style={styles.nameRow}>
            <Text variant="heading">{t(`common.plans.${plan}`)}</Text>
            {isCurrent && <Badge label={t('plans.current')} color="blue" />}
          </View>
          <Text variant="secondary">{t(`plans.taglines.${plan}`)}</Text>
        </View>
        {price}
      </View>
      {isSelected && <FeatureList plan={plan} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { padding: SPACING.lg - 1, borderWidth: 2, borderColor: colors.text },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  fill: { flex: 1 },
  features: {
    gap: SPACING.sm,
    marginTop: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
