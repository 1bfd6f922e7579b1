import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplayPreferencesStore } from '../../state/displayPreferencesStore';
import { useSessionStore } from '../../state/sessionStore';
import { startAppLock, useAppLockStore } from '../../state/settings/appLock';
import { LockScreen } from './LockScreen';

/** `children` stay mounted while locked, so that an open editor keeps what was typed. */
export function AppLockGate({ children }: PropsWithChildren): ReactElement {
  const isEnabled = useDisplayPreferencesStore((state) => state.isAppLockEnabled);
  const isSignedOut = useSessionStore((state) => state.status === 'signedOut');
  const isLocked = useAppLockStore((state) => state.isLocked) && isEnabled && !isSignedOut;

  useEffect(() => (isEnabled ? startAppLock() : undefined), [isEnabled]);

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.fill, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
