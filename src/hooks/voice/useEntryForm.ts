import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { Account } from '../../domain/accounts/account';
import { indexCategoryRules } from '../../domain/categories/categoryRule';
import type { VoiceEntry } from '../../domain/voice/buildVoiceTransaction';
import {
  createEntryFormSchema,
  createEntryFormValues,
  parseEntryAmount,
  type DraftType,
  type EntryFormValues,
} from '../../domain/voice/draftForms';
import { selectVoiceAccountId, type AccountChoices } from '../../domain/voice/selectVoiceAccount';
import type { VoiceDraft } from '../../domain/voice/voiceDraft';
import { useDataStore } from '../../state/dataStore';
import { selectDisplayCurrency } from '../../state/rates/currencySelectors';
import { useFormat } from '../useFormat';
import { useFormValues, type FormValues } from '../useFormValues';

export type EntryType = Exclude<DraftType, 'event'>;

export interface EntryForm extends FormValues<EntryFormValues> {
  /** Positive, or null while the text is not an amount. */
  amountMinor: number | null;
  accountId: string | undefined;
  /** Undefined when saving creates a cash account. */
  account: Account | undefined;
  /** Calls `save` when the values are valid, and otherwise shows their errors. */
  submit(save: (entry: VoiceEntry) => Promise<void>): Promise<void>;
}

/** The form in which the user confirms a draft as an expense or as income. */
export function useEntryForm(
  draft: VoiceDraft,
  type: EntryType,
  accountChoices: AccountChoices,
): EntryForm {
  const { locale } = useFormat();
  const defaultCurrency = useDataStore(selectDisplayCurrency);
  const categoryRules = useDataStore((state) => state.categoryRules);
  const rememberedCategories = indexCategoryRules(Object.values(categoryRules));
  const form = useForm({
    resolver: zodResolver(createEntryFormSchema(locale)),
    defaultValues: createEntryFormValues(draft, { defaultCurrency, locale, rememberedCategories }),
  });
  const formValues = useFormValues(form);
  const amountMinor = parseEntryAmount(formValues.values, locale);
  const isIncome = formValues.values.categories[type] === 'income';
  const accountId = selectVoiceAccountId({ ...formValues.values, isIncome }, accountChoices);

  return {
    ...formValues,
    amountMinor,
    accountId,
    account: accountChoices.activeAccounts.find((account) => account.id === accountId),
    submit: (save) =>
      form.handleSubmit(async ({ currency, categories, date, description }) => {
        if (amountMinor === null) return;
        const signedMinor = type === 'expense' ? -amountMinor : amountMinor;
        await save({
          amountMinor: signedMinor,
          currency,
          category: categories[type],
          date,
          description,
        });
      })(),
  };
}
