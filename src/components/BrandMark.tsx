import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { FIXED_COLORS } from '../theme/colors';
import { useTheme } from '../theme/theme';

const DOT_OFFSETS = [18, 32, 46];
const DOTS = DOT_OFFSETS.flatMap((y) => DOT_OFFSETS.map((x) => ({ x, y })));

export function BrandMark({ size = 64 }: { size?: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect
          x={0.5}
          y={0.5}
          width={63}
          height={63}
          rx={17}
          fill={FIXED_COLORS.ink}
          stroke={colors.border}
        />
        {DOTS.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={index === 0 ? 6.5 : 2.8}
            fill={index === 0 ? FIXED_COLORS.gold : FIXED_COLORS.paper}
          />
        ))}
      </Svg>
    </View>
  );
}
