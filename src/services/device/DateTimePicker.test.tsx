import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PhoneDateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => () => null);

function createPicker(props = {}) {
  return (
    <PhoneDateTimePicker
      mode="date"
      value="2027-01-31"
      accessibilityLabel="Date"
      onChange={jest.fn()}
      onClose={jest.fn()}
      {...props}
    />
  );
}

function getNativeProps() {
  return screen.UNSAFE_getByType(NativeDateTimePicker).props;
}

test('the picker opens on the given day in the local time zone', () => {
  render(createPicker());

  expect(getNativeProps().value).toEqual(new Date(2027, 0, 31));
});

test.each([
  ['date', '2027-01-31', '2027-02-28'],
  ['time', '09:00', '23:05'],
])('%s mode reports the local value', (mode, value, expected) => {
  const onChange = jest.fn();
  render(createPicker({ mode, value, onChange }));

  getNativeProps().onValueChange({}, new Date(2027, 1, 28, 23, 5));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('a selection closes the Android dialog and leaves the inline iOS picker open', () => {
  const onClose = jest.fn();
  render(createPicker({ onClose }));

  getNativeProps().onValueChange({}, new Date(2027, 1, 28));

  expect(onClose).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

test('a re-render passes the same handlers, so an open dialog keeps its selection', () => {
  render(createPicker());
  const { onValueChange, onDismiss } = getNativeProps();

  screen.rerender(createPicker());

  expect(getNativeProps()).toMatchObject({ onValueChange, onDismiss });
});
