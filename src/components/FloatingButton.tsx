import type { ReactElement } from 'react';

import { FLOATING_SHADOW } from '../theme/colors';
import { RADII, SIZES, SPACING } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { useBottomClearance } from './layout/useBottomClearance';
import { Touchable } from './Touchable';

interface FloatingButtonProps extends Action {
  icon: IconName;
}

/** Passed to `Screen` as `floatingButton`, which pads the content to clear it. */
export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const bottom = useBottomClearance();

  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, { bottom }]}>
      <Icon name={icon} color="background" size={26} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SPACING.gutter,
    width: SIZES.floatingButton,
    height: SIZES.floatingButton,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
}));
