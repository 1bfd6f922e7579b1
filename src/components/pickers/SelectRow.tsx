import { type ReactElement, useState } from 'react';

import { ValueRow, type ValueRowProps } from '../lists/ValueRow';
import type { ChoiceProps } from '../option';
import { OptionPicker } from './OptionPicker';

export type SelectRowAppearance = Pick<
  ValueRowProps,
  'label' | 'icon' | 'placeholder' | 'error' | 'isDisabled'
>;

/** A row that shows the selected option and opens an `OptionPicker`. */
export function SelectRow<Value extends string | number>({
  options,
  value,
  onChange,
  ...rowProps
}: ChoiceProps<Value> & SelectRowAppearance): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ValueRow {...rowProps} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <OptionPicker
        label={rowProps.label}
        options={options}
        value={value}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
