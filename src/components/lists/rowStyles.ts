import { StyleSheet } from 'react-native';

import { DISABLED_OPACITY, SIZES, SPACING } from '../../theme/metrics';

export const ROW_PADDING = 14;

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.row,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 10,
  },
  body: { flex: 1, gap: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
