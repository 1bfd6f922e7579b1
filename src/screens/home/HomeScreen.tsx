import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useFormat } from '../../hooks/useFormat';
import { pullChanges } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { useMatchToast } from '../bills/useMatchToast';
import { SyncNotice } from '../sync/SyncNotice';
import { useOpenVoiceCapture } from '../voice/useOpenVoiceCapture';
import { getDayPeriod } from './getDayPeriod';
import { HomeEmptyState } from './HomeEmptyState';
import { HomeOverview } from './HomeOverview';
import { HomeSkeleton } from './HomeSkeleton';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useDeviceStore((state) => state.today);
  const dayPeriod = useDeviceStore((state) => getDayPeriod(state.nowMs, state.timeZone));
  const hasAccounts = useDataStore((state) => Object.keys(state.accounts).length > 0);
  const hasItems = useDataStore((state) => Object.keys(state.calendarItems).length > 0);
  const isDownloadComplete = useDataStore((state) => state.isDownloadComplete);
  const openVoiceCapture = useOpenVoiceCapture();
  useMatchToast();
  const hasData = hasAccounts || hasItems;
  const isEmpty = !hasData && isDownloadComplete;

  return (
    <Screen
      header={
        <TabHeader
          overline={format.capitalize(format.formatDay(today, 'long'))}
          title={isEmpty ? t('home.welcome') : t(`home.greeting.${dayPeriod}`)}
          actions={
            <IconButton
              icon="chatbubbles-outline"
              label={t('assistant.open')}
              onPress={() => navigation.navigate('Assistant')}
            />
          }
        />
      }
      floatingButton={
        hasData && (
          <FloatingButton icon="mic-outline" label={t('voice.open')} onPress={openVoiceCapture} />
        )
      }
      onRefresh={pullChanges}
    >
      <SyncNotice />
      {hasData && <HomeOverview hasAccounts={hasAccounts} />}
      {isEmpty && <HomeEmptyState />}
      {isEmpty && (
        <Button
          variant="text"
          icon="mic-outline"
          label={t('voice.orJustSayIt')}
          onPress={openVoiceCapture}
        />
      )}
      {!hasData && !isEmpty && <HomeSkeleton />}
    </Screen>
  );
}
