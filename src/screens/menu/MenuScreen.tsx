import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { AlertsMenuRow } from '../alerts/AlertsMenuRow';
import { confirmSignOut } from '../auth/confirmSignOut';
import { BusinessMenuRow } from '../business/BusinessMenuRow';
import { PlansMenuRow } from '../plans/PlansMenuRow';
import type { ScreenProps } from '../routes';
import { useSyncSummary } from '../sync/useSyncSummary';
import { UserCard } from './UserCard';

export function MenuScreen({ navigation }: ScreenProps<'Menu'>): ReactElement {
  const { t } = useTranslation();
  const syncSummary = useSyncSummary();

  return (
    <Screen header={<TabHeader overline={t('menu.overline')} title={t('common.tabs.Menu')} />}>
      <UserCard />
      <ListGroup>
        <BusinessMenuRow />
        <AlertsMenuRow />
        <PlansMenuRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="settings-outline"
          title={t('settings.title')}
          subtitle={t('settings.summary')}
          hasChevron
          onPress={() => navigation.navigate('Settings')}
        />
        <ListRow
          icon={syncSummary.icon}
          title={t('sync.title')}
          subtitle={syncSummary.text}
          subtitleColor={syncSummary.color}
          hasChevron
          onPress={() => navigation.navigate('NotSaved')}
        />
        <ListRow
          icon="log-out-outline"
          iconColor="negative"
          title={t('auth.signOut.action')}
          titleColor="negative"
          onPress={confirmSignOut}
        />
      </ListGroup>
    </Screen>
  );
}
