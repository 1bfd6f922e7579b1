import { act, screen } from '@testing-library/react-native';

import { createSampleData } from '../dev/seed/createSampleData';
import { COLLECTION_NAMES } from './domain/sync/collections';
import { createDocument } from './domain/sync/writes';
import type { User } from './domain/users/user';
import { PUSHED_SCREENS } from './navigation/pushedScreens';
import { SHEET_SCREENS } from './navigation/sheetScreens';
import { TAB_SCREENS } from './navigation/tabs';
import { navigationRef, openRoute } from './state/navigationRef';
import { renderApp, settleApp } from './testing/renderApp';

const NOW_MS = Date.parse('2027-03-15T15:00:00Z');

const USER: User = {
  id: 'ana',
  email: 'ana@example.com',
  authProvider: 'password',
  language: 'en',
  homeCountry: 'US',
  displayCurrency: 'USD',
  timeZone: 'UTC',
  plan: 'business',
  createdAtMs: 0,
};

const STATEMENT = {
  id: 'statement',
  accountId: 'us-checking',
  fileName: 'march.csv',
  status: 'parsed',
  uploadedAtMs: NOW_MS,
  statusAtMs: NOW_MS,
  rowCount: 2,
};

const BANK_CONNECTION = {
  id: 'connection',
  institutionId: 'bank',
  institutionName: 'Example Bank',
  country: 'US',
  providerItemId: 'item',
  status: 'active',
  isPaused: false,
  bankAccounts: [{ id: 'checking', name: 'Checking', type: 'checking', currency: 'USD' }],
  createdAtMs: NOW_MS,
};

const SAMPLE_WRITES = [
  { users: [USER], statements: [STATEMENT], bankConnections: [BANK_CONNECTION] },
  ...createSampleData(USER, NOW_MS),
].flatMap((documents) =>
  COLLECTION_NAMES.flatMap((name) =>
    (documents[name] ?? []).map((document) => createDocument(name, document)),
  ),
);

function findSample(collection, isMatch) {
  return SAMPLE_WRITES.find((write) => write.collection === collection && isMatch(write.document))
    .document;
}

const BILL = findSample('calendarItems', ({ kind }) => kind === 'bill');
const INVOICE = findSample('invoices', ({ status }) => status === 'sent');

const ROUTE_PARAMS = {
  AccountDetail: { accountId: 'us-checking' },
  AccountEditor: { accountId: 'us-card' },
  BankAccounts: { connectionId: BANK_CONNECTION.id },
  BankConsent: { institution: { id: 'bank', name: 'Example Bank', country: 'BR' } },
  BillDetail: { seriesId: BILL.id },
  InvoiceDetail: { invoiceId: INVOICE.id },
  InvoiceEditor: { copiedInvoiceId: INVOICE.id },
  InvoicePayment: { invoiceId: INVOICE.id },
  MarkPaid: { itemId: BILL.id, originalDay: BILL.start.slice(0, 10) },
  StatementReview: { statementId: STATEMENT.id },
};

const ROUTE_NAMES = Object.keys({ ...TAB_SCREENS, ...PUSHED_SCREENS, ...SHEET_SCREENS });

function findNativeViews(isMatch) {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && isMatch(node));
}

/** The test renderer has no layout, and a chart draws nothing until it has a width. */
function fireLayoutEvents() {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 300 } } };
  const views = findNativeViews(({ props }) => props.onLayout);
  act(() => views.forEach((view) => view.props.onLayout(event)));
}

/** A browser draws these, but a phone accepts text only inside `Text`. */
function listStringsOutsideText() {
  return findNativeViews(({ type }) => type !== 'Text').flatMap(({ children }) =>
    children.filter((child) => typeof child === 'string'),
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.spyOn(console, 'error').mockClear();
});

test.each(ROUTE_NAMES)('%s renders the sample data without an error', async (routeName) => {
  await renderApp({ authUser: USER, writes: SAMPLE_WRITES });

  act(() => openRoute(routeName, ROUTE_PARAMS[routeName]));
  await settleApp();
  fireLayoutEvents();

  expect(navigationRef.getCurrentRoute().name).toBe(routeName);
  expect(listStringsOutsideText()).toEqual([]);
  expect(jest.mocked(console.error).mock.calls).toEqual([]);
});
