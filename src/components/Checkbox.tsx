import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { DISABLED_OPACITY, SIZES } from '../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  /** The name for screen readers. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  color = 'text',
  isDisabled = false,
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        color={isChecked ? color : 'textSecondary'}
        size={26}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
