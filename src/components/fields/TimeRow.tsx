import type { ReactElement } from 'react';

import { useFormat } from '../../hooks/useFormat';
import { DateTimeRow, type PickerRowProps } from './DateTimeRow';

/** `value` is `HH:mm`. */
export function TimeRow(props: PickerRowProps): ReactElement {
  const format = useFormat();

  return (
    <DateTimeRow
      icon="time-outline"
      {...props}
      mode="time"
      defaultValue={props.defaultValue ?? '09:00'}
      valueText={props.value && format.formatTime(props.value)}
    />
  );
}
