import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Banner } from '../../components/feedback/Banner';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useDataStore } from '../../state/dataStore';
import { SPACING } from '../../theme/metrics';

/** Reports refused changes, or the progress of this device's first download. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failedCount = useDataStore((state) => state.failedOperations.length);
  const isDownloadComplete = useDataStore((state) => state.isDownloadComplete);
  const downloadProgress = useDataStore((state) => state.downloadProgress);

  if (failedCount > 0) {
    return (
      <Banner
        tone="negative"
        message={t('sync.notSaved.count', { count: failedCount })}
        action={{
          label: t('sync.notSaved.review'),
          onPress: () => navigation.navigate('NotSaved'),
        }}
      />
    );
  }
  if (isDownloadComplete) return null;
  return (
    <Card style={styles.card}>
      <Text variant="label">{t('sync.downloading')}</Text>
      <ProgressBar ratio={downloadProgress} label={t('sync.downloading')} />
      <Text variant="secondary">{t('sync.downloadingHint')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
