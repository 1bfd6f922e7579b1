import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { renderWithProviders } from '../../components/testing/renderWithProviders';
import { buildAccount, buildTransaction } from '../../domain/testing/ledgerBuilders';
import { useDataStore } from '../../state/dataStore';
import { TransactionList } from './TransactionList';

// Metro resolves this package to its source. Jest would load a build whose worklets are not marked.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

const lunch = buildTransaction({ date: '2027-01-11' });
const refund = buildTransaction({ date: '2027-01-11', description: 'Shoes', amountMinor: 150_00 });
const archivedRow = buildTransaction({ date: '2027-01-10', description: 'Taxi', accountId: 'old' });

function renderList() {
  const toggleTransaction = jest.fn();
  useDataStore.setState({
    accounts: { checking: buildAccount(), old: buildAccount({ id: 'old', isArchived: true }) },
  });
  renderWithProviders(
    <NavigationContainer>
      <TransactionList
        months={[{ month: '2027-01', transactions: [lunch, refund, archivedRow] }]}
        criteriaKey=""
        selection={null}
        onToggle={toggleTransaction}
        onCategorize={jest.fn()}
        header={<View />}
        emptyState={<View />}
      />
    </NavigationContainer>,
  );
  return toggleTransaction;
}

test('each day has one header', async () => {
  renderList();

  expect(await screen.findAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
});

test('money in within a spending category is labelled as a refund', async () => {
  renderList();

  expect(await screen.findByText('Refund · Food · Checking')).toBeOnTheScreen();
});

test('a long press selects a row', async () => {
  const toggleTransaction = renderList();

  fireEvent(await screen.findByText('Lunch'), 'longPress');

  expect(toggleTransaction).toHaveBeenCalledWith(lunch);
});

test('a row of an archived account cannot be selected', async () => {
  const toggleTransaction = renderList();

  fireEvent(await screen.findByText('Taxi'), 'longPress');

  expect(toggleTransaction).not.toHaveBeenCalled();
});
