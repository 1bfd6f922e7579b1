import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../components/testing/renderWithProviders';
import { createAppointment, createBill } from '../../domain/calendar/testing/calendarFixtures';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { CalendarScreen } from './CalendarScreen';

const Stack = createStackNavigator();

function renderCalendar(item) {
  useDataStore.setState({ calendarItems: { [item.id]: item }, isDownloadComplete: true });
  useDeviceStore.setState({ timeZone: 'America/New_York' });
  renderWithProviders(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Calendar" component={CalendarScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

test('a day with an overdue bill says so, and selecting it lists the bill', () => {
  renderCalendar(createBill({ start: '2027-01-05', rrule: undefined }));

  fireEvent.press(screen.getByLabelText(/January 5, 1 event, Overdue$/));

  expect(screen.getByLabelText('Rent, Bill, Overdue, $900.00')).toBeOnTheScreen();
});

test('the day view shows the now line only on today', () => {
  renderCalendar(createAppointment());

  fireEvent.press(screen.getByText('Day'));
  expect(screen.getByTestId('now-line')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Next day'));
  expect(screen.queryByTestId('now-line')).toBeNull();
});
