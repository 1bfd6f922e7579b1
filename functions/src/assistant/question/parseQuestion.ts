import type { Aggregates, GoalAggregate } from '../../../../src/domain/assistant/aggregates';
import { isSpendingCategory, type CategoryId } from '../../../../src/domain/categories/categoryIds';
import type { Language } from '../../../../src/domain/users/user';
import { findCategories } from '../../language/findCategories';
import { findKeywords, hasMatch } from '../../language/matchPatterns';
import {
  consumeAmounts,
  findBareAmounts,
  type SpokenAmount,
} from '../../language/money/consumeAmounts';
import {
  CONSUMED_MARK,
  createUtterance,
  type Span,
  type Utterance,
} from '../../language/utterance';
import { consumePeriods, type ConsumedPeriods } from './consumePeriods';
import { findGoals } from './findGoals';
import { getLexicon } from './getLexicon';
import { hasUnknownQualifier } from './hasUnknownQualifier';
import type { ConceptId, Cue, SpendingCategory } from './lexicon';

/** What was recognized in a question, before it is classified. */
export interface ParsedQuestion extends ConsumedPeriods {
  cues: ReadonlySet<Cue>;
  concepts: ConceptId[];
  categories: CategoryId[];
  /** The categories were inferred from a thing in them, such as coffee. */
  isCategoryInferred: boolean;
  /** It names a thing or a shop in its categories, whose total is then too broad. */
  hasCategoryMember: boolean;
  goals: GoalAggregate[];
  amount: SpokenAmount | undefined;
  /** It narrows its figure by something that the aggregates do not hold: a shop, a place, a person. */
  hasUnknownQualifier: boolean;
  /** It compares with its only period, not that period with another. */
  hasBaselinePeriod: boolean;
  /** A long word was not recognized. */
  hasUnknownWords: boolean;
  /** Nothing but short function words is left unrecognized. */
  isFullyRecognized: boolean;
}

const DEFAULT_FIRST_DAY_OF_WEEK = 1;
const SHORT_WORD = /[a-z]{3}|[一-鿿]{2}|[ァ-ヶ]{3}/;
const CONTENT_WORD = /[a-z]{6}|[ァ-ヶ]{3}|[一-鿿]{3}/;

function consumeSpans(utterance: Utterance, spans: readonly Span[]): void {
  const characters = utterance.text.split('');
  for (const { start, end } of spans) characters.fill(CONSUMED_MARK, start, end);
  utterance.text = characters.join('');
}

/** "Electricity bill" names a category, so its month is a past one. */
function hasCategoryOutsideSpans(utterance: Utterance, spans: readonly Span[]): boolean {
  const remainder = { ...utterance };
  consumeSpans(remainder, spans);
  return findCategories(remainder).some(isSpendingCategory);
}

function listUnique<Value>(values: readonly Value[]): Value[] {
  return [...new Set(values)];
}

export function parseQuestion(
  question: string,
  language: Language,
  aggregates: Aggregates,
): ParsedQuestion {
  const lexicon = getLexicon(language);
  const utterance = createUtterance(
    lexicon.compoundHeads ? question.replace(lexicon.compoundHeads, '·') : question,
    language,
  );
  const concepts = listUnique(findKeywords(utterance, lexicon.concepts).map(({ key }) => key));
  const allKeywords = findKeywords<Cue | SpendingCategory>(utterance, {
    ...lexicon.cues,
    ...lexicon.categories,
  });
  const hasKeyword = (cue: Cue): boolean => allKeywords.some(({ key }) => key === cue);

  const isAboutBills =
    hasKeyword('bills') &&
    !allKeywords.some(
      ({ key }) => key === 'spending' || key === 'cost' || key in lexicon.categories,
    ) &&
    !hasCategoryOutsideSpans(utterance, allKeywords);

  const amounts = consumeAmounts(utterance, aggregates.currency);
  const consumedPeriods = consumePeriods(utterance, lexicon.periods, {
    today: aggregates.today,
    firstDayOfWeek: aggregates.firstDayOfWeek ?? DEFAULT_FIRST_DAY_OF_WEEK,
    isFuture: hasKeyword('upcoming') || isAboutBills,
    // "The difference between" is a cue for an explanation too.
    isComparison: hasKeyword('compare') || hasKeyword('explain'),
  });
  const hasBaselinePeriod = hasMatch(utterance, lexicon.periods.baseline);
  // "Next" in "next month" is part of the period and no cue.
  const keywords = allKeywords.filter(
    ({ start, end }) =>
      utterance.text[start] !== CONSUMED_MARK || utterance.text[end - 1] !== CONSUMED_MARK,
  );
  const keys = listUnique(keywords.map(({ key }) => key));
  const cues = new Set(keys.filter((key): key is Cue => key in lexicon.cues));
  const namedCategories = keys.filter((key): key is SpendingCategory => key in lexicon.categories);

  const bareAmounts = findBareAmounts(utterance, aggregates.currency).sort(
    (a, b) => b.amountMinor - a.amountMinor,
  );
  consumeSpans(
    utterance,
    keywords.filter(({ key }) => key !== 'firstPerson'),
  );
  // "Which category hit my wallet most?" asks for a category, so no word in it implies one.
  const asksForCategory = cues.has('byCategory') && cues.has('highest');
  const categories: CategoryId[] =
    namedCategories.length > 0 || asksForCategory
      ? namedCategories
      : findCategories(utterance).filter(isSpendingCategory);
  const isFullyRecognized = !SHORT_WORD.test(utterance.text);
  const hasUnknownWords = CONTENT_WORD.test(utterance.text);
  const memberKeywords = findKeywords(utterance, utterance.vocabulary.categories).filter(
    ({ key }) => categories.includes(key),
  );
  consumeSpans(utterance, memberKeywords);

  return {
    ...consumedPeriods,
    cues,
    concepts,
    categories,
    isCategoryInferred: categories.length > namedCategories.length,
    hasCategoryMember: memberKeywords.length > 0,
    goals: findGoals(question, aggregates.goals, cues.has('goal')),
    amount: amounts[0] ?? bareAmounts[0],
    hasUnknownQualifier: cues.has('thirdParty') || hasUnknownQualifier(utterance, lexicon),
    hasBaselinePeriod,
    isFullyRecognized,
    hasUnknownWords,
  };
}

export function hasAnyCue({ cues }: ParsedQuestion, ...candidates: readonly Cue[]): boolean {
  return candidates.some((cue) => cues.has(cue));
}
