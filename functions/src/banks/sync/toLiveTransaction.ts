import type { Account } from '../../../../src/domain/accounts/account';
import { getMerchantCodeCategory } from '../../../../src/domain/banks/getMerchantCodeCategory';
import type { CategoryId } from '../../../../src/domain/categories/categoryIds';
import { truncateText } from '../../../../src/domain/text/truncateText';
import type { Transaction } from '../../../../src/domain/transactions/transaction';
import { MAX_TITLE_LENGTH } from '../../../../src/domain/validation/fields';
import type { Categorizer } from '../../imports/createCategorizer';
import { getSha256Hex } from '../../core/getSha256Hex';
import type { ProviderTransaction } from '../providers/bankProvider';

interface ImportContext {
  account: Account;
  connectionId: string;
  categorize: Categorizer;
  nowMs: number;
}

export function getLiveTransactionId(accountId: string, bankTransactionId: string): string {
  const hash = getSha256Hex(`${accountId}/${bankTransactionId}`);
  return `live-${hash.slice(0, 32)}`;
}

/** The merchant category code decides only where the description is not recognised. */
function getCategory(row: ProviderTransaction, { account, categorize }: ImportContext): CategoryId {
  if (row.isCardPayment) return 'transfer';
  const category = categorize(row);
  // An unrecognised credit on a card is taken for a payment; a merchant's code makes it a refund.
  const isCardCredit = account.type === 'card' && row.amountMinor > 0;
  const isUnrecognised = category === 'other' || (isCardCredit && category === 'transfer');
  if (!isUnrecognised || row.merchantCategoryCode === undefined) return category;
  return getMerchantCodeCategory(row.merchantCategoryCode) ?? category;
}

export function toLiveTransaction(row: ProviderTransaction, context: ImportContext): Transaction {
  const { account } = context;
  return {
    id: getLiveTransactionId(account.id, row.id),
    accountId: account.id,
    date: row.date,
    amountMinor: row.amountMinor,
    currency: account.currency,
    description: truncateText(row.description.replace(/\s+/g, ' ').trim(), MAX_TITLE_LENGTH),
    category: getCategory(row, context),
    source: 'live',
    createdAtMs: context.nowMs,
    cardLast4: row.cardLast4,
    importId: context.connectionId,
  };
}
