import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useCallback, useEffect, useRef, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  onChange: (value: string) => void;
  /** Called when the selection is complete or cancelled. The parent then unmounts the picker. */
  onClose: () => void;
  accessibilityLabel: string;
  /** BCP 47 tag. Android, and the time mode, always use the system locale. */
  locale?: string;
  colorScheme?: 'light' | 'dark';
  accentColor?: string;
}

/** Mount it to open it: iOS renders it inline, and Android shows a dialog. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;
// A day without a daylight saving transition, on which every local time exists.
const REFERENCE_DATE = new Date(2001, 0, 10);

export function PhoneDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value } = props;
  const pattern = VALUE_PATTERNS[mode];
  const isDialog = Platform.OS === 'android';

  // Android resets its open dialog whenever a handler's identity changes, so both stay stable.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleDismiss = useCallback(() => latestProps.current.onClose(), []);
  const handleValueChange = useCallback(
    (_event: unknown, selectedDate: Date) => {
      latestProps.current.onChange(format(selectedDate, pattern));
      if (isDialog) latestProps.current.onClose();
    },
    [pattern, isDialog],
  );

  return (
    <NativeDateTimePicker
      mode={mode}
      value={parse(value, pattern, REFERENCE_DATE)}
      display={isDialog ? 'default' : IOS_DISPLAYS[mode]}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      accessibilityLabel={props.accessibilityLabel}
      // On iOS an explicit locale would override the system's 12 or 24-hour setting.
      locale={mode === 'date' ? props.locale : undefined}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
    />
  );
}
