import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';
import { Divider } from './Divider';

interface ListCellProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a `ListGroup` card, for virtualized lists. */
export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.lg,
    borderBottomRightRadius: RADII.lg,
  },
}));
