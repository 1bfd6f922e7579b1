import { z } from 'zod';

import { BANK_TIME_ZONES } from '../../../../../src/domain/banks/bankCountries';
import { getLastDay, type Day } from '../../../../../src/domain/dates/day';
import { getLocalDay } from '../../../../../src/domain/dates/timeZone';
import type { ProviderAccount, ProviderTransaction, TransactionBatch } from '../bankProvider';
import { getLast4 } from '../getLast4';
import { parseRows } from '../parseRows';
import { brazilAmountSchema } from './brazilAmount';

const commonRowSchema = z.object({
  transactionId: z.string().min(1),
  transactionName: z.string(),
  creditDebitType: z.enum(['CREDITO', 'DEBITO']),
  transactionDateTime: z
    .string()
    .transform(Date.parse)
    .pipe(z.number())
    .transform((epochMs) => getLocalDay(epochMs, BANK_TIME_ZONES.BR)),
});

type CommonRow = z.infer<typeof commonRowSchema>;

function toTransaction(row: CommonRow, unsignedAmountMinor: number): ProviderTransaction {
  return {
    id: row.transactionId,
    date: row.transactionDateTime,
    amountMinor: row.creditDebitType === 'CREDITO' ? unsignedAmountMinor : 0 - unsignedAmountMinor,
    description: row.transactionName,
  };
}

/** Scheduled and processing rows have unstable ids. */
const unpostedRowSchema = z.object({
  completedAuthorisedPaymentType: z.enum(['LANCAMENTO_FUTURO', 'TRANSACAO_PROCESSANDO']),
});

const depositRowSchema = commonRowSchema
  .extend({
    completedAuthorisedPaymentType: z.literal('TRANSACAO_EFETIVADA'),
    transactionAmount: brazilAmountSchema,
  })
  .transform((row) => toTransaction(row, Math.abs(row.transactionAmount)));

const cardFieldsSchema = commonRowSchema.extend({
  brazilianAmount: brazilAmountSchema,
  identificationNumber: z.string().nullish(),
  transactionType: z.string().nullish(),
  chargeIdentificator: z.number().nullish(),
  chargeNumber: z.number().nullish(),
  billForecastDate: z
    .string()
    .regex(/^\d{4}-(1[0-2]|0?[1-9])$/)
    .transform((month) => month.replace(/-(\d)$/, '-0$1'))
    .nullish(),
  payeeMCC: z.number().nullish(),
});

type CardRow = z.infer<typeof cardFieldsSchema>;

function isLaterInstalment({ chargeIdentificator }: CardRow): boolean {
  return (chargeIdentificator ?? 1) > 1;
}

/** All instalments carry the purchase's time; later ones move to the month that bills them. */
function getCardRowDate(row: CardRow): Day {
  const { billForecastDate, transactionDateTime: purchaseDay } = row;
  if (!billForecastDate || !isLaterInstalment(row)) return purchaseDay;
  const billedDay = `${billForecastDate}-${purchaseDay.slice(8)}`;
  const lastDay = getLastDay(billForecastDate);
  return billedDay < lastDay ? billedDay : lastDay;
}

function getCardRowDescription(row: CardRow): string {
  const { chargeIdentificator, chargeNumber, transactionName } = row;
  const isInstalment = Boolean(chargeIdentificator) && (chargeNumber ?? 1) > 1;
  if (!isInstalment || /\d\/\d+\s*$/.test(transactionName)) return transactionName;
  return `${transactionName} ${chargeIdentificator}/${chargeNumber}`;
}

const cardRowSchema = cardFieldsSchema.transform((row): ProviderTransaction => ({
  ...toTransaction(row, Math.abs(row.brazilianAmount)),
  date: getCardRowDate(row),
  description: getCardRowDescription(row),
  cardLast4: getLast4(row.identificationNumber),
  merchantCategoryCode: row.payeeMCC ?? undefined,
  isCardPayment: row.transactionType === 'PAGAMENTO_FATURA',
  isLaterInstalment: isLaterInstalment(row),
}));

export function toProviderTransactions(
  rows: unknown[],
  account: ProviderAccount,
): Omit<TransactionBatch, 'cursor'> {
  const postedRows = rows.filter((row) => !unpostedRowSchema.safeParse(row).success);
  const schema = account.type === 'card' ? cardRowSchema : depositRowSchema;
  const { validRows, rejectedCount } = parseRows<ProviderTransaction>(postedRows, schema);
  return { transactions: validRows, rejectedCount };
}
