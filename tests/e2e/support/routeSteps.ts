import { expect } from '@playwright/test';

import {
  createBankAccount,
  createBankConnection,
} from '../../../src/domain/banks/testing/bankFixtures';
import type { RouteName, RouteParams } from '../../../src/screens/routes';
import type { TestApp } from './TestApp';

export type RouteKind = 'tab' | 'screen' | 'sheet';

/** StatementReview is absent because only an upload creates its statement. */
type SampleRoutes = {
  [Name in Exclude<RouteName, 'StatementReview'>]: { kind: RouteKind; params?: RouteParams[Name] };
};

/** The type requires an entry for every route. `params` refer to the data of `openSampleApp`. */
const SAMPLE_ROUTES: SampleRoutes = {
  Home: { kind: 'tab' },
  Calendar: { kind: 'tab' },
  Finance: { kind: 'tab' },
  Assistant: { kind: 'tab' },
  Menu: { kind: 'tab' },

  NotSaved: { kind: 'screen' },
  Settings: { kind: 'screen' },
  DataUse: { kind: 'screen' },
  ExportData: { kind: 'screen' },
  DeleteUser: { kind: 'screen' },
  Statements: { kind: 'screen' },
  StatementUpload: { kind: 'screen' },
  Spending: { kind: 'screen' },
  NetWorth: { kind: 'screen' },
  Converter: { kind: 'screen' },
  Budgets: { kind: 'screen' },
  Goals: { kind: 'screen' },
  Alerts: { kind: 'screen' },
  Accounts: { kind: 'screen' },
  AccountDetail: { kind: 'screen', params: { accountId: 'br-checking' } },
  Transactions: { kind: 'screen' },
  RememberedMerchants: { kind: 'screen' },
  LeftToSpend: { kind: 'screen' },
  Projection: { kind: 'screen' },
  Bills: { kind: 'screen' },
  BillDetail: { kind: 'screen', params: { seriesId: 'business-item-24' } },
  Business: { kind: 'screen' },
  Forecast: { kind: 'screen' },
  Invoices: { kind: 'screen' },
  InvoiceDetail: { kind: 'screen', params: { invoiceId: 'invoice-13' } },
  ConnectBank: { kind: 'screen' },
  BankConsent: {
    kind: 'screen',
    params: { institution: { id: 'harbor', name: 'Harbor Bank', country: 'US' } },
  },
  BankAccounts: { kind: 'screen', params: { connectionId: 'connection' } },
  BankConnections: { kind: 'screen' },
  Plans: { kind: 'screen' },

  AddAccount: { kind: 'sheet' },
  AccountEditor: { kind: 'sheet', params: { accountId: 'us-card' } },
  BudgetEditor: { kind: 'sheet' },
  GoalEditor: { kind: 'sheet' },
  ItemEditor: { kind: 'sheet', params: { itemId: 'business-item-24', originalDay: '2027-01-25' } },
  MarkPaid: { kind: 'sheet', params: { itemId: 'business-item-24', originalDay: '2027-01-25' } },
  TransactionEditor: { kind: 'sheet' },
  VoiceCapture: { kind: 'sheet' },
  BusinessAccounts: { kind: 'sheet' },
  BusinessProfile: { kind: 'sheet' },
  InvoiceEditor: { kind: 'sheet', params: { copiedInvoiceId: 'invoice-13' } },
  InvoicePayment: { kind: 'sheet', params: { invoiceId: 'invoice-13' } },
};

export async function openSampleApp(app: TestApp) {
  await app.open({
    user: { plan: 'business' },
    now: '2027-01-11T09:00',
    hasSampleData: true,
    documents: { bankConnections: [createBankConnection({ bankAccounts: [createBankAccount()] })] },
  });
}

/** Opens each route of `kind`, calls `onOpen` with its name, and returns to Home. */
export async function visitRoutes(
  app: TestApp,
  kind: RouteKind,
  onOpen: (routeName: string) => Promise<void>,
) {
  const { page } = app;
  const homeHeading = page.getByRole('heading', { name: 'Good morning' });
  const openIndicator = {
    tab: page.getByRole('heading').first(),
    screen: page.getByRole('button', { name: 'Back', exact: true }),
    sheet: page.getByRole('dialog'),
  }[kind];

  for (const [routeName, route] of Object.entries(SAMPLE_ROUTES)) {
    if (route.kind !== kind) continue;
    await app.navigate(routeName, route.params);
    if (kind !== 'sheet' && routeName !== 'Home') await expect(homeHeading).toBeHidden();
    await expect(openIndicator).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await onOpen(routeName);

    if (kind === 'screen') await openIndicator.click();
    else if (kind === 'sheet') await openIndicator.getByRole('button', { name: 'Close' }).click();
    else await app.navigate('Home');
    await expect(homeHeading).toBeVisible();
    if (kind !== 'tab') await expect(openIndicator).toBeHidden();
  }
}
