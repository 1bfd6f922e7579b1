import type { GoalAggregate } from '../../../../src/domain/assistant/aggregates';
import type { Figure, Reply } from '../../../../src/domain/assistant/chatMessage';
import type { ParsedQuestion } from '../question/parseQuestion';
import { createAnswer, createDecline, MAX_FIGURE_COUNT, type ReplyContext } from './replyContext';

type GoalLabelKey = 'goalLeftLabel' | 'goalSavedLabel' | 'goalTargetLabel' | 'goalMonthlyLabel';

export interface GoalFigures {
  remainder: Figure;
  saved: Figure;
  target: Figure;
  monthly: Figure | undefined;
  text: string;
}

export function createGoalFigures(context: ReplyContext, goal: GoalAggregate): GoalFigures {
  const { name, currency, targetMinor, savedMinor, monthlyMinor } = goal;
  const createFigure = (key: GoalLabelKey, amountMinor: number): Figure =>
    context.createFigure({
      label: context.translate(key, { name }),
      amountMinor,
      currency,
      source: 'goals',
    });
  const remainder = createFigure('goalLeftLabel', Math.max(0, targetMinor - savedMinor));
  return {
    remainder,
    saved: createFigure('goalSavedLabel', savedMinor),
    target: createFigure('goalTargetLabel', targetMinor),
    monthly: monthlyMinor ? createFigure('goalMonthlyLabel', monthlyMinor) : undefined,
    text: context.translate(remainder.amountMinor === 0 ? 'goalReached' : 'goalLeft', {
      name,
      amount: remainder.amountText,
    }),
  };
}

function answerGoal(context: ReplyContext, goal: GoalAggregate): Reply {
  const { remainder, saved, target, monthly, text } = createGoalFigures(context, goal);
  const { deadline } = goal;
  const deadlineText =
    remainder.amountMinor > 0 &&
    deadline !== undefined &&
    context.translate(monthly ? 'goalMonthly' : 'goalDeadline', {
      day: context.formatDay(deadline),
      amount: monthly?.amountText ?? '',
    });
  return createAnswer(
    context,
    [
      text,
      context.translate('goalSaved', { saved: saved.amountText, target: target.amountText }),
      deadlineText,
    ],
    [remainder, saved, target, ...(monthly ? [monthly] : [])],
  );
}

/** Answers about the goals that the question names, or about all of them. */
export function answerGoals(context: ReplyContext, question: ParsedQuestion): Reply {
  const goals = question.goals.length > 0 ? question.goals : context.aggregates.goals;
  const [firstGoal] = goals;
  if (!firstGoal) return createDecline(context, context.translate('noGoal'));
  if (goals.length === 1) return answerGoal(context, firstGoal);

  const listed = goals.slice(0, MAX_FIGURE_COUNT).map((goal) => createGoalFigures(context, goal));
  const includesSaved = listed.length * 2 <= MAX_FIGURE_COUNT;
  return createAnswer(
    context,
    [
      ...listed.map(({ text }) => text),
      listed.length < goals.length && context.translate('moreGoals'),
    ],
    listed.flatMap(({ remainder, saved }) => (includesSaved ? [remainder, saved] : [remainder])),
  );
}
