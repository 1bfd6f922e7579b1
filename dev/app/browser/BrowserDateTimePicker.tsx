import type { CSSProperties, ReactElement } from 'react';

import type { DateTimePickerProps } from '../../../src/services/device/DateTimePicker';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <input
      type={props.mode}
      defaultValue={props.value}
      max={props.mode === 'date' ? '9999-12-31' : undefined}
      aria-label={props.accessibilityLabel}
      data-testid="date-time-picker"
      // The value is empty, or has a year such as 0202, until the user has typed all of it.
      min={props.mode === 'date' ? '1900-01-01' : undefined}
      required
      onChange={({ target }) => target.validity.valid && props.onChange(target.value)}
      onKeyDown={({ key }) => key === 'Enter' && props.onClose()}
      style={{ ...INPUT_STYLE, colorScheme: props.colorScheme }}
    />
  );
}

const INPUT_STYLE: CSSProperties = {
  height: 52,
  padding: '0 16px',
  border: '1px solid #8886',
  borderRadius: 16,
  background: 'transparent',
  font: '16px system-ui, sans-serif',
};
