import { z } from 'zod';

import { addDays, diffDays, type Day } from '../../../../../src/domain/dates/day';
import { isBankError } from '../BankError';
import { HISTORY_DAYS, OVERLAP_DAYS, type BankSession } from '../bankProvider';
import { collectPages } from '../collectPages';
import type { ApiReader } from '../oauth/createApiReader';
import { fdxBalanceSchema, toBalanceMinor, toProviderAccounts } from './fdxAccounts';
import { toProviderTransactions } from './fdxTransactions';

const PAGE_SIZE = '1000';
const INVALID_DATE_RANGE_CODE = '703';
const MIN_RANGE_DAYS = 31;

const pageSchema = z.object({
  page: z
    .object({
      nextPageKey: z.string().nullish(),
      nextOffset: z.union([z.string(), z.number()]).nullish(),
    })
    .nullish(),
});
const accountPageSchema = pageSchema
  .extend({ accounts: z.array(z.unknown()) })
  .transform(({ page, accounts }) => ({ page, rows: accounts }));
const transactionPageSchema = pageSchema
  .extend({ transactions: z.array(z.unknown()) })
  .transform(({ page, transactions }) => ({ page, rows: transactions }));

type FdxPage = z.infer<typeof accountPageSchema>;

function getNextUrl(firstUrl: URL, page: FdxPage['page']): URL | undefined {
  const cursor = page?.nextPageKey || page?.nextOffset;
  if (!cursor) return undefined;
  const url = new URL(firstUrl);
  url.searchParams.set(page.nextPageKey ? 'pageKey' : 'offset', String(cursor));
  return url;
}

export function createFdxSession(apiBaseUrl: string, readApi: ApiReader): BankSession {
  function getAccountUrl(accountId: string): string {
    return `${apiBaseUrl}/accounts/${encodeURIComponent(accountId)}`;
  }

  function listRows(firstUrl: URL, schema: z.ZodType<FdxPage>): Promise<unknown[]> {
    firstUrl.searchParams.set('limit', PAGE_SIZE);
    return collectPages(firstUrl, async (url) => {
      const { page, rows } = await readApi(url, schema);
      return { rows, nextUrl: getNextUrl(firstUrl, page) };
    });
  }

  /**
   * Halves a range that the bank refuses, since banks limit either its length or its age. A short
   * range before `today` that is still refused is older than the bank's history.
   */
  async function listRange(accountId: string, from: Day, to: Day, today: Day): Promise<unknown[]> {
    const url = new URL(`${getAccountUrl(accountId)}/transactions?startTime=${from}&endTime=${to}`);
    try {
      return await listRows(url, transactionPageSchema);
    } catch (error) {
      if (!isBankError(error, 'invalid-request')) throw error;
      if (error.protocolCode !== INVALID_DATE_RANGE_CODE) throw error;
      const dayCount = diffDays(to, from) + 1;
      if (dayCount <= MIN_RANGE_DAYS) {
        if (to >= today) throw error;
        return [];
      }
      const middle = addDays(from, Math.floor(dayCount / 2));
      const earlierRows = await listRange(accountId, from, addDays(middle, -1), today);
      return earlierRows.concat(await listRange(accountId, middle, to, today));
    }
  }

  return {
    async listAccounts() {
      return toProviderAccounts(
        await listRows(new URL(`${apiBaseUrl}/accounts`), accountPageSchema),
      );
    },

    async getBalance(account) {
      const balance = await readApi(new URL(getAccountUrl(account.id)), fdxBalanceSchema);
      return toBalanceMinor(balance, account);
    },

    async listTransactions(account, { syncedThrough }, today) {
      const from = syncedThrough
        ? addDays(syncedThrough, -OVERLAP_DAYS)
        : addDays(today, -HISTORY_DAYS);
      const rows = await listRange(account.id, from, today, today);
      return { ...toProviderTransactions(rows, account), cursor: { syncedThrough: today } };
    },
  };
}
