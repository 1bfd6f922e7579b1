import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRow } from '../../../components/fields/DateRow';
import { TextField } from '../../../components/fields/TextField';
import { ListGroup } from '../../../components/lists/ListGroup';
import { LanguageRow } from '../../../components/pickers/LanguageRow';
import { addDays, type Day, diffDays } from '../../../domain/dates/day';
import { MAX_NOTE_LENGTH } from '../../../domain/validation/fields';
import type { InvoiceFormProps } from './invoiceFormProps';

export function TermFields({ values, errors, setField }: InvoiceFormProps): ReactElement {
  const { t } = useTranslation();

  function moveIssueDate(issueDate: Day): void {
    const termDays = diffDays(values.dueDate, values.issueDate);
    if (termDays >= 0) setField('dueDate', addDays(issueDate, termDays));
    setField('issueDate', issueDate);
  }

  return (
    <>
      <ListGroup>
        <DateRow
          label={t('business.document.issueDate')}
          value={values.issueDate}
          onChange={moveIssueDate}
        />
        <DateRow
          icon="alarm-outline"
          label={t('business.document.dueDate')}
          value={values.dueDate}
          onChange={(dueDate) => setField('dueDate', dueDate)}
          error={errors.dueDate && t('business.editor.dueDateError')}
        />
        <LanguageRow
          value={values.language}
          onChange={(language) => setField('language', language)}
        />
      </ListGroup>
      <TextField
        label={t('business.document.notes')}
        value={values.note}
        onChangeText={(note) => setField('note', note)}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </>
  );
}
