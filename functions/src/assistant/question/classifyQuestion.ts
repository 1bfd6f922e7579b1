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

export function isAdviceRequest(question: ParsedQuestion): boolean {
  const { cues, amount, periods } = question;
  if (cues.has('advice')) return true;
  if (cues.has('decision') && cues.has('trade')) return true;
  // "Should I buy a laptop for 900?" asks whether it is affordable.
  if (cues.has('decision') && cues.has('buy') && (cues.has('asset') || !amount))
    return !cues.has('afford') || cues.has('asset');
  const isAboutPast = cues.has('howMuch') && periods.length > 0;
  return (
    cues.has('asset') &&
    hasAnyCue(question, 'decision', 'buy', 'trade') &&
    !cues.has('explain') &&
    !isAboutPast
  );
}

function isEducationRequest(question: ParsedQuestion): boolean {
  const { cues, concepts, periods, goals } = question;
  const [concept] = concepts;
  if (!concept) return false;
  if (FIGURE_CONCEPTS.includes(concept)) {
    if (periods.length > 0 || cues.has('remaining')) return false;
    return cues.has('firstPerson')
      ? cues.has('explain') && cues.has('define')
      : hasAnyCue(question, 'explain', 'define');
  }
  if (cues.has('explain')) return true;
  if (goals.length > 0 && hasAnyCue(question, 'firstPerson', 'goal', 'remaining', 'howMuch'))
    return false;
  if (HOW_TO_CONCEPTS.includes(concept)) return true;
  if (cues.has('outOfScope') || periods.length > 0) return false;
  return !(
    cues.has('firstPerson') && hasAnyCue(question, 'howMuch', 'define', 'spending', 'debts')
  );
}

function isAboutBills(question: ParsedQuestion, today: Day): boolean {
  const { cues, periods, categories } = question;
  if (periods.some(({ end }) => end < today) || cues.has('spending') || categories.length > 0)
    return false;
  const isFuture = cues.has('upcoming') || periods.some(({ start }) => start > today);
  return cues.has('bills') || (isFuture && hasAnyCue(question, 'cost', 'debts'));
}

function classifyCashFlow(question: ParsedQuestion): Intent {
  const { cues, categories, periods, isCategoryInferred, hasUnknownSubject, hasUnknownWords } =
    question;
  if (
    cues.has('savings') ||
    (cues.has('income') && cues.has('spending') && categories.length === 0)
  )
    return 'savings';
  if (cues.has('income') && categories.length === 0) return 'income';
  if (hasUnknownSubject || cues.has('upcoming') || (cues.has('bills') && categories.length === 0))
    return 'unknown';
  if (hasAnyCue(question, 'spending', 'byCategory')) return 'spending';

  const isAboutUser = cues.has('firstPerson') || periods.length > 0;
  const hasOperation = hasAnyCue(question, ...OPERATION_CUES);
  if (cues.has('cost') && isAboutUser)
    return categories.length > 0 || !hasUnknownWords || hasOperation ? 'spending' : 'unknown';
  if (categories.length === 0)
    return periods.length > 0 && hasOperation && !hasUnknownWords ? 'spending' : 'unknown';
  if (isCategoryInferred) return isAboutUser && cues.has('howMuch') ? 'spending' : 'unknown';
  return (isAboutUser && (cues.has('howMuch') || hasOperation)) ||
    (!hasUnknownWords && (periods.length > 0 || hasOperation || cues.has('howMuch')))
    ? 'spending'
    : 'unknown';
}

/** Decides what `question` asks for. The order of the checks is their priority. */
export function classifyQuestion(question: ParsedQuestion, today: Day): Intent {
  const { cues, goals, amount, categories, periods } = question;
  if (isAdviceRequest(question)) return 'advice';
  if (isEducationRequest(question)) return 'education';
  if (hasAnyCue(question, 'outOfScope', 'asset', 'trade')) return 'unknown';

  const asksToSpend = hasAnyCue(question, 'afford', 'leftToSpend');
  if (
    cues.has('goal') ||
    (goals.length > 0 &&
      !amount &&
      !hasAnyCue(question, 'spending', 'budget') &&
      categories.length === 0)
  )
    return 'goals';
  if (
    goals.length > 0 &&
    hasAnyCue(question, 'savings', 'remaining') &&
    !hasAnyCue(question, 'spending', 'budget')
  )
    return 'goals';
  if (amount && (asksToSpend || (cues.has('decision') && hasAnyCue(question, 'buy', 'spending'))))
    return 'afford';
  if (cues.has('budget')) return 'budgets';
  if (categories.length > 0 && (cues.has('leftToSpend') || cues.has('remaining'))) return 'budgets';
  if (isAboutBills(question, today) && !asksToSpend) return 'bills';
  if (asksToSpend) return 'afford';
  if (cues.has('payday')) return hasAnyCue(question, 'remaining', 'howMuch') ? 'afford' : 'payday';
  if (hasAnyCue(question, 'netWorth', 'debts', 'assets'))
    return categories.length === 0 ? 'netWorth' : 'unknown';
  if (
    cues.has('remaining') &&
    cues.has('howMuch') &&
    !question.hasUnknownWords &&
    !cues.has('savings')
  ) {
    return periods.some(({ end }) => end < today) ? 'savings' : 'afford';
  }
  return classifyCashFlow(question);
}
