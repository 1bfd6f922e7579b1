import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/lists/Section';
import { Text } from '../../components/Text';
import { PLAN_LIMIT_NAMES } from '../../domain/plans/comparePlans';
import { PLAN_IDS, PLAN_LIMITS, type PlanId } from '../../domain/plans/planLimits';
import { getTint } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';
import { describeLimit } from './describeLimit';

function LimitValue({ limit }: { limit: number | boolean }): ReactElement {
  if (!limit) return <Icon name="remove" color="textSecondary" size={18} />;
  if (limit === true) return <Icon name="checkmark" color="positive" size={18} />;
  if (limit === Infinity) return <Icon name="infinite" size={18} />;
  return (
    <Text variant="label" isTabular>
      {limit}
    </Text>
  );
}

/** Each label has its own line above its values, so that four columns fit the narrowest phone. */
export function ComparisonTable({ selectedPlan }: { selectedPlan: PlanId }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Section title={t('plans.compare')}>
      <Card style={styles.card}>
        <View aria-hidden style={styles.cells}>
          {PLAN_IDS.map((plan) => (
            <View key={plan} style={[styles.cell, plan === selectedPlan && styles.selectedHeader]}>
              <Text
                variant="caption"
                weight={700}
                color={plan === selectedPlan ? 'background' : 'text'}
                maxFontSizeMultiplier={1.2}
              >
                {t(`common.plans.${plan}`)}
              </Text>
            </View>
          ))}
        </View>
        {PLAN_LIMIT_NAMES.map((limitName) => (
          <View key={limitName} style={styles.row}>
            <Text variant="secondary">{t(`plans.limits.${limitName}`)}</Text>
            <View style={styles.cells}>
              {PLAN_IDS.map((plan) => (
                <View
                  key={plan}
                  accessible
                  role="group"
                  aria-label={`${t(`common.plans.${plan}`)}, ${describeLimit(PLAN_LIMITS[plan][limitName], t)}`}
                  style={[styles.cell, plan === selectedPlan && styles.selectedCell]}
                >
                  <LimitValue limit={PLAN_LIMITS[plan][limitName]} />
                </View>
              ))}
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: SPACING.sm },
  row: {
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  cells: { flexDirection: 'row' },
  cell: {
    flex: 1,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
  },
  selectedHeader: { backgroundColor: colors.text },
  selectedCell: { backgroundColor: getTint(colors.text, 0.07) },
}));
