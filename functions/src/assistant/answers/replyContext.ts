import type { Aggregates } from '../../../../src/domain/assistant/aggregates';
import type { Figure, Reply } from '../../../../src/domain/assistant/chatMessage';
import { formatMoney } from '../../../../src/domain/money/formatMoney';
import type { Language } from '../../../../src/domain/users/user';
import { createReplyFormat, type ReplyFormat } from '../texts/createReplyFormat';

export const MAX_FIGURE_COUNT = 8;

export interface ReplyContext extends ReplyFormat {
  aggregates: Aggregates;
  /** Every amount in a reply is the `amountText` of a figure that the reply cites. */
  createFigure(fields: Omit<Figure, 'amountText' | 'currency'> & { currency?: string }): Figure;
}

export function createReplyContext(
  aggregates: Aggregates,
  language: Language,
  country?: string,
): ReplyContext {
  const format = createReplyFormat(language, country, aggregates.today);
  return {
    ...format,
    aggregates,
    createFigure: ({ currency = aggregates.currency, ...fields }) => ({
      ...fields,
      currency,
      amountText: formatMoney({ amountMinor: fields.amountMinor, currency, locale: format.locale }),
    }),
  };
}

/** Skips the `sentences` that are false, and names any currency that the figures leave out. */
export function createAnswer(
  context: ReplyContext,
  sentences: (string | false)[],
  figures: Figure[],
): Reply {
  const { missingCurrencies = [] } = context.aggregates;
  const missingNote =
    missingCurrencies.length > 0 &&
    figures.length > 0 &&
    context.translate('missingRates', { currencies: context.formatList(missingCurrencies) });
  return { type: 'answer', text: context.joinSentences([...sentences, missingNote]), figures };
}

/** Says why there is no answer, and suggests what to ask. */
export function createDecline(context: ReplyContext, reason: string): Reply {
  return {
    type: 'unsupported',
    text: context.joinSentences([reason, context.translate('suggestion')]),
    figures: [],
  };
}

/** Lists figures as "Food, January ($12.00) and Travel, January ($8.00)", or with other `names`. */
export function listFigures(
  context: ReplyContext,
  figures: Figure[],
  names: string[] = [],
): string {
  return context.formatList(
    figures.map(({ label, amountText }, index) =>
      context.translate('listItem', { name: names[index] ?? label, amount: amountText }),
    ),
  );
}
