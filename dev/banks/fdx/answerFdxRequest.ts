import { diffDays } from '../../../src/domain/dates/day';
import type { Answer } from '../localBank';
import {
  listTransactionsBetween,
  type LocalAccount,
  type LocalCustomer,
  type LocalTransaction,
} from '../localCustomer';

const FDX_ACCOUNT_TYPES = { checking: 'CHECKING', savings: 'SAVINGS', card: 'CREDITCARD' };

function getCategory(account: LocalAccount): string {
  return account.type === 'card' ? 'LOC_ACCOUNT' : 'DEPOSIT_ACCOUNT';
}

function renderAccount(account: LocalAccount): object {
  return {
    accountId: account.id,
    accountCategory: getCategory(account),
    accountType: FDX_ACCOUNT_TYPES[account.type],
    productName: account.name,
    accountNumberDisplay: `xxxx${account.last4}`,
    status: 'OPEN',
    currency: { currencyCode: 'USD' },
  };
}

function renderTransaction(transaction: LocalTransaction, account: LocalAccount): object {
  const timestamp = `${transaction.date}T00:00:00.000Z`;
  return {
    accountCategory: getCategory(account),
    transactionId: transaction.id,
    transactionTimestamp: timestamp,
    postedTimestamp: transaction.isPending ? undefined : timestamp,
    description: transaction.description,
    debitCreditMemo: transaction.amountMinor < 0 ? 'DEBIT' : 'CREDIT',
    status: transaction.isPending ? 'PENDING' : 'POSTED',
    amount: Math.abs(transaction.amountMinor) / 100,
    category: transaction.merchantCategoryCode?.toString(),
    cardNumberDisplay: account.type === 'card' ? account.last4 : undefined,
    transactionType: transaction.isCardPayment ? 'PAYMENT' : undefined,
  };
}

function renderPage(
  name: string,
  rows: object[],
  customer: LocalCustomer,
  query: URLSearchParams,
): Answer {
  const start = Number(query.get('pageKey') ?? 0);
  const end = start + Math.min(Number(query.get('limit') ?? 25), customer.maxPageSize);
  const page = end < rows.length ? { nextPageKey: String(end) } : {};
  return [200, { page, [name]: rows.slice(start, end) }];
}

function answerTransactions(
  customer: LocalCustomer,
  account: LocalAccount,
  query: URLSearchParams,
): Answer {
  const from = query.get('startTime');
  const to = query.get('endTime');
  if (!from || !to || diffDays(to, from) >= customer.maxRangeDays) {
    return [400, { code: 703, message: 'Invalid date range' }];
  }
  const rows = listTransactionsBetween(account, from, to).map((row) =>
    renderTransaction(row, account),
  );
  return renderPage('transactions', rows, customer, query);
}

export function answerFdxRequest(
  customer: LocalCustomer,
  path: string,
  query: URLSearchParams,
): Answer {
  if (customer.isDown) return [503, { code: 503, message: 'Scheduled maintenance' }];
  if (path === '/accounts') {
    return renderPage('accounts', customer.accounts.map(renderAccount), customer, query);
  }

  const [, accountId, transactionsPath] = /^\/accounts\/([^/]+)(\/transactions)?$/.exec(path) ?? [];
  const account = customer.accounts.find(({ id }) => id === accountId);
  if (!account) return [404, { code: 701, message: 'Account not found' }];
  if (account.isForbidden) return [403, { code: 706, message: 'Forbidden' }];
  if (transactionsPath) return answerTransactions(customer, account, query);

  const balanceMinor = account.type === 'card' ? -account.balanceMinor : account.balanceMinor;
  return [200, { ...renderAccount(account), currentBalance: balanceMinor / 100 }];
}
