import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { translateError } from '../../i18n/translateError';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { type ExportStep, shareDataExport } from '../../state/settings/exportActions';
import { SPACING } from '../../theme/metrics';
import type { ScreenProps } from '../routes';
import { OfflineBanner } from '../sync/OfflineBanner';
import { ExplanationRow } from './ExplanationRow';
import { ExportProgress } from './ExportProgress';

const FORMATS = [
  { id: 'csv', icon: 'grid-outline', color: 'positive' },
  { id: 'json', icon: 'code-slash-outline', color: 'blue' },
  { id: 'ics', icon: 'calendar-outline', color: 'orange' },
] as const;

export function ExportDataScreen({ navigation }: ScreenProps<'ExportData'>): ReactElement {
  const { t } = useTranslation();
  const { run, isRunning, error } = useAsyncAction();
  const [step, setStep] = useState<ExportStep>('sending');
  const isOnline = useDeviceStore((state) => state.isOnline);
  const hasFailedOperations = useDataStore((state) => state.failedOperations.length > 0);

  const footer = isRunning ? (
    <ExportProgress step={step} />
  ) : (
    <>
      <OfflineBanner message={t('settings.export.offline')} />
      {isOnline && error && <Banner tone="negative" message={translateError(error)} />}
      <Button
        icon="share-outline"
        label={t('settings.export.action')}
        isDisabled={!isOnline}
        onPress={() => run(() => shareDataExport(setStep))}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('settings.export.title')} />} footer={footer}>
      <Card variant="inverted" style={styles.card}>
        <Text variant="title">{t('settings.export.headline')}</Text>
        <Text color="textSecondary">{t('settings.export.message')}</Text>
      </Card>
      {hasFailedOperations && (
        <Banner
          tone="caution"
          message={t('settings.export.notSaved')}
          action={{
            label: t('sync.notSaved.review'),
            onPress: () => navigation.navigate('NotSaved'),
          }}
        />
      )}
      <ListGroup footnote={t('settings.export.warning')}>
        {FORMATS.map(({ id, icon, color }) => (
          <ExplanationRow
            key={id}
            icon={icon}
            color={color}
            title={t(`settings.export.${id}.title`)}
            text={t(`settings.export.${id}.text`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
