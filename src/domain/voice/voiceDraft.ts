import type { ItemKind } from '../calendar/calendarItem';
import type { CategoryId } from '../categories/categoryIds';
import type { Day } from '../dates/day';

/** Something that was said and that the draft does not hold, so the user is asked to check it. */
export type DraftWarning = 'several-amounts' | 'unsupported-repeat' | 'business-day';

export interface VoiceTransactionDraft {
  type: 'transaction';
  /** Negative is money out. */
  amountMinor: number;
  currency: string;
  category: CategoryId;
  date: Day;
  description: string;
  warning?: DraftWarning;
}

export interface VoiceEventDraft {
  type: 'event';
  kind: ItemKind;
  /** Empty when the sentence named nothing: "remind me at 5". */
  title: string;
  /** The first occurrence. */
  date: Day;
  /** `HH:mm`, or null for an all-day item. */
  time: string | null;
  durationMinutes?: number;
  rrule: string | null;
  /** Unsigned. */
  amountMinor?: number;
  currency?: string;
  category?: CategoryId;
  warning?: DraftWarning;
}

export type VoiceDraft = VoiceTransactionDraft | VoiceEventDraft;
export type VoiceParseResult = VoiceDraft | { type: 'unrecognized' };
