import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getServices } from '../../state/serviceRegistry';
import { RADII } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { rowStyles } from './rowStyles';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch's press target. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();

  function toggleValue(): void {
    getServices().haptics.play('selection');
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={toggleValue}
      style={[rowStyles.row, isDisabled && rowStyles.disabled]}
    >
      {icon && <Icon name={icon} color="textSecondary" />}
      <View style={rowStyles.body}>
        <Text>{label}</Text>
        {!!description && <Text variant="secondary">{description}</Text>}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.text, borderColor: colors.text },
  thumb: {
    width: 16,
    height: 16,
    marginHorizontal: 5,
    borderRadius: RADII.full,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: { width: 22, height: 22, marginHorizontal: 2, backgroundColor: colors.background },
}));
