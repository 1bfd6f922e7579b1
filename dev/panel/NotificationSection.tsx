import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { setDevClock } from '../app/devClock';
import { IS_BROWSER, useDevStore } from '../app/devStore';
import { NotificationCard } from './NotificationCard';
import { PanelButton } from './PanelButton';
import { closeDevPanel } from './panelStore';
import { panelStyles } from './panelStyles';

const PERMISSIONS = ['granted', 'denied', 'undetermined'] as const;
const MAX_LISTED_COUNT = 10;

export function NotificationSection(): ReactElement {
  const { notificationPermission, scheduledNotifications, firedNotifications } = useDevStore();
  if (!IS_BROWSER) {
    return <Text style={panelStyles.caption}>The phone delivers them at the real time.</Text>;
  }

  const nextNotification = scheduledNotifications[0];
  return (
    <>
      <View style={panelStyles.row}>
        {PERMISSIONS.map((permission) => (
          <PanelButton
            key={permission}
            label={permission}
            isSelected={permission === notificationPermission}
            onPress={() => useDevStore.setState({ notificationPermission: permission })}
          />
        ))}
      </View>
      <Text style={panelStyles.caption}>
        {scheduledNotifications.length} scheduled, {firedNotifications.length} fired
      </Text>
      {nextNotification && (
        <PanelButton
          label={`Set the clock to the next one: ${nextNotification.title}`}
          onPress={() => setDevClock(nextNotification.fireAtMs)}
        />
      )}
      {firedNotifications
        .slice(-MAX_LISTED_COUNT)
        .reverse()
        .map((notification) => (
          <NotificationCard
            key={`${notification.id}/${notification.firedAtMs}`}
            notification={notification}
            onOpen={closeDevPanel}
          />
        ))}
    </>
  );
}
