import { fireEvent, screen } from '@testing-library/react-native';

import { MainFigure } from './MainFigure';
import { renderWithProviders } from './testing/renderWithProviders';

test('screen readers get the final amount while the figure counts up', () => {
  jest.useFakeTimers();
  renderWithProviders(<MainFigure amountMinor={4_461_280} currency="USD" hasCountUp />);

  expect(screen.getByLabelText('$44,612.80')).toBeOnTheScreen();
});

test('a long amount shrinks to the available width', () => {
  renderWithProviders(<MainFigure amountMinor={123_456_789_000} currency="IDR" />);

  fireEvent(screen.getByLabelText(/1,234,567,890/), 'layout', {
    nativeEvent: { layout: { width: 244 } },
  });

  expect(screen.getByText(/1,234,567,890/)).toHaveStyle({ fontSize: 21 });
});
