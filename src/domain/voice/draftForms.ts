import { z } from 'zod';

import { isMoneyKind, type ItemContent } from '../calendar/calendarItem';
import { addMinutes } from '../calendar/dayOrTime';
import { categoryIdSchema } from '../categories/categoryIds';
import type { RememberedCategories } from '../categories/categoryRule';
import { getMerchantKey } from '../categories/getMerchantKey';
import { daySchema } from '../dates/day';
import { formatAmountInput } from '../money/formatMoney';
import { parseAmountInput } from '../money/parseAmountInput';
import { transactionSchema } from '../transactions/transaction';
import type { VoiceDraft } from './voiceDraft';

export const DRAFT_TYPES = ['expense', 'income', 'event'] as const;
export type DraftType = (typeof DRAFT_TYPES)[number];

const entryFieldsSchema = z.object({
  amountText: z.string(),
  currency: z.string(),
  description: z.string().trim().pipe(transactionSchema.shape.description),
  /** One for each direction, so that switching between expense and income loses neither. */
  categories: z.object({ expense: categoryIdSchema, income: categoryIdSchema }),
  date: daySchema,
  chosenAccountId: z.string().nullable(),
});
export type EntryFormValues = z.infer<typeof entryFieldsSchema>;

/** Returns the positive amount in minor units, or null when the text is not one. */
export function parseEntryAmount(
  { amountText, currency }: Pick<EntryFormValues, 'amountText' | 'currency'>,
  locale: string,
): number | null {
  const amountMinor = parseAmountInput({ text: amountText, currency, locale });
  return amountMinor !== null && amountMinor > 0 ? amountMinor : null;
}

export function createEntryFormSchema(locale: string): typeof entryFieldsSchema {
  return entryFieldsSchema.refine((values) => parseEntryAmount(values, locale) !== null, {
    path: ['amountText'],
  });
}

export function getDraftType(draft: VoiceDraft): DraftType {
  if (draft.type === 'event') return 'event';
  return draft.amountMinor < 0 ? 'expense' : 'income';
}

interface EntryContext {
  defaultCurrency: string;
  locale: string;
  rememberedCategories: RememberedCategories;
}

/** Fills the transaction form from either type of draft, because the user can change the type. */
export function createEntryFormValues(draft: VoiceDraft, context: EntryContext): EntryFormValues {
  const { amountMinor, currency = context.defaultCurrency, category = 'other' } = draft;
  const description = draft.type === 'event' ? draft.title : draft.description;
  const expenseCategory = context.rememberedCategories.get(getMerchantKey(description)) ?? category;
  return {
    amountText: amountMinor
      ? formatAmountInput({ amountMinor: Math.abs(amountMinor), currency, locale: context.locale })
      : '',
    currency,
    description,
    categories: {
      expense: expenseCategory === 'income' ? 'other' : expenseCategory,
      income: getDraftType(draft) === 'income' ? category : 'income',
    },
    date: draft.date,
    chosenAccountId: null,
  };
}

/** Fills the calendar item form from either type of draft. */
export function createItemDraft(
  draft: VoiceDraft,
): Partial<ItemContent> & Pick<ItemContent, 'kind'> {
  const { currency, date } = draft;
  if (draft.type === 'transaction') {
    const isIncome = draft.amountMinor > 0;
    return {
      kind: isIncome ? 'payday' : 'bill',
      title: draft.description,
      start: date,
      amountMinor: Math.abs(draft.amountMinor),
      currency,
      category: isIncome ? undefined : draft.category,
    };
  }

  const { kind, title, amountMinor, category, time, durationMinutes } = draft;
  const isTimed = time !== null && !isMoneyKind(kind);
  const start = isTimed ? `${date}T${time}` : date;
  const end = isTimed && durationMinutes ? addMinutes(start, durationMinutes) : undefined;
  return {
    kind,
    title,
    start,
    end,
    rrule: draft.rrule ?? undefined,
    amountMinor,
    currency,
    category,
  };
}
