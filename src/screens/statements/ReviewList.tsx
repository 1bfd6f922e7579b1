import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryPicker } from '../../components/categories/CategoryPicker';
import { askChoice } from '../../components/feedback/dialog';
import { useContentPadding } from '../../components/layout/Screen';
import { ListCell } from '../../components/lists/ListCell';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { CATEGORY_IDS } from '../../domain/categories/categoryIds';
import {
  getRowStatus,
  type ReviewEdits,
  type ReviewRow,
} from '../../domain/statements/statementReview';
import { useFormat } from '../../hooks/useFormat';
import { editReviewRow } from '../../state/statements/reviewStore';
import { SPACING } from '../../theme/metrics';
import { ReviewRowItem } from './ReviewRowItem';

interface ReviewListProps {
  statementId: string;
  rows: readonly ReviewRow[];
  edits: ReviewEdits;
  currency: string;
  header: ReactElement;
}

const OUTFLOW_CATEGORIES = CATEGORY_IDS.filter((category) => category !== 'income');

export function ReviewList({
  statementId,
  rows,
  edits,
  currency,
  header,
}: ReviewListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const contentPadding = useContentPadding({ hasFooter: true });
  const [editedRow, setEditedRow] = useState<ReviewRow>();
  const sortedRows = useMemo(
    () =>
      [...rows].sort((first, second) =>
        first.date === second.date ? first.index - second.index : first.date < second.date ? 1 : -1,
      ),
    [rows],
  );
  const isOtherDay = (index: number, offset: number): boolean =>
    sortedRows[index]?.date !== sortedRows[index + offset]?.date;

  async function editRow(row: ReviewRow): Promise<void> {
    if (getRowStatus(row, edits) !== 'matched') return setEditedRow(row);
    const choice = await askChoice({
      title: t('statements.review.matchQuestion'),
      message: t('statements.review.matchExplanation'),
      choices: [
        { value: 'keep', label: t('statements.review.keepMatch') },
        { value: 'separate', label: t('statements.review.rejectMatch'), variant: 'secondary' },
      ],
    });
    if (choice === 'separate')
      editReviewRow(statementId, 'isMatchRejectedByIndex', row.index, true);
  }

  return (
    <>
      <FlashList
        data={sortedRows}
        extraData={edits}
        keyExtractor={(row) => String(row.index)}
        getItemType={(_row, index) => (isOtherDay(index, -1) ? 'withDayHeader' : 'row')}
        renderItem={({ item: row, index }) => (
          <>
            {isOtherDay(index, -1) && (
              <View style={styles.dayHeader}>
                <SectionHeader title={format.capitalize(format.formatDay(row.date, 'long'))} />
              </View>
            )}
            <ListCell isFirst={isOtherDay(index, -1)} isLast={isOtherDay(index, 1)}>
              <ReviewRowItem
                row={row}
                edits={edits}
                currency={currency}
                onSelect={(isSelected) =>
                  editReviewRow(statementId, 'isSelectedByIndex', row.index, isSelected)
                }
                onPress={() => editRow(row)}
              />
            </ListCell>
          </>
        )}
        ListHeaderComponent={header}
        contentContainerStyle={contentPadding}
        keyboardShouldPersistTaps="handled"
      />
      <CategoryPicker
        isOpen={editedRow !== undefined}
        onClose={() => setEditedRow(undefined)}
        categories={editedRow && editedRow.amountMinor < 0 ? OUTFLOW_CATEGORIES : CATEGORY_IDS}
        value={editedRow && (edits.categoryByIndex[editedRow.index] ?? editedRow.category)}
        onChange={(category) =>
          editedRow && editReviewRow(statementId, 'categoryByIndex', editedRow.index, category)
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ dayHeader: { paddingTop: SPACING.sm } });
