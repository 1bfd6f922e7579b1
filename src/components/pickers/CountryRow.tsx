import { type ReactElement, useState } from 'react';

import { useFormat } from '../../hooks/useFormat';
import { ValueRow } from '../lists/ValueRow';
import type { CodeChoiceProps } from './CodePicker';
import { CountryPicker } from './CountryPicker';
import type { SelectRowAppearance } from './SelectRow';

export function CountryRow({
  value,
  onChange,
  codes,
  ...rowProps
}: CodeChoiceProps & SelectRowAppearance): ReactElement {
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ValueRow
        icon="globe-outline"
        {...rowProps}
        value={value && format.getCountryName(value)}
        onPress={() => setIsOpen(true)}
      />
      <CountryPicker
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
