import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { LineChart } from './LineChart';

async function renderChart() {
  render(
    <LineChart
      values={[1, 5, 3]}
      summary="Three points"
      getPointLabel={(index) => `Point ${index}`}
    />,
  );
  fireEvent(screen.getByTestId('line-chart-plot'), 'layout', {
    nativeEvent: { layout: { width: 200 } },
  });
  // Gesture Handler installs the callbacks of a new render in a microtask.
  await act(() => Promise.resolve());
}

test('screen readers get the summary', async () => {
  await renderChart();

  expect(screen.getByRole('img', { name: 'Three points' })).toBeOnTheScreen();
});

test('a tap shows the label of the nearest point', async () => {
  await renderChart();

  act(() =>
    fireGestureHandler(getByGestureTestId('line-chart-tap'), [{ state: State.ACTIVE, x: 110 }]),
  );

  expect(screen.getByText('Point 1')).toBeOnTheScreen();
});
