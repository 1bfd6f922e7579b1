import type { ReactElement, ReactNode } from 'react';

import { ListGroup } from '../lists/ListGroup';
import type { ChoiceProps } from '../option';
import { Sheet, type SheetVisibilityProps } from '../sheets/Sheet';
import { OptionRow } from './OptionRow';

interface OptionPickerProps<Value> extends ChoiceProps<Value>, SheetVisibilityProps {
  footer?: ReactNode;
}

/** A sheet titled `label` that closes when an option is chosen. */
export function OptionPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  ...sheetProps
}: OptionPickerProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={label} {...sheetProps}>
      <ListGroup>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onSelect={selectValue}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
