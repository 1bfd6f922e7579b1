import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '../../components/categories/CategoryIcon';
import { CategoryPicker } from '../../components/categories/CategoryPicker';
import { EmptyState } from '../../components/feedback/EmptyState';
import { showError, showUndoToast } from '../../components/feedback/toast';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { indexCategoryRules } from '../../domain/categories/categoryRule';
import { getMerchantName } from '../../domain/categories/getMerchantKey';
import { forgetMerchant, rememberMerchant } from '../../state/categories/categoryActions';
import { useDataStore } from '../../state/dataStore';

export function RememberedMerchantsScreen(): ReactElement {
  const { t } = useTranslation();
  const rules = useDataStore((state) => state.categoryRules);
  const [editedKey, setEditedKey] = useState('');
  const categoriesByKey = indexCategoryRules(Object.values(rules));
  const entries = [...categoriesByKey].sort(([left], [right]) => (left < right ? -1 : 1));

  async function forgetWithUndo(merchantKey: string): Promise<void> {
    const { undo } = await forgetMerchant(merchantKey);
    showUndoToast(t('categories.merchants.forgotten'), undo);
  }

  return (
    <Screen header={<StackHeader title={t('categories.merchants.title')} />}>
      {entries.length === 0 ? (
        <EmptyState
          icon="pricetags-outline"
          title={t('categories.merchants.emptyTitle')}
          message={t('categories.merchants.emptyMessage')}
        />
      ) : (
        <ListGroup footnote={t('categories.merchants.hint')}>
          {entries.map(([merchantKey, category]) => (
            <ListRow
              key={merchantKey}
              leading={<CategoryIcon category={category} />}
              title={getMerchantName(merchantKey)}
              subtitle={t(`categories.names.${category}`)}
              onPress={() => setEditedKey(merchantKey)}
              trailingControl={
                <IconButton
                  icon="trash-outline"
                  variant="plain"
                  color="textSecondary"
                  label={t('categories.merchants.forget', {
                    merchant: getMerchantName(merchantKey),
                  })}
                  onPress={() => forgetWithUndo(merchantKey).catch(showError)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      <CategoryPicker
        value={categoriesByKey.get(editedKey)}
        onChange={(category) => rememberMerchant(editedKey, category).catch(showError)}
        isOpen={editedKey !== ''}
        onClose={() => setEditedKey('')}
      />
    </Screen>
  );
}
