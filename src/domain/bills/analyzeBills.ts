import type { BillSource } from './billSource';
import { detectRecurring } from './detectRecurring';
import { type PaymentMatches, matchPayments } from './matchPayments';
import type { RecurringSuggestion } from './recurringSuggestion';
import type { Steps } from './steps';

export interface BillAnalysis {
  matches: PaymentMatches;
  suggestions: RecurringSuggestion[];
}

/** Matches transactions to the calendar, then looks for recurring ones among the rest. */
export function* analyzeBills(source: BillSource): Steps<BillAnalysis> {
  const matches = yield* matchPayments(source);
  const suggestions = yield* detectRecurring(source, [...matches.clear, ...matches.doubtful]);
  return { matches, suggestions };
}
