import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import {
  type FontWeight,
  getFontStyle,
  getTextMetrics,
  type TextVariant,
} from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `secondary` and `caption` variants, otherwise `text`. */
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  isTabular?: boolean;
}

const DEFAULT_MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, usesSystemFont } = useTheme();
  const metrics = getTextMetrics(variant);
  const variantStyle: TextStyle = {
    ...getFontStyle(weight ?? metrics.weight, usesSystemFont),
    fontSize: metrics.fontSize,
    lineHeight: metrics.lineHeight,
    letterSpacing: usesSystemFont ? undefined : metrics.letterSpacing,
    color: colors[color],
    textAlign: align,
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
  };

  return (
    <NativeText
      maxFontSizeMultiplier={metrics.maxFontScale ?? DEFAULT_MAX_FONT_SCALE}
      {...textProps}
      style={[variantStyle, style]}
    />
  );
}
