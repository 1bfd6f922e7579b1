import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';

interface UsageMeterProps {
  label: string;
  usedCount: number;
  /** Above 0; `Infinity` when unlimited. */
  limit: number;
}

export function UsageMeter({ label, usedCount, limit }: UsageMeterProps): ReactElement {
  const { t } = useTranslation();
  const isUnlimited = limit === Infinity;
  const isExhausted = usedCount >= limit;
  const valueText = isUnlimited
    ? t('plans.usage.unlimited', { used: usedCount })
    : t('plans.usage.limited', { used: usedCount, limit });

  return (
    <View style={styles.meter}>
      <View aria-hidden={!isUnlimited} style={styles.texts}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text variant="secondaryStrong" color={isExhausted ? 'caution' : 'textSecondary'} isTabular>
          {valueText}
        </Text>
      </View>
      {!isUnlimited && (
        <ProgressBar
          ratio={usedCount / limit}
          label={`${label}, ${valueText}`}
          color={isExhausted ? 'caution' : 'text'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  texts: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  label: { flex: 1 },
});
