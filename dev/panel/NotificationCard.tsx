import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { tapNotification } from '../app/browser/browserNotifications';
import type { FiredNotification } from '../app/devSettings';
import { PANEL_COLORS, panelStyles } from './panelStyles';

interface NotificationCardProps {
  notification: FiredNotification;
  onOpen: () => void;
}

export function NotificationCard({ notification, onOpen }: NotificationCardProps): ReactElement {
  function handlePress(): void {
    onOpen();
    tapNotification(notification.data);
  }

  return (
    <Pressable role="button" onPress={handlePress} style={styles.card}>
      <Text style={panelStyles.caption}>{new Date(notification.firedAtMs).toLocaleString()}</Text>
      <Text style={panelStyles.heading}>{notification.title}</Text>
      <Text style={panelStyles.caption}>{notification.body}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: 14, borderRadius: 16, backgroundColor: PANEL_COLORS.surface },
});
