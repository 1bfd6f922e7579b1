import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ColorName } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';
import { Text } from '../Text';
import { createLineGeometry, type Series } from './lineGeometry';
import { type DashedSeries, LinePlot } from './LinePlot';

interface LineChartProps {
  /** The solid line, drawn with an area and an end marker. */
  values: Series;
  /** Comparisons or forecasts, at the same indexes as `values`. */
  dashedSeries?: readonly DashedSeries[];
  /** What the chart shows, in words, for screen readers. */
  summary: string;
  /** Returns the tooltip of the point that the user taps or scrubs to. */
  getPointLabel: (index: number) => string;
  /** Spread evenly under the chart, from its first point to its last. */
  axisLabels?: readonly string[];
  height?: number;
  color?: ColorName;
  isZeroBased?: boolean;
}

/** The horizontal travel that starts a scrub. Vertical travel scrolls the screen instead. */
const SCRUB_THRESHOLD = 8;

export function LineChart({
  values,
  dashedSeries = [],
  summary,
  getPointLabel,
  axisLabels,
  height = 140,
  color,
  isZeroBased = false,
}: LineChartProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number>();

  const seriesList = [values, ...dashedSeries.map((series) => series.values)];
  const geometry = createLineGeometry({ seriesList, width, height, isZeroBased });
  const selectedIndex =
    touchedIndex !== undefined && touchedIndex < geometry.pointCount ? touchedIndex : undefined;
  const signs = new Set(seriesList.flat().map((value) => Math.sign(value ?? 0)));

  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
    .failOffsetY([-SCRUB_THRESHOLD * 2, SCRUB_THRESHOLD * 2])
    .onUpdate(({ x }) => setTouchedIndex(geometry.getIndex(x)))
    .onEnd(() => setTouchedIndex(undefined));
  const tap = Gesture.Tap()
    .withTestId('line-chart-tap')
    .runOnJS(true)
    .onStart(({ x }) =>
      setTouchedIndex(geometry.getIndex(x) === selectedIndex ? undefined : geometry.getIndex(x)),
    );

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <GestureDetector gesture={Gesture.Race(scrub, tap)} touchAction="pan-y">
        <View
          testID="line-chart-plot"
          collapsable={false}
          style={{ height }}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && (
            <LinePlot
              geometry={geometry}
              width={width}
              height={height}
              values={values}
              dashedSeries={dashedSeries}
              color={color}
              hasArea
              hasZeroRule={signs.has(1) && signs.has(-1)}
              selectedIndex={selectedIndex}
            />
          )}
        </View>
      </GestureDetector>
      {selectedIndex !== undefined && (
        // The two spacers keep the tooltip near its point and inside the chart.
        <View style={styles.tooltipRow}>
          <View style={{ flexGrow: selectedIndex }} />
          <View style={styles.tooltip}>
            <Text variant="caption" weight={600} color="background" align="center" isTabular>
              {getPointLabel(selectedIndex)}
            </Text>
          </View>
          <View style={{ flexGrow: geometry.pointCount - 1 - selectedIndex }} />
        </View>
      )}
      {axisLabels && (
        <View style={styles.axis}>
          {axisLabels.map((label, index) => (
            <Text key={index} variant="caption" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { gap: SPACING.xs },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  tooltipRow: {
    position: 'absolute',
    top: -SPACING.xl,
    left: 0,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sm,
    backgroundColor: colors.text,
  },
}));
