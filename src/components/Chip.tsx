import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getServices } from '../state/serviceRegistry';
import { RADII, SIZES, SPACING } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  /** `radio` for one choice of several, `checkbox` for a toggle. */
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'button',
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';

  function handlePress(): void {
    getServices().haptics.play('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} color={color} size={16} />}
        <Text variant="secondaryStrong" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={14} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    paddingVertical: 3,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
}));
