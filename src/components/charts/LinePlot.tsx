import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { type ColorName, getTint } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { DrawIn } from './DrawIn';
import type { LineGeometry, Series } from './lineGeometry';

interface LinePlotProps {
  geometry: LineGeometry;
  width: number;
  height: number;
  values: Series;
  dashedSeries?: readonly DashedSeries[];
  color?: ColorName;
  hasArea?: boolean;
  /** Draws a rule at zero, for series that cross it. */
  hasZeroRule?: boolean;
  selectedIndex?: number;
}

export interface DashedSeries {
  values: Series;
  /** Defaults to `textSecondary`. */
  color?: ColorName;
}

/** The drawing that `LineChart` and `Sparkline` share. */
export function LinePlot({
  geometry,
  width,
  height,
  values,
  dashedSeries = [],
  color = 'text',
  hasArea = false,
  hasZeroRule = false,
  selectedIndex,
}: LinePlotProps): ReactElement {
  const { colors } = useTheme();
  const markerIndex = selectedIndex ?? values.findLastIndex((value) => value !== null);
  const markerValue = values[markerIndex] ?? dashedSeries[0]?.values[markerIndex] ?? null;
  const markerX = geometry.getX(markerIndex);

  return (
    <DrawIn width={width}>
      <Svg aria-hidden width={width} height={height}>
        {hasArea && <Path d={geometry.getAreaPath(values)} fill={getTint(colors[color], 0.1)} />}
        {hasZeroRule && (
          <Line
            x1={0}
            x2={width}
            y1={geometry.getY(0)}
            y2={geometry.getY(0)}
            stroke={colors.border}
          />
        )}
        {dashedSeries.map((series, index) => (
          <Path
            key={index}
            d={geometry.getLinePath(series.values)}
            fill="none"
            stroke={colors[series.color ?? 'textSecondary']}
            strokeWidth={1.5}
            strokeDasharray="3 4"
            strokeLinecap="round"
          />
        ))}
        <Path
          d={geometry.getLinePath(values)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {selectedIndex !== undefined && (
          <Line x1={markerX} x2={markerX} y1={0} y2={height} stroke={colors.textSecondary} />
        )}
        {markerValue !== null && (
          <Circle cx={markerX} cy={geometry.getY(markerValue)} r={4} fill={colors[color]} />
        )}
      </Svg>
    </DrawIn>
  );
}
