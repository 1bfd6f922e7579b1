import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CategoryPicker } from '../../components/categories/CategoryPicker';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import {
  countActiveFilters,
  type TransactionFilter,
} from '../../domain/transactions/filterTransactions';
import { useFilteredTransactions } from '../../hooks/transactions/useFilteredTransactions';
import { useDataStore } from '../../state/dataStore';
import type { RouteParams, ScreenProps } from '../routes';
import { FilteredTotal } from './FilteredTotal';
import { SearchBar } from './SearchBar';
import { TransactionList } from './TransactionList';
import { TransactionsMenu } from './TransactionsMenu';
import { useRecategorization } from './useRecategorization';

const NO_FILTER: NonNullable<RouteParams['Transactions']> = {};

export function TransactionsScreen({
  route,
  navigation,
}: ScreenProps<'Transactions'>): ReactElement {
  const { t } = useTranslation();
  const isHistoryLoaded = useDataStore((state) => state.isHistoryLoaded);
  const filter = route.params ?? NO_FILTER;
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText.trim());
  const months = useFilteredTransactions(filter, deferredSearchText);
  const recategorization = useRecategorization();
  const { selection, setSelection } = recategorization;
  usePreventRemove(selection !== null, () => setSelection(null));

  const isFiltered = deferredSearchText !== '' || countActiveFilters(filter) > 0;
  const hasRows = months.length > 0;
  const addAction = {
    label: t('transactions.add'),
    onPress: () => navigation.navigate('TransactionEditor', { accountId: filter.accountIds?.[0] }),
  };

  function clearCriteria(): void {
    setSearchText('');
    navigation.replaceParams(NO_FILTER);
  }

  function renderEmptyState(): ReactElement {
    if (!isHistoryLoaded) return <SkeletonList rowCount={6} />;
    if (!isFiltered) {
      return (
        <EmptyState
          icon="receipt-outline"
          title={t('transactions.empty.title')}
          message={t('transactions.empty.message')}
          action={addAction}
        />
      );
    }
    return (
      <EmptyState
        icon="search-outline"
        title={t('transactions.noMatches.title')}
        message={t('transactions.noMatches.message')}
        action={{ label: t('transactions.noMatches.clear'), onPress: clearCriteria }}
      />
    );
  }

  const header = selection ? (
    <StackHeader
      title={t('transactions.selection.count', { total: selection.length })}
      actions={
        <IconButton
          icon="close"
          label={t('transactions.selection.stop')}
          onPress={() => setSelection(null)}
        />
      }
    />
  ) : (
    <StackHeader
      title={t('transactions.title')}
      actions={<TransactionsMenu onStartSelection={() => setSelection([])} />}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        selection && (
          <Button
            label={t('transactions.list.categorize')}
            isDisabled={selection.length === 0}
            onPress={recategorization.categorizeSelection}
          />
        )
      }
      floatingButton={!selection && hasRows && <FloatingButton icon="add" {...addAction} />}
    >
      <SearchBar
        filter={filter}
        onChange={(changes: TransactionFilter) => navigation.setParams(changes)}
        onResetFilter={() => navigation.replaceParams(NO_FILTER)}
        searchText={searchText}
        onSearchTextChange={setSearchText}
        autoFocus={filter.isSearchFocused ?? false}
      />
      <TransactionList
        months={months}
        criteriaKey={JSON.stringify([filter, deferredSearchText])}
        selection={selection}
        onToggle={recategorization.toggleTransaction}
        onCategorize={recategorization.categorizeTransaction}
        header={
          <>
            {isFiltered &&
              hasRows &&
              (isHistoryLoaded ? (
                <FilteredTotal months={months} filter={deferredSearchText ? undefined : filter} />
              ) : (
                <Banner icon="time-outline" message={t('transactions.list.loadingHistory')} />
              ))}
          </>
        }
        emptyState={renderEmptyState()}
      />
      <CategoryPicker {...recategorization.pickerProps} />
    </Screen>
  );
}
