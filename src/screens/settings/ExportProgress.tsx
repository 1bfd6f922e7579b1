import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { EXPORT_STEPS, type ExportStep } from '../../state/settings/exportActions';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

export function ExportProgress({ step }: { step: ExportStep }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`settings.export.steps.${step}`);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text aria-live="polite" variant="label" style={styles.label}>
          {label}
        </Text>
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      </View>
      <ProgressBar label={label} ratio={(EXPORT_STEPS.indexOf(step) + 1) / EXPORT_STEPS.length} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
