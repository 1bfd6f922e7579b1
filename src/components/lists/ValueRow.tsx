import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { rowStyles } from './rowStyles';

export interface ValueRowProps {
  label: string;
  value?: string;
  /** Shown in the secondary colour while `value` is undefined. */
  placeholder?: string;
  valueColor?: ColorName;
  icon?: IconName;
  error?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

/** A form or settings row. Its accessible name is `label, value`. */
export function ValueRow({
  label,
  value,
  placeholder,
  valueColor,
  icon,
  error,
  isDestructive = false,
  isDisabled,
  onPress,
}: ValueRowProps): ReactElement {
  const valueText = value ?? placeholder;
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'negative' : 'textSecondary'} />}
      <View style={rowStyles.body}>
        <View style={styles.texts}>
          <Text color={isDestructive ? 'negative' : 'text'} style={styles.label}>
            {label}
          </Text>
          {!!valueText && (
            <Text
              variant={value ? 'label' : 'body'}
              color={value ? valueColor : 'textSecondary'}
              style={styles.value}
            >
              {valueText}
            </Text>
          )}
        </View>
        {!!error && (
          <Text role="alert" variant="secondary" color="negative">
            {error}
          </Text>
        )}
      </View>
    </>
  );

  if (!onPress)
    return (
      <View accessible style={rowStyles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      aria-label={[label, valueText, error].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[rowStyles.row, isDisabled && rowStyles.disabled]}
    >
      {content}
      {!isDestructive && <Icon name="chevron-forward" color="textSecondary" size={17} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  label: { flexShrink: 1 },
  value: { flexShrink: 1 },
});
