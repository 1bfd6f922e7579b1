import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../Chip';
import type { CodeChoiceProps } from './CodePicker';
import { CurrencyPicker } from './CurrencyPicker';

interface CurrencyChipProps extends CodeChoiceProps {
  value: string;
  label?: string;
}

export function CurrencyChip(props: CurrencyChipProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = props.label ?? t('common.currency');

  return (
    <>
      <Chip
        label={props.value}
        accessibilityLabel={`${label}, ${props.value}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <CurrencyPicker {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
