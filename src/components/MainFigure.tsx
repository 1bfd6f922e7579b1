import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import type { MoneyOptions } from '../i18n/createFormat';
import type { ColorName } from '../theme/colors';
import { Text } from './Text';
import { useCountUp } from './useCountUp';

interface MainFigureProps extends MoneyOptions {
  amountMinor: number;
  currency: string;
  /** The largest font size. The figure shrinks to fit the width of its column. */
  size?: number;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  hasCountUp?: boolean;
}

const FRACTION_SCALE = 0.6;
const MIN_FRACTION_FONT_SIZE = 12;
/** An upper bound of the mean glyph advance in an amount, relative to the font size. */
const GLYPH_WIDTH_RATIO = 0.6;

export function MainFigure({
  amountMinor,
  currency,
  sign,
  precision,
  isAlwaysVisible,
  size = 38,
  color,
  align,
  hasCountUp = false,
}: MainFigureProps): ReactElement {
  const format = useFormat();
  const [availableWidth, setAvailableWidth] = useState(0);
  const displayedMinor = useCountUp(amountMinor, hasCountUp);

  const options = { sign, precision, isAlwaysVisible };
  const displayed = format.formatMoneySegments(displayedMinor, currency, options);
  const { leadingText, fractionText, trailingText } = format.formatMoneySegments(
    amountMinor,
    currency,
    options,
  );
  const glyphCount =
    leadingText.length + fractionText.length * FRACTION_SCALE + trailingText.length;
  const fontSize = Math.min(
    size,
    Math.floor(availableWidth / (glyphCount * GLYPH_WIDTH_RATIO)) || size,
  );
  const fractionFontSize = Math.max(
    fontSize * FRACTION_SCALE,
    Math.min(fontSize, MIN_FRACTION_FONT_SIZE),
  );
  const fontStyle = {
    fontSize,
    lineHeight: Math.round(size * 1.2),
    letterSpacing: fontSize * -0.03,
  };

  return (
    <View
      accessible
      accessibilityLabel={leadingText + fractionText + trailingText}
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
      style={styles.container}
    >
      <Text
        variant="figure"
        color={color}
        align={align}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={fontStyle}
      >
        {displayed.leadingText}
        <Text
          variant="figure"
          color="textSecondary"
          style={[fontStyle, { fontSize: fractionFontSize }]}
        >
          {displayed.fractionText}
        </Text>
        {displayed.trailingText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { width: '100%', flexShrink: 1 } });
