import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/toast';
import type { ItemContent } from '../../domain/calendar/calendarItem';
import {
  createItemFormSchema,
  type ItemFormIssue,
  type ItemFormValues,
  toItemContent,
} from '../../domain/calendar/itemForm';
import { createFormValues } from '../../domain/calendar/itemFormDefaults';
import { getLocalDateTime } from '../../domain/dates/timeZone';
import { diffFields } from '../../domain/sync/writes';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { getFormat } from '../../state/getFormat';
import { selectDisplayCurrency } from '../../state/rates/currencySelectors';
import { useFormat } from '../useFormat';
import { useFormValues } from '../useFormValues';

export interface ItemForm {
  values: ItemFormValues;
  isDirty: boolean;
  isSubmitting: boolean;
  update: (changes: Partial<ItemFormValues>) => void;
  getError: (field: keyof ItemFormValues) => string | undefined;
  /** Calls `save` when the values are valid, and otherwise shows their errors. */
  submit: (save: (content: ItemContent) => Promise<void>) => Promise<void>;
}

function createInitialValues(draft: Partial<ItemContent>): ItemFormValues {
  const data = useDataStore.getState();
  const { nowMs, timeZone } = useDeviceStore.getState();
  return createFormValues(draft, {
    now: getLocalDateTime(nowMs, timeZone),
    timeZone,
    currency: data.accounts[draft.accountId ?? '']?.currency ?? selectDisplayCurrency(data),
    billReminderOffsets: data.user?.billReminderOffsets,
    formatAmount: getFormat().formatAmountInput,
  });
}

export function useItemForm(draft: Partial<ItemContent>): ItemForm {
  const { t } = useTranslation();
  const { parseAmount } = useFormat();
  const [defaultValues] = useState(() => createInitialValues(draft));
  const form = useForm({ defaultValues, resolver: zodResolver(createItemFormSchema(parseAmount)) });
  const { values, errors, setField } = useFormValues(form);
  const { isDirty, isSubmitting } = form.formState;

  function translateIssue(error: { message?: string } | undefined): string | undefined {
    const issue = error?.message as ItemFormIssue | undefined;
    return issue && t(`calendar.issues.${issue}`);
  }

  return {
    values,
    isDirty,
    isSubmitting,
    update(changes) {
      const changedValues = diffFields(form.getValues(), { ...form.getValues(), ...changes });
      for (const field of Object.keys(changedValues) as (keyof ItemFormValues)[]) {
        setField(field, changes[field] ?? null);
      }
    },
    getError: (field) => translateIssue(errors[field]),
    submit: (save) =>
      form.handleSubmit(
        (validValues) => save(toItemContent(validValues, parseAmount)),
        // The invalid field may be scrolled out of view or covered by the keyboard.
        (fieldErrors) => {
          const message = translateIssue(Object.values(fieldErrors)[0]);
          if (message) showToast(message, { tone: 'error' });
        },
      )(),
  };
}
