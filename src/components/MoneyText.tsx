import type { ReactElement } from 'react';

import { useFormat } from '../hooks/useFormat';
import type { MoneyOptions } from '../i18n/createFormat';
import { Text, type TextProps } from './Text';

interface MoneyTextProps extends Omit<TextProps, 'children'>, MoneyOptions {
  amountMinor: number;
  currency: string;
}

/** With `sign="always"`, a positive amount defaults to the positive colour. */
export function MoneyText({
  amountMinor,
  currency,
  sign,
  precision,
  isAlwaysVisible,
  ...textProps
}: MoneyTextProps): ReactElement {
  const format = useFormat();
  const defaultColor = sign === 'always' && amountMinor > 0 ? 'positive' : undefined;

  return (
    <Text variant="label" isTabular {...textProps} color={textProps.color ?? defaultColor}>
      {format.formatMoney(amountMinor, currency, { sign, precision, isAlwaysVisible })}
    </Text>
  );
}
