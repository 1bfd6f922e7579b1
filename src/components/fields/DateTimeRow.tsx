import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { getServices } from '../../state/serviceRegistry';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { IconButton } from '../IconButton';
import { ValueRow, type ValueRowProps } from '../lists/ValueRow';

export interface PickerRowProps extends Pick<
  ValueRowProps,
  'label' | 'icon' | 'placeholder' | 'error' | 'isDisabled'
> {
  value: string | undefined;
  onChange: (value: string) => void;
  /** Makes the value optional: adds a button that removes it. */
  onClear?: () => void;
  /** The value that opening the picker selects while `value` is undefined. */
  defaultValue?: string;
}

interface DateTimeRowProps extends PickerRowProps {
  mode: 'date' | 'time';
  valueText: string | undefined;
  defaultValue: string;
}

/** A row that opens the platform's date or time picker. Use `DateRow` or `TimeRow`. */
export function DateTimeRow({
  mode,
  value,
  valueText,
  defaultValue,
  onChange,
  onClear,
  ...rowProps
}: DateTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { locale } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { DateTimePicker } = getServices();

  function togglePicker(): void {
    Keyboard.dismiss();
    // An inline picker reports no change when the user accepts the value that it opens with.
    if (value === undefined) onChange(defaultValue);
    setIsOpen(!isOpen);
  }

  function clearValue(): void {
    setIsOpen(false);
    onClear?.();
  }

  return (
    <View>
      <View style={styles.header}>
        <View style={styles.row}>
          <ValueRow
            placeholder={t('common.none')}
            {...rowProps}
            value={valueText}
            onPress={togglePicker}
          />
        </View>
        {onClear && value !== undefined && (
          <IconButton
            icon="close-circle"
            variant="plain"
            color="textSecondary"
            label={t('common.clear')}
            onPress={clearValue}
          />
        )}
      </View>
      {isOpen && (
        <View style={styles.picker}>
          <DateTimePicker
            mode={mode}
            value={value ?? defaultValue}
            onChange={onChange}
            onClose={() => setIsOpen(false)}
            accessibilityLabel={rowProps.label}
            locale={locale}
            colorScheme={scheme}
            accentColor={colors.blue}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  picker: { alignItems: 'center', paddingBottom: SPACING.sm },
});
