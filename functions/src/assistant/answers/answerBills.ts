import type { Figure, Reply } from '../../../../src/domain/assistant/chatMessage';
import {
  addDays,
  addMonths,
  getLastDay,
  getMonth,
  type DayRange,
} from '../../../../src/domain/dates/day';
import type { ParsedQuestion } from '../question/parseQuestion';
import { createSumFigure } from './answerTotal';
import { createAnswer, createDecline, MAX_FIGURE_COUNT, type ReplyContext } from './replyContext';

const DEFAULT_DAY_COUNT = 30;

export interface BillFigures {
  total: Figure;
  overdue: Figure | undefined;
  days: Figure[];
}

/** Overdue bills count only when `range` has started. */
export function createBillFigures(context: ReplyContext, range: DayRange): BillFigures {
  const { today, upcomingBills } = context.aggregates;
  const figures = upcomingBills
    .filter(({ date }) => date <= range.end && (range.start <= today || date >= range.start))
    .map(({ date, amountMinor }) =>
      context.createFigure({
        label: context.translate('billDayLabel', { day: context.formatDay(date) }),
        amountMinor,
        source: 'bills',
        range: { start: date, end: date },
      }),
    );
  const overdueDays = figures.filter((figure) => figure.range && figure.range.end < today);
  const totalLabel = context.translate('billsLabel', { day: context.formatDay(range.end) });
  return {
    total: createSumFigure(context, figures, { label: totalLabel, source: 'bills' }),
    overdue:
      overdueDays.length > 0
        ? createSumFigure(context, overdueDays, {
            label: context.translate('overdueLabel'),
            source: 'bills',
          })
        : undefined,
    days: figures.filter((figure) => !overdueDays.includes(figure)),
  };
}

export function getDefaultBillRange({ aggregates: { today } }: ReplyContext): DayRange {
  const [end = today] = [
    addDays(today, DEFAULT_DAY_COUNT),
    getLastDay(addMonths(getMonth(today), 1)),
  ].sort();
  return { start: today, end };
}

export function answerBills(
  context: ReplyContext,
  { cues, periods, hasUnresolvedPeriod }: ParsedQuestion,
): Reply {
  const { today, nextPayday } = context.aggregates;
  if (cues.has('payday') && !nextPayday) return answerPayday(context);
  const paydayRange =
    cues.has('payday') && nextPayday ? { start: today, end: addDays(nextPayday, -1) } : undefined;
  const range = paydayRange ?? periods[0] ?? getDefaultBillRange(context);
  if (
    hasUnresolvedPeriod ||
    periods.length > 1 ||
    range.end > getLastDay(addMonths(getMonth(today), 1))
  ) {
    return createDecline(context, context.translate('billsOutOfRange'));
  }

  const { total, overdue, days } = createBillFigures(context, range);
  const period = context.formatRange({
    start: range.start < today ? today : range.start,
    end: range.end,
  });
  const [next] = days;
  if (!next && !overdue)
    return createAnswer(context, [context.translate('noBills', { period })], [total]);
  return createAnswer(
    context,
    [
      context.translate('bills', { period, amount: total.amountText }),
      !!overdue && context.translate('billsOverdue', { amount: overdue.amountText }),
      !!next?.range &&
        context.translate('billsNext', {
          amount: next.amountText,
          day: context.formatDay(next.range.start),
        }),
    ],
    [total, ...(overdue ? [overdue] : []), ...days].slice(0, MAX_FIGURE_COUNT),
  );
}

export function answerPayday(context: ReplyContext): Reply {
  const { nextPayday } = context.aggregates;
  if (!nextPayday) return createDecline(context, context.translate('noPayday'));
  return createAnswer(
    context,
    [context.translate('payday', { day: context.formatDay(nextPayday) })],
    [],
  );
}
