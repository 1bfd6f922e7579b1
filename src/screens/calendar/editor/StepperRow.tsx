import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/lists/ListRow';

interface StepperRowProps {
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function StepperRow(props: StepperRowProps): ReactElement {
  const { t } = useTranslation();
  const { label, valueText, value, min, max, onChange } = props;

  return (
    <ListRow
      title={valueText}
      subtitle={label}
      trailingControl={
        <>
          <IconButton
            icon="remove-circle-outline"
            variant="plain"
            label={t('calendar.repeat.decrease', { label })}
            isDisabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <IconButton
            icon="add-circle-outline"
            variant="plain"
            label={t('calendar.repeat.increase', { label })}
            isDisabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </>
      }
    />
  );
}
