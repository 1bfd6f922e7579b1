import type { ReactElement } from 'react';

import { getServices } from '../../state/serviceRegistry';
import { ListRow } from '../lists/ListRow';
import type { Option } from '../option';

interface OptionRowProps<Value> {
  option: Option<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
}

export function OptionRow<Value>({
  option,
  isSelected,
  onSelect,
}: OptionRowProps<Value>): ReactElement {
  function handlePress(): void {
    getServices().haptics.play('selection');
    onSelect(option.value);
  }

  return (
    <ListRow
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      glyph={option.glyph}
      iconColor={option.color}
      isSelected={isSelected}
      onPress={handlePress}
    />
  );
}
