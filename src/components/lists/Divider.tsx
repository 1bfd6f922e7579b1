import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/theme';
import { ROW_PADDING } from './rowStyles';

export function Divider({ isInset = false }: { isInset?: boolean }): ReactElement {
  const styles = useStyles();

  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: ROW_PADDING },
}));
