import { act, fireEvent, screen } from '@testing-library/react-native';

import { AppError } from '../../domain/errors/AppError';
import { UNDO_WINDOW_MS } from '../../state/dataActions';
import { renderWithProviders } from '../testing/renderWithProviders';
import { hideToast, showError, showUndoToast } from './toast';

beforeEach(() => {
  jest.useFakeTimers();
  hideToast();
  renderWithProviders(<></>);
});

test('Undo runs its callback once and removes the toast', async () => {
  const undo = jest.fn();
  act(() => showUndoToast('Deleted', undo));

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Undo' })));

  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('Undo disappears before the undo window ends', () => {
  act(() => showUndoToast('Deleted', jest.fn()));

  act(() => jest.advanceTimersByTime(UNDO_WINDOW_MS - 1));

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('an error is shown as its translated text', () => {
  act(() => showError(new AppError('common/rate-limited')));

  expect(screen.getByText('Too many attempts. Wait a minute and try again.')).toBeOnTheScreen();
});

test('a plan limit opens the upgrade prompt with the limit of the plan', () => {
  act(() => showError(new AppError('common/plan-limit', { limit: 'accounts' })));

  expect(screen.getByText(/^Your plan includes 5 accounts and cards\./)).toBeOnTheScreen();
});
