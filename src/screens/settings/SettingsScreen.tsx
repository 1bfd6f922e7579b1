import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { ValueRow } from '../../components/lists/ValueRow';
import { Text } from '../../components/Text';
import { useDataStore } from '../../state/dataStore';
import type { ScreenProps } from '../routes';
import { AppearanceSettings } from './AppearanceSettings';
import { NotificationSettings } from './NotificationSettings';
import { PrivacySettings } from './PrivacySettings';
import { RegionSettings } from './RegionSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement | null {
  const { t } = useTranslation();
  const user = useDataStore((state) => state.user);
  if (!user) return null;

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <RegionSettings user={user} />
      <AppearanceSettings />
      <NotificationSettings />
      <PrivacySettings user={user} />
      <ListGroup title={t('settings.groups.data')}>
        <ValueRow
          icon="shield-checkmark-outline"
          label={t('settings.dataUse.title')}
          onPress={() => navigation.navigate('DataUse')}
        />
        <ValueRow
          icon="download-outline"
          label={t('settings.export.title')}
          onPress={() => navigation.navigate('ExportData')}
        />
        <ValueRow
          icon="trash-outline"
          label={t('settings.deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteUser')}
        />
      </ListGroup>
      <Text variant="caption" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
