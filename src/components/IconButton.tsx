import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import { DISABLED_OPACITY, RADII, SIZES } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  variant?: 'outlined' | 'filled' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = variant === 'filled' ? 'background' : 'text',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} size={21} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.text },
  plain: {},
  disabled: { opacity: DISABLED_OPACITY },
}));
