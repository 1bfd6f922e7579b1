import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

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
  const { control, formState, getValues, handleSubmit, setValue, trigger } = useForm({
    defaultValues,
    resolver: zodResolver(createItemFormSchema(parseAmount)),
  });
  const values = useWatch({ control, compute: (current) => current });
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;

  return {
    values,
    isDirty,
    isSubmitting,
    update(changes) {
      const changedValues = diffFields(getValues(), { ...getValues(), ...changes });
      for (const field of Object.keys(changedValues) as (keyof ItemFormValues)[]) {
        setValue(field, changes[field] ?? null, { shouldDirty: true });
      }
      // Several rules span fields, so the whole form is validated again.
      if (isSubmitted) void trigger();
    },
    getError(field) {
      const issue = errors[field]?.message as ItemFormIssue | undefined;
      return issue && t(`calendar.issues.${issue}`);
    },
    submit: (save) => handleSubmit((valid) => save(toItemContent(valid, parseAmount)))(),
  };
}
