import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showError, showUndoToast } from '../../../components/feedback/toast';
import { IconButton } from '../../../components/IconButton';
import type { StoredEntry } from '../../../domain/transactions/transactionDraft';
import { deleteTransaction } from '../../../state/transactions/transactionActions';

export function DeleteTransactionButton({ stored }: { stored: StoredEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteWithUndo(): Promise<void> {
    setIsDeleting(true);
    try {
      const { undo } = await deleteTransaction(stored);
      navigation.goBack();
      showUndoToast(t('transactions.editor.deleted'), undo);
    } catch (error) {
      setIsDeleting(false);
      showError(error);
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      color="negative"
      label={t('transactions.editor.delete')}
      isDisabled={isDeleting}
      onPress={deleteWithUndo}
    />
  );
}
