import type { ReactElement } from 'react';

import { useFormat } from '../../hooks/useFormat';
import { useDeviceStore } from '../../state/deviceStore';
import { DateTimeRow, type PickerRowProps } from './DateTimeRow';

/** `value` is a `Day`. */
export function DateRow(props: PickerRowProps): ReactElement {
  const format = useFormat();
  const today = useDeviceStore((state) => state.today);

  return (
    <DateTimeRow
      icon="calendar-outline"
      {...props}
      mode="date"
      defaultValue={props.defaultValue ?? today}
      valueText={props.value && format.formatRelativeDay(props.value)}
    />
  );
}
