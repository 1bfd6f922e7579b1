import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';

import { getCurrencySymbol } from '../../domain/money/formatMoney';
import { useFormat } from '../../hooks/useFormat';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';
import { CurrencyChip } from '../pickers/CurrencyChip';
import { Text } from '../Text';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { TextField } from './TextField';
import { TextInput, type TextInputProps } from './TextInput';

interface AmountFieldProps extends Omit<TextInputProps, 'variant'>, FieldMessageProps {
  currency: string;
  /** Adds a chip that opens the currency picker. */
  onCurrencyChange?: (currency: string) => void;
  currencyCodes?: readonly string[];
  /** Selects a keypad that has a minus sign. */
  allowsNegative?: boolean;
  size?: 'large' | 'regular';
}

const MAX_TEXT_LENGTH = 32;
/** Longer text is drawn in the smaller `title` variant, so that it stays visible. */
const MAX_FIGURE_LENGTH = 8;
const MAX_NARROW_FIGURE_LENGTH = 6;
/** In points at font scale 1. */
const NARROW_WIDTH = 360;
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** `value` is the typed text. The form parses it with `format.parseAmount`, as the echo here does. */
export function AmountField({
  currency,
  onCurrencyChange,
  currencyCodes,
  allowsNegative = false,
  size = 'large',
  error,
  hint,
  ...inputProps
}: AmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);

  const { label, value } = inputProps;
  const amountMinor = format.parseAmount(value, currency);
  const echoText =
    amountMinor === null
      ? undefined
      : format.formatMoney(amountMinor, currency, { isAlwaysVisible: true });
  const isInvalid = amountMinor === null && value.trim() !== '' && !isFocused;
  const example = format.formatAmountInput(1250, currency);
  const errorText = error ?? (isInvalid ? t('common.amount.invalid', { example }) : undefined);
  const currencyChip = onCurrencyChange && (
    <CurrencyChip value={currency} codes={currencyCodes} onChange={onCurrencyChange} />
  );
  const amountInputProps: TextInputProps = {
    keyboardType: allowsNegative ? SIGNED_KEYBOARD_TYPE : 'decimal-pad',
    placeholder: format.formatAmountInput(0, currency),
    maxLength: MAX_TEXT_LENGTH,
    autoCorrect: false,
    ...inputProps,
    onFocus: (event) => {
      setIsFocused(true);
      inputProps.onFocus?.(event);
    },
    onBlur: (event) => {
      setIsFocused(false);
      inputProps.onBlur?.(event);
    },
  };

  if (size === 'regular') {
    const echo = (
      <Text variant="secondary" isTabular style={styles.inlineEcho}>
        {echoText ?? currency}
      </Text>
    );
    return (
      <TextField
        {...amountInputProps}
        error={errorText}
        hint={hint ?? (currencyChip && echoText)}
        trailing={currencyChip ?? echo}
      />
    );
  }

  const maxFigureLength =
    width / fontScale < NARROW_WIDTH ? MAX_NARROW_FIGURE_LENGTH : MAX_FIGURE_LENGTH;
  const variant = value.length > maxFigureLength ? 'title' : 'figure';
  return (
    <View>
      <View style={[styles.card, isFocused && styles.focused, !!errorText && styles.invalid]}>
        <View style={styles.captionRow}>
          <Text aria-hidden variant="secondary">
            {label}
          </Text>
          <Text variant="secondary" isTabular>
            {echoText}
          </Text>
        </View>
        <View style={styles.inputRow}>
          <Text aria-hidden variant="title" color="textSecondary">
            {getCurrencySymbol(currency, format.locale)}
          </Text>
          <TextInput {...amountInputProps} variant={variant} style={styles.input} />
          {currencyChip}
        </View>
      </View>
      <FieldMessage error={errorText} hint={hint} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingTop: 14,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.negative },
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  input: { flex: 1, minHeight: 56 },
  inlineEcho: { maxWidth: '55%', paddingRight: SPACING.sm },
}));
