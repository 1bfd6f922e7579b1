import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SearchField } from '../../components/fields/SearchField';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/sheets/Sheet';
import { countActiveFilters } from '../../domain/transactions/filterTransactions';
import { SPACING } from '../../theme/metrics';
import { ActiveFilterChips, type FilterProps } from './ActiveFilterChips';
import { FilterFields } from './FilterFields';

interface SearchBarProps extends FilterProps {
  searchText: string;
  onSearchTextChange: (text: string) => void;
  onResetFilter: () => void;
  autoFocus: boolean;
}

/** The search field, the filter button with its sheet, and a chip for each active filter. */
export function SearchBar({
  searchText,
  onSearchTextChange,
  onResetFilter,
  autoFocus,
  ...filterProps
}: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFiltered = countActiveFilters(filterProps.filter) > 0;

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.field}>
          <SearchField
            label={t('transactions.list.search')}
            placeholder={t('common.search')}
            value={searchText}
            onChangeText={onSearchTextChange}
            autoFocus={autoFocus}
          />
        </View>
        <IconButton
          icon="options-outline"
          variant={isFiltered ? 'filled' : 'outlined'}
          label={t('transactions.filters.title')}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isFiltered && <ActiveFilterChips {...filterProps} />}
      <Sheet
        title={t('transactions.filters.title')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        headerAction={
          isFiltered && (
            <Button
              variant="text"
              size="small"
              label={t('transactions.filters.reset')}
              onPress={onResetFilter}
            />
          )
        }
        footer={
          <Button label={t('transactions.filters.show')} onPress={() => setIsSheetOpen(false)} />
        }
      >
        <FilterFields {...filterProps} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1 },
});
