import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import type { ScreenProps } from '../routes';

export function OfflineStep({
  navigation,
}: Pick<ScreenProps<'VoiceCapture'>, 'navigation'>): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.offlineTitle')}
      message={t('voice.offline.message')}
      action={{
        label: t('transactions.add'),
        onPress: () => navigation.replace('TransactionEditor'),
      }}
      secondaryAction={{
        label: t('calendar.addEvent'),
        onPress: () => navigation.replace('ItemEditor'),
      }}
    />
  );
}
