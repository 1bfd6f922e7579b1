import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DialogHost } from '../feedback/DialogHost';
import { ToastHost } from '../feedback/ToastHost';
import { useHasOverlay } from './overlayStore';

/** Stacks local sheets, the dialog and the toast above `children`, in that order. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.fill}>
      <PortalProvider>
        <CoveredContent>{children}</CoveredContent>
      </PortalProvider>
      <DialogHost />
      <ToastHost />
    </View>
  );
}

/** Hides `children` from screen readers while a sheet or dialog covers them. */
function CoveredContent({ children }: PropsWithChildren): ReactElement {
  const hasOverlay = useHasOverlay();

  return (
    <View aria-hidden={hasOverlay} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
