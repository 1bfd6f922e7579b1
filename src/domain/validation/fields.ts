import { z } from 'zod';

// firestore.rules enforces the same limits.
export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2_000;
export const MAX_AMOUNT_MINOR = 1e15;
export const MAX_REMINDER_COUNT = 10;

/** A document id that is safe as one Firestore path segment. */
export const idSchema = z.string().regex(/^(?!__)[\w-]{1,200}$/);
export const amountMinorSchema = z.int().min(-MAX_AMOUNT_MINOR).max(MAX_AMOUNT_MINOR);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const countrySchema = z.string().regex(/^[A-Z]{2}$/);
export const epochMsSchema = z.int().nonnegative();
export const titleSchema = z.string().min(1).max(MAX_TITLE_LENGTH);
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);
export const cardLast4Schema = z.string().regex(/^\d{4}$/);
/** Minutes before the start of a calendar item. */
export const reminderOffsetsSchema = z.array(z.int().nonnegative()).max(MAX_REMINDER_COUNT);
