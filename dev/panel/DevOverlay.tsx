import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { useDevStore } from '../app/devStore';
import { NotificationBanner } from './NotificationBanner';
import { PanelButton } from './PanelButton';
import { PANEL_SECTIONS } from './panelSections';
import { closeDevPanel, openDevPanel, usePanelStore } from './panelStore';
import { PANEL_COLORS, panelStyles } from './panelStyles';

/** The dev panel, and the handle on the screen's right edge that opens it. */
export function DevOverlay(): ReactElement | null {
  const isOverlayVisible = useDevStore((settings) => settings.isOverlayVisible);
  const isOpen = usePanelStore((panel) => panel.isOpen);
  if (!isOverlayVisible) return null;

  return (
    <>
      <Pressable
        role="button"
        aria-label="Open the dev panel"
        onPress={openDevPanel}
        style={styles.handle}
      >
        <View style={styles.handleBar} />
      </Pressable>
      <NotificationBanner />
      <Modal visible={isOpen} onRequestClose={closeDevPanel}>
        <ScrollView
          style={styles.panel}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <View style={styles.header}>
            <Text style={styles.title}>Dev panel</Text>
            <PanelButton label="Close" onPress={closeDevPanel} />
          </View>
          {PANEL_SECTIONS.map(({ title, Section }) => (
            <View key={title} style={styles.section}>
              <Text style={panelStyles.heading}>{title}</Text>
              <Section />
            </View>
          ))}
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  // The handle is as wide as the app's gutter, so it covers no control.
  handle: {
    position: 'absolute',
    top: '40%',
    right: 0,
    width: 20,
    height: 64,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  handleBar: {
    width: 4,
    height: 40,
    borderTopLeftRadius: 4,
    borderBottomLeftRadius: 4,
    backgroundColor: PANEL_COLORS.accent,
  },
  panel: { backgroundColor: PANEL_COLORS.background },
  content: { gap: 28, paddingHorizontal: 20, paddingVertical: 56 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { color: PANEL_COLORS.text, fontSize: 24, fontWeight: '800' },
  section: { gap: 10 },
});
