import type { Day } from '../../../../src/domain/dates/day';
import { OPERATION_CUES, type ConceptId } from './lexicon';
import { hasAnyCue, type ParsedQuestion } from './parseQuestion';

export type Intent =
  | 'advice'
  | 'education'
  | 'spending'
  | 'income'
  | 'savings'
  | 'netWorth'
  | 'budgets'
  | 'goals'
  | 'bills'
  | 'payday'
  | 'afford'
  | 'unknown';

/** Concepts that also name a figure of the user's, so they need "what is" to mean the concept. */
const FIGURE_CONCEPTS: readonly ConceptId[] = [
  'netWorth',
  'budget',
  'savingsRate',
  'cashFlow',
  'mortgage',
];
/** Concepts whose patterns match a whole "how do I" question. */
const HOW_TO_CONCEPTS: readonly ConceptId[] = [
  'savingTips',
  'debtPayoff',
  'budgetRule',
  'emergencyFund',
];

/** Intents whose reply is a total. The others name their subject, or allow any: "afford a bike". */
const TOTAL_INTENTS: readonly Intent[] = ['spending', 'income', 'savings', 'netWorth', 'bills'];

export function isAdviceRequest(question: ParsedQuestion): boolean {
  const { cues, amount, periods, isFullyRecognized } = question;
  if (cues.has('advice') || (cues.has('decision') && cues.has('trade'))) return true;
  const asksWhetherToBuy = cues.has('decision') && cues.has('buy');
  // "Should I buy a laptop for 900?" asks whether it is affordable.
  if (!cues.has('asset')) return asksWhetherToBuy && !amount && !cues.has('afford');
  if (asksWhetherToBuy) return true;
  if (cues.has('explain') || (cues.has('howMuch') && periods.length > 0)) return false;
  if (hasAnyCue(question, 'decision', 'buy', 'trade', 'afford')) return true;
  // Any other remark about an investment is taken as asking for an opinion of it.
  return !isFullyRecognized && !hasAnyCue(question, 'define', 'howMuch', 'outOfScope', 'spending');
}

function isEducationRequest(question: ParsedQuestion): boolean {
  const { cues, concepts, periods, goals, categories } = question;
  const [concept] = concepts;
  if (!concept) return false;
  if (FIGURE_CONCEPTS.includes(concept)) {
    const hasDetail = periods.length > 0 || cues.has('remaining');
    if (hasDetail || (concept === 'budget' && categories.length > 0)) return false;
    return cues.has('firstPerson')
      ? cues.has('explain') && cues.has('define')
      : hasAnyCue(question, 'explain', 'define');
  }
  if (cues.has('explain')) return true;
  if (goals.length > 0 && hasAnyCue(question, 'firstPerson', 'goal', 'remaining', 'howMuch'))
    return false;
  if (HOW_TO_CONCEPTS.includes(concept)) return true;
  if (hasAnyCue(question, 'outOfScope', 'budget') || periods.length > 0) return false;
  return !(
    cues.has('firstPerson') && hasAnyCue(question, 'howMuch', 'define', 'spending', 'debts')
  );
}

function isAboutBills(question: ParsedQuestion, today: Day): boolean {
  const { cues, periods, categories } = question;
  if (periods.some(({ end }) => end < today) || cues.has('spending') || categories.length > 0)
    return false;
  const isFuture = cues.has('upcoming') || periods.some(({ start }) => start > today);
  const asksForAmount =
    cues.has('howMuch') &&
    !question.hasUnknownWords &&
    !hasAnyCue(question, 'income', 'savings', 'payday');
  return cues.has('bills') || (isFuture && (asksForAmount || hasAnyCue(question, 'cost', 'debts')));
}

/** Without a word for spending, the question must be about the user and hold nothing unrelated. */
function impliesSpending(question: ParsedQuestion): boolean {
  const { cues, categories, periods, isCategoryInferred, hasUnknownWords } = question;
  const hasPeriod = periods.length > 0;
  const isAboutUser = cues.has('firstPerson') || hasPeriod;
  const hasOperation = hasAnyCue(question, ...OPERATION_CUES);
  if (cues.has('byCategory')) return isAboutUser || !hasUnknownWords;
  if (cues.has('cost') && isAboutUser)
    return categories.length > 0 || hasOperation || !hasUnknownWords;
  const isClear = cues.has('firstPerson') || !hasUnknownWords;
  if (categories.length === 0) return hasPeriod && (hasOperation || periods.length > 1) && isClear;
  if (isCategoryInferred) return hasPeriod && hasAnyCue(question, 'howMuch', 'compare', 'bills');
  const asksForFigure = cues.has('howMuch') || hasOperation;
  return (hasPeriod && asksForFigure) || (isClear && (hasPeriod || asksForFigure));
}

function classifyCashFlow(question: ParsedQuestion): Intent {
  const { cues, categories, concepts, periods, hasUnknownWords } = question;
  const hasCategory = categories.length > 0;
  // Interest, dividends and the like have no total of their own.
  if (!hasCategory && concepts.some((concept) => !FIGURE_CONCEPTS.includes(concept)))
    return 'unknown';
  if (cues.has('savings')) return 'savings';
  // "What did my salary go on?" asks for the categories of spending.
  if (!hasCategory && cues.has('byCategory') && cues.has('spending')) return 'spending';
  // Income has no categories, so "rent that I received" has no total.
  if (cues.has('income') && hasCategory && !hasAnyCue(question, 'spending', 'cost', 'share'))
    return 'unknown';
  if (cues.has('income') && !hasCategory) {
    // "A programmer's average salary" is not the user's.
    if (hasUnknownWords && !cues.has('firstPerson') && periods.length === 0) return 'unknown';
    return cues.has('spending') ? 'savings' : 'income';
  }
  if ((cues.has('upcoming') && periods.length === 0) || (cues.has('bills') && !hasCategory))
    return 'unknown';
  // "How much should I spend?" asks for a judgement, not for a total.
  if (cues.has('decision') && periods.length === 0 && !hasAnyCue(question, ...OPERATION_CUES))
    return 'unknown';
  const isAnchored =
    hasCategory ||
    periods.length > 0 ||
    hasAnyCue(question, 'firstPerson', 'howMuch', ...OPERATION_CUES);
  if (hasUnknownWords && !isAnchored) return 'unknown';
  if (cues.has('spending') || impliesSpending(question)) return 'spending';
  // "How much …ed last month?" has an unknown direction, so the answer gives both.
  const asksForAmount = cues.has('howMuch') && periods.length > 0 && !hasCategory;
  const isAboutUser = cues.has('firstPerson') || question.isFullyRecognized;
  return asksForAmount && isAboutUser && !cues.has('cost') ? 'savings' : 'unknown';
}

function isAboutGoals(question: ParsedQuestion): boolean {
  const { cues, goals, amount, categories } = question;
  if (cues.has('goal')) return true;
  if (goals.length === 0 || cues.has('budget')) return false;
  // A goal can share its name with a category or a purchase: "Travel", "Bike".
  return (
    hasAnyCue(question, 'savings', 'remaining') ||
    (!amount && categories.length === 0 && !cues.has('spending'))
  );
}

/** The order of the checks is their priority. */
function selectIntent(question: ParsedQuestion, today: Day): Intent {
  const { cues, amount, categories, periods, hasUnknownWords } = question;
  if (isAdviceRequest(question)) return 'advice';
  if (isEducationRequest(question)) return 'education';
  if (hasAnyCue(question, 'outOfScope', 'asset')) return 'unknown';
  if (cues.has('trade') && categories.length === 0) return 'unknown';
  if (isAboutGoals(question)) return 'goals';

  const hasCategory = categories.length > 0;
  const isPast = periods.some(({ end }) => end < today);
  const asksToSpend = hasAnyCue(question, 'afford', 'leftToSpend');
  const asksWhetherToSpend = cues.has('decision') && hasAnyCue(question, 'buy', 'spending');
  if (amount && (asksToSpend || asksWhetherToSpend)) return 'afford';
  if (cues.has('budget')) return 'budgets';
  if (hasCategory && !isPast && hasAnyCue(question, 'leftToSpend', 'remaining')) return 'budgets';
  if (asksToSpend) return 'afford';
  if (isAboutBills(question, today)) return 'bills';
  if (cues.has('payday')) return hasAnyCue(question, 'remaining', 'howMuch') ? 'afford' : 'payday';
  const asksForAssets = cues.has('assets') && !hasAnyCue(question, 'income', 'spending');
  if (asksForAssets || hasAnyCue(question, 'netWorth', 'debts'))
    return hasCategory ? 'unknown' : 'netWorth';

  const asksWhatIsLeft =
    cues.has('remaining') && cues.has('howMuch') && !hasCategory && !hasUnknownWords;
  if (asksWhatIsLeft && !cues.has('savings')) return isPast ? 'savings' : 'afford';
  return classifyCashFlow(question);
}

/** Decides what `question` asks for. A total that ignored a qualifier would be a wrong answer. */
export function classifyQuestion(question: ParsedQuestion, today: Day): Intent {
  const intent = selectIntent(question, today);
  return question.hasUnknownQualifier && TOTAL_INTENTS.includes(intent) ? 'unknown' : intent;
}
