import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { createStyles, useTheme } from '../theme/theme';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  ratio: number;
  /** The name for screen readers. */
  label: string;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  ratio,
  label,
  color = 'text',
  height = 6,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.min(100, Math.max(0, ratio * 100 || 0));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { borderRadius: RADII.full, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.full },
}));
