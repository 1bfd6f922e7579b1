import { StyleSheet } from 'react-native';

// The panel renders outside the app's providers, so it does not use the app's theme.
export const PANEL_COLORS = {
  background: '#121212',
  surface: '#2A2A2A',
  text: '#FAF9F6',
  secondaryText: '#B0B0B0',
  accent: '#F5B83D',
};

export const panelStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  heading: { color: PANEL_COLORS.text, fontSize: 16, fontWeight: '700' },
  caption: { color: PANEL_COLORS.secondaryText, fontSize: 13 },
  input: {
    minHeight: 44,
    paddingHorizontal: 14,
    borderRadius: 12,
    backgroundColor: PANEL_COLORS.surface,
    color: PANEL_COLORS.text,
    fontSize: 14,
  },
});
