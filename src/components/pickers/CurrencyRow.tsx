import { type ReactElement, useState } from 'react';

import { ValueRow } from '../lists/ValueRow';
import type { CodeChoiceProps } from './CodePicker';
import { CurrencyPicker } from './CurrencyPicker';
import type { SelectRowAppearance } from './SelectRow';

export function CurrencyRow({
  value,
  onChange,
  codes,
  ...rowProps
}: CodeChoiceProps & SelectRowAppearance): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ValueRow icon="cash-outline" {...rowProps} value={value} onPress={() => setIsOpen(true)} />
      <CurrencyPicker
        label={rowProps.label}
        value={value}
        onChange={onChange}
        codes={codes}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
