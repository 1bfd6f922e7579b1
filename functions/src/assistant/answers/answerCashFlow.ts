import type { Reply } from '../../../../src/domain/assistant/chatMessage';
import { getYear, type DayRange } from '../../../../src/domain/dates/day';
import { createYearPeriod } from '../../../../src/domain/spending/period';
import {
  createTrailingRange,
  isSameRange,
  isSingleMonth,
  isWholeMonths,
} from '../question/monthRanges';
import { hasAnyCue, type ParsedQuestion } from '../question/parseQuestion';
import { answerAverage, compareWithAverage } from './answerAverage';
import { compareCategories, comparePeriods, getAdjacentRange } from './answerComparison';
import { rankCategories, rankMonths } from './answerRanking';
import { answerPeriodTotals, answerTotal } from './answerTotal';
import { declineMissingData, getCurrentMonthRange, type Metric } from './cashFlowFigures';
import { createDecline, type ReplyContext } from './replyContext';

const DEFAULT_AVERAGE_MONTH_COUNT = 12;

/** "More than in May" compares the current month with May. "More in May" compares May with April. */
function listComparedRanges(
  { periods, hasBaselinePeriod }: ParsedQuestion,
  { aggregates }: ReplyContext,
): DayRange[] {
  const [period] = periods;
  if (!period || !hasBaselinePeriod) return periods;
  if (isSingleMonth(period)) return [getCurrentMonthRange(aggregates), period];
  const isYear = isSameRange(period, createYearPeriod(getYear(period.start)));
  return [
    isYear ? createYearPeriod(getYear(aggregates.today)) : getAdjacentRange(period, 1),
    period,
  ];
}

function selectAnswer(context: ReplyContext, question: ParsedQuestion, metric: Metric): Reply {
  const { cues, periods } = question;
  const currentMonth = getCurrentMonthRange(context.aggregates);
  const [range = currentMonth] = periods;
  const longRange =
    periods.find((period) => isWholeMonths(period) && !isSingleMonth(period)) ??
    createTrailingRange(context.aggregates.today, DEFAULT_AVERAGE_MONTH_COUNT);
  const order = cues.has('lowest') ? 'lowest' : 'highest';
  const isRanking = hasAnyCue(question, 'highest', 'lowest');

  if (cues.has('byMonth') && periods.length < 2)
    return rankMonths(context, metric, longRange, order);
  if (hasAnyCue(question, 'average', 'usual') && !isRanking) {
    if (!periods.every(isWholeMonths))
      return createDecline(context, context.translate('unresolvedPeriod'));
    const month = periods.find(isSingleMonth) ?? (cues.has('compare') ? currentMonth : undefined);
    return month
      ? compareWithAverage(context, metric, month, longRange)
      : answerAverage(context, metric, longRange);
  }

  const decline = declineMissingData(context, periods.length > 0 ? periods : [range]);
  if (decline) return decline;
  const isComparison = cues.has('compare') || isRanking;
  if ((isComparison || cues.has('explain')) && periods.length === 2)
    return comparePeriods(context, metric, periods);
  if (periods.length > 1) return answerPeriodTotals(context, metric, periods);
  if (isComparison && metric.categories.length === 2)
    return compareCategories(context, metric, range);
  const isAllSpending = metric.type === 'spending' && metric.categories.length === 0;
  if (isAllSpending && (isRanking || cues.has('byCategory')))
    return rankCategories(context, range, order);
  if (isRanking && !periods.some(isSingleMonth))
    return rankMonths(context, metric, longRange, order);
  // "More than I earned" and "more than 200" compare with no other period.
  const hasOwnBaseline =
    question.amount !== undefined || (cues.has('income') && cues.has('spending'));
  if (cues.has('compare') && !hasOwnBaseline)
    return comparePeriods(context, metric, listComparedRanges(question, context));

  const shareOf = cues.has('income') ? 'income' : 'spending';
  return answerTotal(
    context,
    metric,
    range,
    cues.has('share') && metric.categories.length > 0 ? shareOf : undefined,
  );
}

/** Answers about spending, income or what is left of income. */
export function answerCashFlow(
  context: ReplyContext,
  question: ParsedQuestion,
  type: Metric['type'],
): Reply {
  if (question.hasUnresolvedPeriod)
    return createDecline(context, context.translate('unresolvedPeriod'));

  const categories = type === 'spending' ? question.categories : [];
  const reply = selectAnswer(context, question, { type, categories });
  const needsNote = reply.type === 'answer' && categories.length > 0 && question.hasCategoryMember;
  return needsNote
    ? { ...reply, text: context.joinSentences([context.translate('categoriesOnly'), reply.text]) }
    : reply;
}
