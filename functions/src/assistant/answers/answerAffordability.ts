import type { Figure, Reply } from '../../../../src/domain/assistant/chatMessage';
import type { ParsedQuestion } from '../question/parseQuestion';
import { createBillFigures } from './answerBills';
import { createMetricFigure, declineMissingData, getCurrentMonthRange } from './cashFlowFigures';
import { createAnswer, createDecline, MAX_FIGURE_COUNT, type ReplyContext } from './replyContext';

export function createLeftToSpendFigures(context: ReplyContext): Figure[] {
  const { amounts = [] } = context.aggregates.leftToSpend ?? {};
  const name = context.translate('leftToSpendLabel');
  return amounts.slice(0, MAX_FIGURE_COUNT - 2).map((amount) =>
    context.createFigure({
      ...amount,
      label:
        amounts.length > 1
          ? context.translate('figureLabel', { name, detail: amount.currency })
          : name,
      source: 'leftToSpend',
    }),
  );
}

/** Without "Left to spend" there is no verdict, only the month's figures. */
function describeMonth(context: ReplyContext): Reply {
  const range = getCurrentMonthRange(context.aggregates);
  const income = createMetricFigure(context, { type: 'income', categories: [] }, range);
  const spending = createMetricFigure(context, { type: 'spending', categories: [] }, range);
  const bills = createBillFigures(context, range).total;
  const sentences = [
    context.translate('noLeftToSpend'),
    context.translate('cashFlow', {
      period: context.describeRange(range),
      income: income.amountText,
      spending: spending.amountText,
    }),
    context.translate('bills', { period: context.formatRange(range), amount: bills.amountText }),
  ];
  return (
    declineMissingData(context, [range]) ??
    createAnswer(context, sentences, [income, spending, bills])
  );
}

/** Answers "how much can I spend?" and "can I afford 300?". */
export function answerAffordability(
  context: ReplyContext,
  { amount, periods }: ParsedQuestion,
): Reply {
  const { leftToSpend, today } = context.aggregates;
  if (!leftToSpend) return describeMonth(context);
  if (periods.some(({ start, end }) => end < today || start > leftToSpend.endDay)) {
    return createDecline(context, context.translate('currentOnly'));
  }

  const figures = createLeftToSpendFigures(context);
  const leftText = context.translate('leftToSpend', {
    amount: context.formatList(figures.map(({ amountText }) => amountText)),
    day: context.formatDay(leftToSpend.endDay),
  });
  const left = figures.find((figure) => figure.currency === amount?.currency);
  if (!amount || !left) {
    const currency = figures.map((figure) => figure.currency).join('/');
    return createAnswer(
      context,
      [leftText, !!amount && context.translate('affordOtherCurrency', { currency })],
      figures,
    );
  }

  const afterMinor = left.amountMinor - amount.amountMinor;
  const verdict = afterMinor < 0 ? 'affordNo' : 'affordYes';
  const price = context.createFigure({
    ...left,
    label: context.translate('priceLabel'),
    amountMinor: amount.amountMinor,
  });
  const after = context.createFigure({
    ...left,
    label: context.translate(`${verdict}Label`),
    amountMinor: Math.abs(afterMinor),
  });
  return createAnswer(
    context,
    [context.translate(verdict, { price: price.amountText, amount: after.amountText }), leftText],
    [...figures, price, after],
  );
}
