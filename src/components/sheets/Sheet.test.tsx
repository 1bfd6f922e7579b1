import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { TextField } from '../fields/TextField';
import { SelectRow } from '../pickers/SelectRow';
import { renderWithProviders } from '../testing/renderWithProviders';
import { Sheet } from './Sheet';

const OPTIONS = [
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
];

function Editor() {
  const [isOpen, setIsOpen] = useState(true);
  const [title, setTitle] = useState('');
  const [frequency, setFrequency] = useState('monthly');
  return (
    <Sheet title="New bill" isOpen={isOpen} isDirty={title !== ''} onClose={() => setIsOpen(false)}>
      <TextField label="Title" value={title} onChangeText={setTitle} />
      <SelectRow label="Repeats" options={OPTIONS} value={frequency} onChange={setFrequency} />
    </Sheet>
  );
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => Promise.resolve());
}

beforeEach(() => {
  jest.useFakeTimers();
  renderWithProviders(<Editor />);
});

test('a sheet without changes closes without a question', async () => {
  await pressButton('Close');

  expect(screen.queryByRole('heading')).toBeNull();
});

test('typed text survives when the user chooses to keep editing', async () => {
  fireEvent.changeText(screen.getByLabelText('Title'), 'Rent');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Rent');
});

test('a sheet with changes closes once the user discards them', async () => {
  fireEvent.changeText(screen.getByLabelText('Title'), 'Rent');

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.queryByRole('heading')).toBeNull();
});

test('a picker hides the sheet beneath it from screen readers', async () => {
  await pressButton('Repeats, Monthly');

  expect(screen.getByRole('heading')).toHaveTextContent('Repeats');
});

test('choosing an option returns to the sheet beneath with the new value', async () => {
  await pressButton('Repeats, Monthly');

  fireEvent.press(screen.getByRole('radio', { name: 'Yearly' }));

  expect(screen.getByRole('button', { name: 'Repeats, Yearly' })).toBeOnTheScreen();
});

test('the Android back button closes only the top sheet', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Repeats, Monthly');
  const [, pressBack] = addListener.mock.lastCall;

  await act(async () => pressBack());
  platform.restore();

  expect(screen.getByRole('heading')).toHaveTextContent('New bill');
});
