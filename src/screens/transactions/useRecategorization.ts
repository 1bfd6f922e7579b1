import { type ComponentProps, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CategoryPicker } from '../../components/categories/CategoryPicker';
import { showError, showUndoToast } from '../../components/feedback/toast';
import type { CategoryId } from '../../domain/categories/categoryIds';
import { listAssignableCategories } from '../../domain/transactions/entryDefaults';
import type { Transaction } from '../../domain/transactions/transaction';
import { getServices } from '../../state/serviceRegistry';
import { recategorizeTransactions } from '../../state/transactions/transactionActions';
import { offerToRememberMerchant } from '../categories/offerToRememberMerchant';

interface Recategorization {
  /** Null outside selection mode. */
  selection: readonly Transaction[] | null;
  setSelection: (selection: readonly Transaction[] | null) => void;
  toggleTransaction: (transaction: Transaction) => void;
  categorizeTransaction: (transaction: Transaction) => void;
  categorizeSelection: () => void;
  pickerProps: ComponentProps<typeof CategoryPicker>;
}

/** The state behind changing the category of one swiped row or of a selection. */
export function useRecategorization(): Recategorization {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<readonly Transaction[] | null>(null);
  const [targets, setTargets] = useState<readonly Transaction[]>([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const singleTarget = targets.length === 1 ? targets[0] : undefined;

  const toggleTransaction = useCallback((transaction: Transaction) => {
    getServices().haptics.play('selection');
    setSelection((current) => {
      const others = current?.filter(({ id }) => id !== transaction.id) ?? [];
      return current && others.length < current.length ? others : [...others, transaction];
    });
  }, []);

  const categorizeTransaction = useCallback((transaction: Transaction) => {
    setTargets([transaction]);
    setIsPickerOpen(true);
  }, []);

  async function applyCategory(category: CategoryId): Promise<void> {
    setSelection(null);
    if (singleTarget?.category === category) return;
    const { undo } = await recategorizeTransactions(
      targets.map(({ id }) => id),
      category,
    );
    showUndoToast(
      t('transactions.list.recategorized', {
        count: targets.length,
        category: t(`categories.names.${category}`),
      }),
      undo,
    );
    if (singleTarget) await offerToRememberMerchant(singleTarget.description, category);
  }

  return {
    selection,
    setSelection,
    toggleTransaction,
    categorizeTransaction,
    categorizeSelection() {
      setTargets(selection ?? []);
      setIsPickerOpen(true);
    },
    pickerProps: {
      value: singleTarget?.category,
      categories: listAssignableCategories(targets),
      onChange: (category) => applyCategory(category).catch(showError),
      isOpen: isPickerOpen,
      onClose: () => setIsPickerOpen(false),
    },
  };
}
