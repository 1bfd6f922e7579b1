import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { createStyles, useTheme } from '../../theme/theme';

interface WaveformProps {
  /** 0 to 1 for each bar. Without it, the waveform is an ornament. */
  levels?: readonly number[];
  height: number;
  color?: ColorName;
}

const BAR_WIDTH = 4;
const DECORATIVE_LEVELS = [
  0.1, 0.25, 0.5, 0.3, 0.7, 0.45, 0.85, 0.55, 0.3, 0.65, 1, 0.65, 0.3, 0.55, 0.75, 0.4, 0.2, 0.4,
  0.25, 0.1,
];

export function Waveform({
  levels = DECORATIVE_LEVELS,
  height,
  color = 'text',
}: WaveformProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];

  return (
    <View aria-hidden style={[styles.bars, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, { backgroundColor, height: Math.max(BAR_WIDTH, level * height) }]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  bars: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: BAR_WIDTH },
  bar: { width: BAR_WIDTH, borderRadius: RADII.full },
}));
