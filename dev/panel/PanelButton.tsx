import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { PANEL_COLORS } from './panelStyles';

interface PanelButtonProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
}

export function PanelButton({ label, onPress, isSelected }: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 12,
    backgroundColor: PANEL_COLORS.surface,
  },
  selected: { backgroundColor: PANEL_COLORS.accent },
  pressed: { opacity: 0.6 },
  label: { color: PANEL_COLORS.text, fontSize: 14, fontWeight: '600' },
  selectedLabel: { color: PANEL_COLORS.background },
});
