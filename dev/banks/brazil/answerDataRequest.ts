import { diffDays } from '../../../src/domain/dates/day';
import type { Answer } from '../localBank';
import { listTransactionsBetween, type LocalAccount, type LocalCustomer } from '../localCustomer';
import { createDataAnswer, createErrorAnswer, createPageAnswer } from './brazilAnswers';
import {
  renderAccount,
  renderBalances,
  renderLimits,
  renderResource,
  renderTransaction,
} from './brazilResources';

const ACCOUNT_PATH = /\/(accounts|credit-cards-accounts)\/v2\/accounts(?:\/([^/]+)\/([^/]+))?$/;

function answerTransactions(customer: LocalCustomer, account: LocalAccount, url: URL): Answer {
  const isHistory = url.pathname.endsWith('/transactions');
  const dateParameter = account.type === 'card' ? 'TransactionDate' : 'BookingDate';
  const from = url.searchParams.get(`from${dateParameter}`);
  const to = url.searchParams.get(`to${dateParameter}`);
  if (!from || !to || diffDays(to, from) > (isHistory ? 365 : 6)) return createErrorAnswer(422);

  if (isHistory && !url.searchParams.has('pagination-key')) {
    const callCount = customer.historyCallCounts[account.id] ?? 0;
    if (callCount >= customer.historyCallLimit) return createErrorAnswer(423);
    customer.historyCallCounts[account.id] = callCount + 1;
  }
  const rows = listTransactionsBetween(account, from, to).map((row) =>
    renderTransaction(row, account),
  );
  return createPageAnswer(url, rows, customer.maxPageSize);
}

export function answerDataRequest(customer: LocalCustomer, url: URL): Answer {
  if (customer.isDown) return createErrorAnswer(503);
  if (url.pathname.endsWith('/resources/v3/resources')) {
    return createPageAnswer(url, customer.accounts.map(renderResource), customer.maxPageSize);
  }

  const [, apiName, accountId, endpoint] = ACCOUNT_PATH.exec(url.pathname) ?? [];
  if (!apiName) return createErrorAnswer(404);
  const isCardApi = apiName === 'credit-cards-accounts';
  const accounts = customer.accounts.filter(({ type }) => (type === 'card') === isCardApi);
  if (!accountId) return createPageAnswer(url, accounts.map(renderAccount), customer.maxPageSize);

  const account = accounts.find(({ id }) => id === accountId);
  if (!account) return createErrorAnswer(404);
  if (account.isForbidden) return createErrorAnswer(403);
  switch (endpoint) {
    case 'balances':
      return createDataAnswer(url, renderBalances(account));
    case 'limits':
      return createDataAnswer(url, renderLimits(account));
    case 'transactions':
    case 'transactions-current':
      return answerTransactions(customer, account, url);
    default:
      return createErrorAnswer(404);
  }
}
