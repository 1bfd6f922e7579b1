import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getServices } from '../state/serviceRegistry';
import { RADII, SIZES, SPACING } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import type { ChoiceProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();

  function selectValue(selectedValue: Value): void {
    getServices().haptics.play('selection');
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="secondaryStrong"
                color={isSelected ? 'background' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADII.sm,
    paddingHorizontal: SPACING.xs,
  },
  selected: { backgroundColor: colors.text },
}));
