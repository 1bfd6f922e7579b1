import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

export interface DonutSlice {
  /** A slice that is not positive is not drawn. */
  value: number;
  color: ColorName;
}

interface DonutChartProps {
  /** Drawn clockwise from the top. */
  slices: readonly DonutSlice[];
  /** What the chart shows, in words, for screen readers. */
  summary: string;
  size?: number;
}

const THICKNESS_RATIO = 0.135;
const PAD_ANGLE_RADIANS = 0.045;

export function DonutChart({ slices, summary, size = 116 }: DonutChartProps): ReactElement {
  const { colors } = useTheme();
  const radius = size / 2;
  const thickness = size * THICKNESS_RATIO;
  const arcs = pie<DonutSlice>()
    .value((slice) => slice.value)
    .sortValues(null)
    .padAngle(PAD_ANGLE_RADIANS)(slices.filter((slice) => slice.value > 0));
  const createPath = arc<PieArcDatum<DonutSlice>>()
    .innerRadius(radius - thickness)
    .outerRadius(radius)
    .cornerRadius(2);

  return (
    <View accessible role="img" aria-label={summary}>
      <Svg aria-hidden width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
        {arcs.length === 0 && (
          <Circle
            r={radius - thickness / 2}
            fill="none"
            stroke={colors.border}
            strokeWidth={thickness}
          />
        )}
        {arcs.map((sliceArc) => (
          <Path
            key={sliceArc.index}
            d={createPath(sliceArc) ?? ''}
            fill={colors[sliceArc.data.color]}
          />
        ))}
      </Svg>
    </View>
  );
}
