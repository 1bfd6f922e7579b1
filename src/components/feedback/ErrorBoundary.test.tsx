import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../testing/renderWithProviders';
import { Text } from '../Text';
import { ErrorBoundary } from './ErrorBoundary';

function renderFailingContent() {
  // React reports each error that a boundary catches to the console.
  jest.spyOn(console, 'error').mockImplementation();
  const logError = jest.fn();
  const Content = jest.fn().mockImplementation(() => {
    throw new Error('render failed');
  });
  renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
    { logger: { logError } },
  );
  return { Content, logError };
}

test('a rendering error is logged', () => {
  const { logError } = renderFailingContent();

  expect(logError).toHaveBeenCalledWith(new Error('render failed'));
});

test('retrying renders the content again', () => {
  const { Content } = renderFailingContent();
  Content.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
