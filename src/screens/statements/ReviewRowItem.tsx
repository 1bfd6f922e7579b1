import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '../../components/categories/CategoryIcon';
import { Checkbox } from '../../components/Checkbox';
import { ListRow } from '../../components/lists/ListRow';
import {
  getRowStatus,
  isRowSelected,
  type ReviewEdits,
  type ReviewRow,
} from '../../domain/statements/statementReview';
import { useFormat } from '../../hooks/useFormat';

interface ReviewRowItemProps {
  row: ReviewRow;
  edits: ReviewEdits;
  currency: string;
  onSelect: (isSelected: boolean) => void;
  onPress: () => void;
}

export function ReviewRowItem({
  row,
  edits,
  currency,
  onSelect,
  onPress,
}: ReviewRowItemProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const status = getRowStatus(row, edits);
  const isSelected = isRowSelected(row, edits);
  const category = (status !== 'matched' && edits.categoryByIndex[row.index]) || row.category;
  const categoryName = t(`categories.names.${category}`);
  const title = row.description || categoryName;

  function getSubtitle(): string {
    if (status === 'duplicate') return t('statements.review.duplicate');
    if (status === 'probable-duplicate' && !isSelected)
      return t('statements.review.probableDuplicate');
    if (status === 'matched')
      return t('statements.review.matches', {
        description: row.match?.description || categoryName,
      });
    return category === 'transfer' ? t('statements.review.transfer') : categoryName;
  }

  const isIncome = row.amountMinor > 0 && category !== 'transfer';
  return (
    <ListRow
      testID="review-row"
      leadingControl={
        <Checkbox
          label={title}
          isChecked={isSelected}
          isDisabled={status === 'duplicate'}
          onChange={onSelect}
        />
      }
      leading={<CategoryIcon category={category} />}
      title={title}
      subtitle={getSubtitle()}
      value={format.formatMoney(row.amountMinor, currency, {
        sign: 'always',
        isAlwaysVisible: true,
      })}
      valueColor={!isSelected ? 'textSecondary' : isIncome ? 'positive' : 'text'}
      onPress={status === 'duplicate' ? undefined : onPress}
    />
  );
}
