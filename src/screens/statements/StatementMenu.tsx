import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '../../components/feedback/dialog';
import { showError } from '../../components/feedback/toast';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { deleteStatement } from '../../state/statements/statementActions';

interface StatementMenuProps {
  statementId: string;
  /** Absent when there are no rows whose signs could be reversed. */
  onFlipSigns?: () => void;
}

/** The actions on a statement that is not imported. */
export function StatementMenu({ statementId, onFlipSigns }: StatementMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmRemoval(): Promise<void> {
    setIsOpen(false);
    const isConfirmed = await confirmAction({
      title: t('statements.remove.question'),
      message: t('statements.remove.explanation'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await deleteStatement(statementId);
  }

  function flipSigns(): void {
    setIsOpen(false);
    onFlipSigns?.();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('statements.options')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('statements.options')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {onFlipSigns && (
            <ListRow
              icon="swap-vertical-outline"
              title={t('statements.review.flip')}
              subtitle={t('statements.review.flipHint')}
              onPress={flipSigns}
            />
          )}
          <ListRow
            icon="trash-outline"
            iconColor="negative"
            titleColor="negative"
            title={t('statements.remove.action')}
            onPress={() => confirmRemoval().catch(showError)}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
