import type { Figure, Reply } from '../../../../src/domain/assistant/chatMessage';
import { includesDay } from '../question/monthRanges';
import type { ParsedQuestion } from '../question/parseQuestion';
import { createAnswer, createDecline, MAX_FIGURE_COUNT, type ReplyContext } from './replyContext';

type Side = 'netWorth' | 'assets' | 'debts';

/** Returns one figure, or one for each currency where the plan has no single total. */
export function createBalanceFigures(context: ReplyContext, side: Side): Figure[] {
  const { netWorth, netWorthByCurrency = [], currency } = context.aggregates;
  const name = context.translate(`${side}Label`);
  const entries = netWorth ? [{ ...netWorth, currency }] : netWorthByCurrency;
  return entries.map(({ assetsMinor, liabilitiesMinor, ...entry }) =>
    context.createFigure({
      label: netWorth ? name : context.translate('figureLabel', { name, detail: entry.currency }),
      amountMinor: {
        netWorth: assetsMinor - liabilitiesMinor,
        assets: assetsMinor,
        debts: liabilitiesMinor,
      }[side],
      currency: entry.currency,
      source: 'netWorth',
    }),
  );
}

function selectSide({ cues }: ParsedQuestion): Side {
  if (cues.has('netWorth') || (cues.has('assets') && cues.has('debts'))) return 'netWorth';
  return cues.has('debts') ? 'debts' : 'assets';
}

export function answerNetWorth(context: ReplyContext, question: ParsedQuestion): Reply {
  const { today, netWorth } = context.aggregates;
  if (
    question.hasUnresolvedPeriod ||
    question.periods.some((period) => !includesDay(period, today))
  ) {
    return createDecline(context, context.translate('currentOnly'));
  }
  const side = selectSide(question);
  const figures = createBalanceFigures(context, side).slice(0, MAX_FIGURE_COUNT);
  if (figures.length === 0) return createDecline(context, context.translate('noBalance'));

  const text = context.translate(side, {
    amount: context.formatList(figures.map(({ amountText }) => amountText)),
  });
  if (!netWorth)
    return createAnswer(
      context,
      [text, figures.length > 1 && context.translate('netWorthLocked')],
      figures,
    );

  const otherSides = (['netWorth', 'assets', 'debts'] as const).filter(
    (otherSide) => otherSide !== side,
  );
  const otherFigures = otherSides.map(
    (otherSide) => createBalanceFigures(context, otherSide)[0] as Figure,
  );
  const [assets, debts] = otherFigures.map(({ amountText }) => amountText) as [string, string];
  return createAnswer(
    context,
    [text, side === 'netWorth' && context.translate('netWorthParts', { assets, debts })],
    [...figures, ...otherFigures],
  );
}
