import { z } from 'zod';

import { categoryIdSchema } from '../categories/categoryIds';
import { daySchema } from '../dates/day';
import { localDateTimeSchema, timeZoneSchema } from '../dates/timeZone';
import {
  amountMinorSchema,
  currencySchema,
  epochMsSchema,
  idSchema,
  MAX_TITLE_LENGTH,
  noteSchema,
  reminderOffsetsSchema,
  titleSchema,
} from '../validation/fields';
import { isSupportedRrule } from './recurrenceRule';

export const ITEM_KINDS = ['bill', 'subscription', 'payday', 'appointment', 'reminder'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

const dayOrTimeSchema = z.union([daySchema, localDateTimeSchema]);

/** The fields in which one occurrence may differ from its series. */
export const itemDetailsSchema = z.object({
  title: titleSchema,
  /** A day when `allDay`, otherwise a local time in `timeZone`. Money kinds are always all-day. */
  start: dayOrTimeSchema,
  /** In the format of `start`. An all-day `end` is inclusive. */
  end: dayOrTimeSchema.optional(),
  allDay: z.boolean(),
  timeZone: timeZoneSchema.optional(),
  /** Unsigned: the kind gives the direction. Absent when the amount is not known yet. */
  amountMinor: amountMinorSchema.positive().optional(),
  currency: currencySchema.optional(),
  accountId: idSchema.optional(),
  category: categoryIdSchema.optional(),
  note: noteSchema.optional(),
  reminderOffsets: reminderOffsetsSchema,
});
export type ItemDetails = z.infer<typeof itemDetailsSchema>;

/** The fields that the user chooses. */
export const itemContentSchema = itemDetailsSchema.extend({
  kind: z.enum(ITEM_KINDS),
  rrule: z.string().max(200).refine(isSupportedRrule).optional(),
  /** Overrides the account's `isBusiness`. */
  isBusiness: z.boolean().optional(),
  /** Identifies the merchant whose transactions pay this item. */
  merchantKey: z.string().max(MAX_TITLE_LENGTH).optional(),
});
export type ItemContent = z.infer<typeof itemContentSchema>;

const exceptionSchema = itemDetailsSchema.partial().extend({
  isDeleted: z.boolean().optional(),
  /** Optional fields that the series has and this occurrence does not. */
  removedFields: z.array(itemDetailsSchema.keyof()).optional(),
});
export type OccurrenceException = z.infer<typeof exceptionSchema>;

const paymentSchema = z.object({
  paidAtMs: epochMsSchema,
  /** The unsigned amount that was paid, which replaces the expected amount. */
  amountMinor: amountMinorSchema.positive().optional(),
  currency: currencySchema.optional(),
  transactionId: idSchema.optional(),
  /** The transaction was created for this payment, not linked to it. */
  isRecorded: z.boolean().optional(),
  /** Bill matching set this payment, not the user. */
  isAutomatic: z.boolean().optional(),
});
export type Payment = z.infer<typeof paymentSchema>;

/**
 * Per-occurrence data is keyed by the occurrence's original day: the day that `rrule` generates,
 * even when an exception moves it. Entries are written singly, so two devices' changes merge.
 */
export const calendarItemSchema = itemContentSchema.extend({
  id: idSchema,
  createdAtMs: epochMsSchema,
  /** The local day on which the series was created. Earlier occurrences are never overdue. */
  createdDate: daySchema,
  paidOccurrences: z.array(daySchema),
  payments: z.record(daySchema, paymentSchema).optional(),
  /** How often each occurrence's payment was cleared; part of its recorded transaction's id. */
  paymentRevisions: z.record(daySchema, z.int().nonnegative()).optional(),
  exceptions: z.record(daySchema, exceptionSchema).optional(),
  /** On an item created by an "all future" edit: the id of the first item of its series. */
  seriesId: idSchema.optional(),
  /** With `seriesId`: the day from which this item replaces the earlier items of the series. */
  splitDate: daySchema.optional(),
  /** On an item that an edit moved to other days: the schedule that it replaced. */
  previousSchedule: itemContentSchema.pick({ start: true, rrule: true }).optional(),
});
export type CalendarItem = z.infer<typeof calendarItemSchema>;

export function isMoneyKind(kind: ItemKind): boolean {
  return kind === 'bill' || kind === 'subscription' || kind === 'payday';
}

/** Whether the kind is money out, and so can be due or overdue. */
export function isPayableKind(kind: ItemKind): boolean {
  return kind === 'bill' || kind === 'subscription';
}

export function getSeriesId(item: CalendarItem): string {
  return item.seriesId ?? item.id;
}
