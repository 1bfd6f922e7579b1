import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/theme';

interface BudgetBarProps {
  label: string;
  usedRatio: number;
  /** The position of the marker that stands for today. */
  elapsedRatio: number | undefined;
  color: ColorName;
}

export function BudgetBar({ label, usedRatio, elapsedRatio, color }: BudgetBarProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <ProgressBar label={label} ratio={usedRatio} color={color} height={8} />
      {elapsedRatio !== undefined && (
        <View style={[styles.marker, { left: `${elapsedRatio * 100}%` }]} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { paddingVertical: 3 },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 4,
    marginLeft: -2,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.textSecondary,
  },
}));
