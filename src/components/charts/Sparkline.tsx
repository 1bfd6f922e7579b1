import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { createLineGeometry, type Series } from './lineGeometry';
import { LinePlot } from './LinePlot';

interface SparklineProps {
  values: Series;
  width?: number;
  height?: number;
  color?: ColorName;
}

/** A small trend line. Hidden from screen readers: the text beside it states the change. */
export function Sparkline({
  values,
  width = 112,
  height = 60,
  color,
}: SparklineProps): ReactElement {
  const geometry = createLineGeometry({ seriesList: [values], width, height, isZeroBased: false });

  return (
    <View aria-hidden style={{ width, height }}>
      <LinePlot geometry={geometry} width={width} height={height} values={values} color={color} />
    </View>
  );
}
