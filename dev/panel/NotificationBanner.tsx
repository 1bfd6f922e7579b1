import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevStore } from '../app/devStore';
import { NotificationCard } from './NotificationCard';

const DISPLAY_DURATION_MS = 5000;

/** Shows a notification for a moment when it fires, as the phone's system banner does. */
export function NotificationBanner(): ReactElement | null {
  const latest = useDevStore((settings) => settings.firedNotifications.at(-1));
  const [dismissed, setDismissed] = useState(latest);

  useEffect(() => {
    const timer = setTimeout(() => setDismissed(latest), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [latest]);

  if (!latest || latest === dismissed) return null;
  return (
    <View style={styles.banner}>
      <NotificationCard notification={latest} onOpen={() => setDismissed(latest)} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', top: 12, left: 12, right: 12 },
});
