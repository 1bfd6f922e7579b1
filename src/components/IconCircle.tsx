import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';

import { type ColorName, getTint } from '../theme/colors';
import { RADII, SIZES } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon?: IconName;
  /** A flag, initial or currency symbol, drawn when there is no `icon`. */
  glyph?: string;
  color?: ColorName;
  size?: number;
}

export function IconCircle({
  icon,
  glyph = '',
  color = 'text',
  size = SIZES.iconCircle,
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = getTint(colors[color], color === 'text' ? 0.08 : 0.12);

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {icon ? (
        <Icon name={icon} color={color} size={Math.round(size * 0.48)} />
      ) : (
        <NativeText
          allowFontScaling={false}
          style={[styles.glyph, { color: colors[color], fontSize: size * 0.45 }]}
        >
          {glyph}
        </NativeText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
  glyph: { fontWeight: '600' },
});
