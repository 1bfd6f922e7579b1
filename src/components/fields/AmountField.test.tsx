import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderWithProviders } from '../testing/renderWithProviders';
import { AmountField } from './AmountField';

function AmountForm() {
  const [text, setText] = useState('');
  return <AmountField label="Amount" value={text} onChangeText={setText} currency="USD" />;
}

function typeAmount(text: string) {
  renderWithProviders(<AmountForm />);
  fireEvent(screen.getByLabelText('Amount'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
}

test('an amount typed with a decimal comma is echoed formatted', () => {
  typeAmount('1234,5');

  expect(screen.getByText('$1,234.50')).toBeOnTheScreen();
});

test('invalid text is not reported while the user is typing', () => {
  typeAmount('12..');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('invalid text is reported with an example after the field loses focus', () => {
  typeAmount('12..');

  fireEvent(screen.getByLabelText('Amount'), 'blur');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount such as 12.50.');
});
