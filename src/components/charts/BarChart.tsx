import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface Bar {
  /** The short text under the bar. */
  label: string;
  /** A negative value draws the minimum height. */
  value: number;
  /** The full name and value, for screen readers. */
  summary: string;
}

interface BarChartProps {
  /** The name of the group for screen readers. */
  label: string;
  bars: readonly Bar[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  height?: number;
}

const MIN_BAR_HEIGHT = 4;

export function BarChart({
  label,
  bars,
  selectedIndex,
  onSelect,
  height = 56,
}: BarChartProps): ReactElement {
  const styles = useStyles();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));

  return (
    <View role="radiogroup" aria-label={label} style={styles.chart}>
      {bars.map((bar, index) => {
        const isSelected = index === selectedIndex;
        const barHeight = Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * height);
        return (
          <Touchable
            key={index}
            role="radio"
            aria-label={bar.summary}
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            style={styles.column}
          >
            <View style={[styles.track, { height }]}>
              <View style={[styles.bar, isSelected && styles.selected, { height: barHeight }]} />
            </View>
            <Text
              variant="caption"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {bar.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  column: { flex: 1, gap: SPACING.xs },
  track: { justifyContent: 'flex-end', paddingHorizontal: SPACING.xs },
  bar: { borderRadius: SPACING.sm, backgroundColor: colors.border },
  selected: { backgroundColor: colors.text },
}));
