import type { StackScreenProps } from '@react-navigation/stack';

import type { Institution } from '../domain/banks/bankCallables';
import type { ItemContent } from '../domain/calendar/calendarItem';
import type { OccurrenceRef } from '../domain/calendar/occurrences';
import type { CategoryId } from '../domain/categories/categoryIds';
import type { Day } from '../domain/dates/day';
import type { PlanLimitName } from '../domain/plans/planLimits';
import type { TransactionFilter } from '../domain/transactions/filterTransactions';

/** The parameters of every tab root, pushed screen and sheet. Any of them can open any other. */
export type RouteParams = {
  Home: undefined;
  Menu: undefined;
  NotSaved: undefined;

  Settings: undefined;
  DataUse: undefined;
  ExportData: undefined;
  DeleteUser: undefined;

  Statements: undefined;
  StatementUpload: { accountId?: string; country?: string } | undefined;
  StatementReview: { statementId: string };

  Finance: undefined;
  Spending: undefined;
  NetWorth: undefined;
  Converter: undefined;

  Budgets: undefined;
  /** Edits the budget of `category`, or else creates one. */
  BudgetEditor: { category?: CategoryId } | undefined;
  Goals: undefined;
  GoalEditor: { goalId?: string } | undefined;
  Alerts: undefined;

  Accounts: undefined;
  AccountDetail: { accountId: string };
  AccountEditor: { accountId?: string; country?: string } | undefined;
  AddAccount: undefined;
  Transactions: (TransactionFilter & { isSearchFocused?: boolean }) | undefined;
  TransactionEditor: { transactionId?: string; accountId?: string } | undefined;
  RememberedMerchants: undefined;

  Calendar: { day?: Day } | undefined;
  /** Edits the referenced occurrence, or else creates an item from `draft`. */
  ItemEditor: (Partial<OccurrenceRef> & { draft?: Partial<ItemContent> }) | undefined;
  MarkPaid: OccurrenceRef;

  LeftToSpend: undefined;
  Projection: { accountId?: string } | undefined;
  Bills: undefined;
  BillDetail: { seriesId: string };

  Business: undefined;
  BusinessAccounts: undefined;
  BusinessProfile: undefined;
  Forecast: undefined;
  Invoices: undefined;
  InvoiceDetail: { invoiceId: string };
  /** Edits the draft `invoiceId`, or else creates one, as a copy of `copiedInvoiceId` if given. */
  InvoiceEditor: { invoiceId?: string; copiedInvoiceId?: string } | undefined;
  InvoicePayment: { invoiceId: string };

  VoiceCapture: undefined;
  Assistant: undefined;

  ConnectBank: { country?: string } | undefined;
  /** With `connectionId`, renews that connection's authorization. */
  BankConsent: { institution: Institution; connectionId?: string };
  BankAccounts: { connectionId: string };
  BankConnections: undefined;

  /** With `limitName`, selects the lowest plan that raises that limit. */
  Plans: { limitName?: PlanLimitName } | undefined;
};

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = StackScreenProps<RouteParams, Name>;

declare global {
  // React Navigation reads the type of `useNavigation()` from this interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
