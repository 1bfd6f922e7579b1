import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps, FieldMessageProps {
  icon?: IconName;
  trailing?: ReactNode;
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelHidden?: boolean;
}

export function TextField({
  icon,
  trailing,
  isLabelHidden = false,
  error,
  hint,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      {!isLabelHidden && (
        <Text aria-hidden variant="secondaryStrong" color="textSecondary" style={styles.label}>
          {inputProps.label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          placeholder={isLabelHidden ? inputProps.label : undefined}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, inputProps.style]}
        />
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: { paddingHorizontal: SPACING.xs, paddingBottom: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.negative },
  input: { flex: 1, minHeight: SIZES.control - 2 },
  multiline: {
    minHeight: 84,
    maxHeight: 180,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
}));
