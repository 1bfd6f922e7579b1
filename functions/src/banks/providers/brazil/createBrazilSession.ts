import { z } from 'zod';

import { addDays, getMonth, type Day } from '../../../../../src/domain/dates/day';
import { BankError, isBankError } from '../BankError';
import {
  HISTORY_DAYS,
  OVERLAP_DAYS,
  type BankSession,
  type ProviderAccount,
  type SyncCursor,
  type TransactionBatch,
} from '../bankProvider';
import { collectPages } from '../collectPages';
import type { ApiReader } from '../oauth/createApiReader';
import { parseRows } from '../parseRows';
import {
  cardAccountSchema,
  cardBalanceSchema,
  depositAccountSchema,
  depositBalanceSchema,
} from './brazilAccounts';
import { toProviderTransactions } from './brazilTransactions';

const PAGE_SIZE = '1000';

/** `transactions-current` covers today and this many days before it. */
const RECENT_DAYS = 6;

const DEPOSIT_API = {
  path: 'accounts/v2/accounts',
  accountSchema: depositAccountSchema,
  balancePath: 'balances',
  balanceSchema: depositBalanceSchema,
  dateParameter: 'BookingDate',
  permissions: ['ACCOUNTS_READ', 'ACCOUNTS_BALANCES_READ', 'ACCOUNTS_TRANSACTIONS_READ'],
};

const CARD_API = {
  path: 'credit-cards-accounts/v2/accounts',
  accountSchema: cardAccountSchema,
  balancePath: 'limits',
  balanceSchema: cardBalanceSchema,
  dateParameter: 'TransactionDate',
  permissions: [
    'CREDIT_CARDS_ACCOUNTS_READ',
    'CREDIT_CARDS_ACCOUNTS_LIMITS_READ',
    'CREDIT_CARDS_ACCOUNTS_TRANSACTIONS_READ',
  ],
};

const pageSchema = z.object({
  data: z.array(z.unknown()),
  links: z.object({ next: z.url().nullish() }).nullish(),
});

const availableResourceSchema = z
  .object({ resourceId: z.string(), status: z.literal('AVAILABLE') })
  .transform((resource) => resource.resourceId);

function getApi(account: ProviderAccount): typeof DEPOSIT_API | typeof CARD_API {
  return account.type === 'card' ? CARD_API : DEPOSIT_API;
}

function hasGap({ syncedThrough }: SyncCursor, today: Day): boolean {
  return !syncedThrough || syncedThrough < addDays(today, -RECENT_DAYS);
}

/**
 * The history endpoint allows 4 calls a month. It is read after a gap, and for a card also every
 * 14 days, because late instalments carry a purchase date outside the recent window.
 */
function isHistoryDue(account: ProviderAccount, cursor: SyncCursor, today: Day): boolean {
  if (cursor.historySuspendedIn === getMonth(today)) return false;
  if (hasGap(cursor, today) || !cursor.historyReadOn) return true;
  return account.type === 'card' && cursor.historyReadOn <= addDays(today, -OVERLAP_DAYS);
}

export function createBrazilSession(
  apiBaseUrl: string,
  grantedPermissions: string[],
  readApi: ApiReader,
): BankSession {
  let availableResourceIds: string[] | undefined;

  /** `links.next` is followed unchanged: its pagination-key exempts it from the call limit. */
  function listRows(path: string, parameters: Record<string, string> = {}): Promise<unknown[]> {
    const query = new URLSearchParams({ ...parameters, 'page-size': PAGE_SIZE });
    return collectPages(new URL(`${apiBaseUrl}/${path}?${query}`), async (url) => {
      const { data, links } = await readApi(url, pageSchema);
      return { rows: data, nextUrl: links?.next ? new URL(links.next) : undefined };
    });
  }

  async function getAvailableAccountPath(account: ProviderAccount): Promise<string> {
    availableResourceIds ??= parseRows(
      await listRows('resources/v3/resources'),
      availableResourceSchema,
    ).validRows;
    if (!availableResourceIds.includes(account.id)) {
      throw new BankError('account-unavailable', 'The resource status is not AVAILABLE');
    }
    return `${getApi(account).path}/${encodeURIComponent(account.id)}`;
  }

  async function readTransactions(
    account: ProviderAccount,
    endpoint: 'transactions' | 'transactions-current',
    today: Day,
  ): Promise<Omit<TransactionBatch, 'cursor'>> {
    const { dateParameter } = getApi(account);
    const dayCount = endpoint === 'transactions' ? HISTORY_DAYS : RECENT_DAYS;
    const rows = await listRows(`${await getAvailableAccountPath(account)}/${endpoint}`, {
      [`from${dateParameter}`]: addDays(today, -dayCount),
      [`to${dateParameter}`]: today,
    });
    return toProviderTransactions(rows, account);
  }

  /** After a gap the cursor stays, so that the next history call still fills the gap. */
  async function readRecentTransactions(
    account: ProviderAccount,
    cursor: SyncCursor,
    today: Day,
  ): Promise<TransactionBatch> {
    const rows = await readTransactions(account, 'transactions-current', today);
    return {
      ...rows,
      cursor: hasGap(cursor, today) ? cursor : { ...cursor, syncedThrough: today },
    };
  }

  return {
    async listAccounts() {
      const accounts: ProviderAccount[] = [];
      for (const api of [DEPOSIT_API, CARD_API]) {
        if (!api.permissions.every((name) => grantedPermissions.includes(name))) continue;
        const rows = await listRows(api.path);
        accounts.push(...parseRows<ProviderAccount>(rows, api.accountSchema).validRows);
      }
      return accounts;
    },

    async getBalance(account) {
      const { balancePath, balanceSchema } = getApi(account);
      const path = `${await getAvailableAccountPath(account)}/${balancePath}`;
      return readApi<number | undefined>(new URL(`${apiBaseUrl}/${path}`), balanceSchema);
    },

    async listTransactions(account, cursor, today) {
      if (!isHistoryDue(account, cursor, today)) {
        return readRecentTransactions(account, cursor, today);
      }
      try {
        const rows = await readTransactions(account, 'transactions', today);
        return { ...rows, cursor: { syncedThrough: today, historyReadOn: today } };
      } catch (error) {
        if (!isBankError(error, 'call-limit')) throw error;
        const suspendedCursor = { ...cursor, historySuspendedIn: getMonth(today) };
        return readRecentTransactions(account, suspendedCursor, today);
      }
    },
  };
}
