import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { ChoiceProps } from './option';

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  isWrapping?: boolean;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isWrapping,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow isWrapping={isWrapping}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
