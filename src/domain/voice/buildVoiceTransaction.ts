import type { Account } from '../accounts/account';
import { getMonth } from '../dates/day';
import { AppError } from '../errors/AppError';
import type { CurrencyConverter } from '../rates/createCurrencyConverter';
import type { Transaction } from '../transactions/transaction';

/** A confirmed draft, in the currency in which it was said. */
export type VoiceEntry = Pick<
  Transaction,
  'amountMinor' | 'currency' | 'category' | 'date' | 'description'
>;

/** Returns the entry's amount in `targetCurrency`, or null when a rate is missing. */
export function convertEntryAmount(
  { amountMinor, currency, date }: Pick<VoiceEntry, 'amountMinor' | 'currency' | 'date'>,
  targetCurrency: string,
  converter: CurrencyConverter,
): number | null {
  if (currency === targetCurrency) return amountMinor;
  return converter.convert(amountMinor, currency, { targetCurrency, month: getMonth(date) });
}

interface TransactionContext extends Pick<Transaction, 'id' | 'createdAtMs'> {
  account: Pick<Account, 'id' | 'currency'>;
  converter: CurrencyConverter;
}

/** Converts into the account's currency and keeps the original. Throws `voice/missing-rate`. */
export function buildVoiceTransaction(
  entry: VoiceEntry,
  { id, createdAtMs, account, converter }: TransactionContext,
): Transaction {
  const { currency } = entry;
  const amountMinor = convertEntryAmount(entry, account.currency, converter);
  if (amountMinor === null) throw new AppError('voice/missing-rate', { currency });
  return {
    ...entry,
    id,
    createdAtMs,
    source: 'voice',
    accountId: account.id,
    amountMinor,
    currency: account.currency,
    ...(currency !== account.currency && {
      original: { amountMinor: entry.amountMinor, currency },
    }),
  };
}
