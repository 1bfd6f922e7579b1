import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the surrounding control or text carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();

  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
