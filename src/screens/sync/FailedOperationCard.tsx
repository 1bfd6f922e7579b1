import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirmAction } from '../../components/feedback/dialog';
import { isPlanLimitName } from '../../components/feedback/showUpgradePrompt';
import { showError } from '../../components/feedback/toast';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import type { FailedOperation } from '../../database/operation';
import { AppError } from '../../domain/errors/AppError';
import { useFormat } from '../../hooks/useFormat';
import { translateError } from '../../i18n/translateError';
import { discardFailedOperation, retryFailedOperation } from '../../state/dataActions';
import { openRoute } from '../../state/navigationRef';
import { SPACING } from '../../theme/metrics';

export function FailedOperationCard({ operation }: { operation: FailedOperation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, createdAtMs, errorCode, errorDetails } = operation;
  const label = format.maskAmountsInText(operation.label);
  const dependentLabels = operation.dependentLabels.map(format.maskAmountsInText);
  const limitName = errorCode === 'common/plan-limit' ? errorDetails?.limit : undefined;

  async function confirmDiscardOperation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('sync.notSaved.discardTitle'),
      message: [label, ...dependentLabels].join('\n'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await discardFailedOperation(id).catch(showError);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconCircle icon="cloud-offline-outline" color="negative" />
        <View style={styles.titles}>
          <Text variant="label">{label}</Text>
          <Text variant="secondary">{format.formatInstant(createdAtMs)}</Text>
        </View>
      </View>
      <Text>{translateError(new AppError(errorCode, errorDetails))}</Text>
      {dependentLabels.length > 0 && (
        <Text variant="secondary">
          {t('sync.notSaved.dependents', { labels: dependentLabels.join(' · ') })}
        </Text>
      )}
      <View style={styles.buttons}>
        {isPlanLimitName(limitName) && (
          <Button
            size="small"
            variant="secondary"
            label={t('common.upgrade.seePlans')}
            onPress={() => openRoute('Plans', { limitName })}
            style={styles.button}
          />
        )}
        <Button
          size="small"
          label={t('common.retry')}
          onPress={() => retryFailedOperation(id).catch(showError)}
          style={styles.button}
        />
        <Button
          size="small"
          variant="secondary"
          label={t('common.discard.confirm')}
          onPress={confirmDiscardOperation}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
