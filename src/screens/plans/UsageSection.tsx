import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { Divider } from '../../components/lists/Divider';
import { Section } from '../../components/lists/Section';
import { Text } from '../../components/Text';
import { PLAN_LIMITS, type PlanId } from '../../domain/plans/planLimits';
import { METERED_FEATURES, type MeteredFeature } from '../../domain/usage/usageCounter';
import { useLimitedCounts } from '../../hooks/plans/useLimitedCounts';
import { useFormat } from '../../hooks/useFormat';
import { useUsage } from '../../hooks/useUsage';
import { useDataStore } from '../../state/dataStore';
import { SPACING } from '../../theme/metrics';
import { UsageMeter } from './UsageMeter';

function MonthlyMeter({ feature }: { feature: MeteredFeature }): ReactElement {
  const { t } = useTranslation();
  const { usedCount, limit } = useUsage(feature);

  return <UsageMeter label={t(`plans.usage.${feature}`)} usedCount={usedCount} limit={limit} />;
}

export function UsageSection({ plan }: { plan: PlanId }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const counts = useLimitedCounts();
  const { resetDay } = useUsage('voice');
  const isDownloadComplete = useDataStore((state) => state.isDownloadComplete);
  const countedLimitNames = (['accounts', 'connections'] as const).filter(
    (limitName) => PLAN_LIMITS[plan][limitName] > 0,
  );

  return (
    <Section title={t('plans.usage.title')}>
      {isDownloadComplete ? (
        <Card style={styles.card}>
          <Text variant="secondary">
            {t('plans.usage.resets', { day: format.formatDay(resetDay, 'short') })}
          </Text>
          {METERED_FEATURES.map((feature) => (
            <MonthlyMeter key={feature} feature={feature} />
          ))}
          <Divider />
          {countedLimitNames.map((limitName) => (
            <UsageMeter
              key={limitName}
              label={t(`plans.limits.${limitName}`)}
              usedCount={counts[limitName]}
              limit={PLAN_LIMITS[plan][limitName]}
            />
          ))}
        </Card>
      ) : (
        <SkeletonList rowCount={4} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
