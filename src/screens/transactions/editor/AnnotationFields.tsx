import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/fields/TextField';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { MAX_NOTE_LENGTH } from '../../../domain/validation/fields';
import { useDataStore } from '../../../state/dataStore';

interface AnnotationFieldsProps {
  accountId: string;
  note: string;
  onNoteChange: (note: string) => void;
  /** Undefined follows the account. */
  isBusiness: boolean | undefined;
  /** Omit to hide the business switch. */
  onBusinessChange?: (isBusiness: boolean | undefined) => void;
}

export function AnnotationFields({
  accountId,
  note,
  onNoteChange,
  isBusiness,
  onBusinessChange,
}: AnnotationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const hasBusinessPlan = useDataStore((state) => state.user?.plan === 'business');
  const isBusinessAccount = useDataStore((state) => state.accounts[accountId]?.isBusiness ?? false);

  return (
    <>
      <TextField
        label={t('transactions.editor.note')}
        value={note}
        onChangeText={onNoteChange}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      {onBusinessChange && (hasBusinessPlan || isBusiness !== undefined) && (
        <ListGroup>
          <SwitchRow
            icon="briefcase-outline"
            label={t('transactions.editor.isBusiness')}
            value={isBusiness ?? isBusinessAccount}
            onChange={(value) => onBusinessChange(value === isBusinessAccount ? undefined : value)}
          />
        </ListGroup>
      )}
    </>
  );
}
