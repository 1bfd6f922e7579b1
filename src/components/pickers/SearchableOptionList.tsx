import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';
import { EmptyState } from '../feedback/EmptyState';
import { SearchField } from '../fields/SearchField';
import { ListCell } from '../lists/ListCell';
import type { Option } from '../option';
import { OptionRow } from './OptionRow';
import { searchOptions } from './searchOptions';

interface SearchableOptionListProps {
  options: readonly Option<string>[];
  /** Listed first, in this order. The other options are sorted by label. */
  pinnedValues: readonly (string | undefined)[];
  value: string | undefined;
  onSelect: (value: string) => void;
}

/** Fills a sheet that is not scrollable. */
export function SearchableOptionList({
  options,
  pinnedValues,
  value,
  onSelect,
}: SearchableOptionListProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const [query, setQuery] = useState('');
  // Fixed at mount, so that the rows do not move while the sheet closes.
  const [initialPinnedValues] = useState([...new Set(pinnedValues)]);

  const groups = useMemo(() => {
    const collator = new Intl.Collator(locale);
    return [
      initialPinnedValues.flatMap((pinnedValue) =>
        options.filter((option) => option.value === pinnedValue),
      ),
      options
        .filter((option) => !initialPinnedValues.includes(option.value))
        .sort((a, b) => collator.compare(a.label, b.label)),
    ];
  }, [options, initialPinnedValues, locale]);

  const visibleGroups = query.trim() === '' ? groups : [searchOptions(groups.flat(), query)];
  const rows = visibleGroups.flatMap((group) =>
    group.map((option, index) => ({
      option,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    })),
  );

  return (
    <View style={styles.container}>
      <SearchField
        label={t('common.search')}
        placeholder={t('common.picker.searchHint')}
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        data={rows}
        keyExtractor={({ option }) => option.value}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('common.picker.noResults')}
            message={t('common.picker.noResultsHint')}
          />
        }
        renderItem={({ item: { option, isFirst, isLast } }) => (
          <View style={isLast && styles.groupEnd}>
            <ListCell isFirst={isFirst} isLast={isLast}>
              <OptionRow option={option} isSelected={option.value === value} onSelect={onSelect} />
            </ListCell>
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  groupEnd: { paddingBottom: SPACING.md },
});
