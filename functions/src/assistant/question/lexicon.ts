import type { CategoryId } from '../../../../src/domain/categories/categoryIds';
import type { Patterns } from '../../language/vocabulary';
import type englishConcepts from '../texts/en/concepts.json';

export type ConceptId = keyof typeof englishConcepts;
export type SpendingCategory = Exclude<CategoryId, 'income' | 'transfer'>;

/** What a question can be about. */
export const TOPIC_CUES = [
  'spending',
  'income',
  'savings',
  'netWorth',
  'assets',
  'debts',
  'budget',
  'goal',
  'bills',
  'payday',
  'afford',
  'leftToSpend',
] as const;

/** What to compute from income or spending. */
export const OPERATION_CUES = [
  'average',
  'usual',
  'highest',
  'lowest',
  'byMonth',
  'byCategory',
  'compare',
  'share',
] as const;

export type Cue =
  | (typeof TOPIC_CUES)[number]
  | (typeof OPERATION_CUES)[number]
  /** Asks for investment advice by itself: "a good buy". */
  | 'advice'
  /** Asks for a judgement: "should", "worth it", "go up". */
  | 'decision'
  | 'asset'
  | 'buy'
  /** Selling, investing or borrowing. */
  | 'trade'
  /** Asks for an explanation beyond doubt: "how does it work". */
  | 'explain'
  /** "What is", which also starts "what is my net worth". */
  | 'define'
  | 'firstPerson'
  | 'howMuch'
  /** Means spending only in a question about the user: "cost", "pay". */
  | 'cost'
  | 'remaining'
  | 'upcoming'
  /** Starts an elliptical question: "and", "what about". */
  | 'followUp'
  /** Asks for what the aggregates do not hold, such as a merchant, a price or an action. */
  | 'outOfScope'
  /** Another person, whose money the aggregates do not hold or do not separate. */
  | 'thirdParty'
  /** Means nothing here, and hides the shorter cues and category words inside it. */
  | 'neutral';

/** Periods beyond the month names and the offsets of the shared vocabulary. */
export interface PeriodLexicon {
  monthName: Patterns;
  currentMonth: Patterns;
  currentYear: Patterns;
  /** The last `{count}` `{unit}`, or with `{half}` the last half year. */
  trailing: Patterns;
  /** The next `{count}` `{unit}`. */
  leading: Patterns;
  /** The quarter or half year numbered `{day}`. */
  quarter: Patterns;
  halfYear: Patterns;
  /** Keyed by the offset from the current quarter. */
  quarterOffsets: Record<number, Patterns>;
  /** Joins two periods into a range. `\0` is a period. */
  range: Patterns;
  /** Makes a period the one to compare with: "than last month". */
  baseline: Patterns;
  since: Patterns;
  /** Has no exact days: "last summer". */
  vague: Patterns;
}

/** The words of questions in one language. A match inside a longer match is ignored. */
export interface Lexicon {
  cues: Record<Cue, Patterns>;
  /** Words for a whole category. Words for one thing in it come from the shared vocabulary. */
  categories: Record<SpendingCategory, Patterns>;
  periods: PeriodLexicon;
  /** A qualifier that is left once the known words are `\0`: "on my dog", "in town". */
  unknownSubject: Patterns;
  /** A capital letter then does not mark a name. */
  capitalizesNouns?: boolean;
  /** The positions at which a compound is split with `·`, so that both of its words are found. */
  compoundHeads?: RegExp;
  /** A question about several concepts gets the first two. */
  concepts: Record<ConceptId, Patterns>;
}
