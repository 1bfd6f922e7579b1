import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorName, getTint } from '../theme/colors';
import { DISABLED_OPACITY, RADII, SIZES, SPACING } from '../theme/metrics';
import { createStyles, useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

/** A labelled callback that a component renders as its own button. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'background',
  secondary: 'text',
  destructive: 'negative',
  text: 'text',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  accessibilityLabel = label,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} size={isSmall ? 16 : 19} />}
      <Text
        variant={isSmall ? 'secondaryStrong' : 'button'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={15} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  regular: {
    minHeight: SIZES.control,
    borderRadius: RADII.md,
    paddingHorizontal: SPACING.lg,
    gap: SPACING.sm,
  },
  small: { minHeight: SIZES.touchTarget, borderRadius: RADII.full, paddingHorizontal: 14, gap: 6 },
  primary: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  destructive: { backgroundColor: getTint(colors.negative, 0.1) },
  text: {},
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
}));
