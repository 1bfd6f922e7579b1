import { OPERATION_CUES, TOPIC_CUES } from './lexicon';
import { hasAnyCue, type ParsedQuestion } from './parseQuestion';

/** Whether `question` leaves out parts that an earlier question supplies: "and last month?". */
export function isFollowUp(question: ParsedQuestion): boolean {
  const { cues, periods, categories, goals, amount, hasUnknownWords } = question;
  if (hasAnyCue(question, ...TOPIC_CUES)) return cues.has('followUp');
  if (categories.length > 0)
    return cues.has('followUp') || (periods.length === 0 && !cues.has('howMuch'));
  if (goals.length > 0) return false;
  const hasDetail =
    periods.length > 0 || amount !== undefined || hasAnyCue(question, ...OPERATION_CUES);
  return hasDetail && !hasUnknownWords;
}

/** Fills what `question` leaves out from `previous`. */
export function resolveFollowUp(
  question: ParsedQuestion,
  previous: ParsedQuestion,
): ParsedQuestion {
  const { cues, periods, categories } = question;
  if (hasAnyCue(question, ...TOPIC_CUES)) {
    const keepsPeriods =
      periods.length === 0 && hasAnyCue(question, 'spending', 'income', 'savings');
    return keepsPeriods ? { ...question, periods: previous.periods } : question;
  }

  const operationCues: readonly string[] = hasAnyCue(question, ...OPERATION_CUES)
    ? OPERATION_CUES
    : [];
  const inheritedCues = [...previous.cues].filter((cue) => !operationCues.includes(cue));
  const keepsPeriods =
    periods.length === 0 ? !cues.has('average') : cues.has('compare') && periods.length === 1;
  const subject = categories.length > 0 ? question : previous;
  return {
    ...question,
    cues: new Set([...inheritedCues, ...cues]),
    periods: keepsPeriods ? [...previous.periods, ...periods] : periods,
    categories: subject.categories,
    isCategoryInferred: subject.isCategoryInferred,
    hasCategoryMember: subject.hasCategoryMember,
    goals: previous.goals,
  };
}
