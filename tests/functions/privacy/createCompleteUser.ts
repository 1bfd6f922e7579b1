import { randomUUID } from 'node:crypto';

import { getUserReference } from '../../../functions/src/core/userDocuments';
import { createStatementFunctions } from '../../../functions/src/statements/createStatementFunctions';
import { createBankConnection } from '../../../src/domain/banks/testing/bankFixtures';
import { buildBudget } from '../../../src/domain/budgets/testing/buildBudget';
import {
  buildBusinessProfile,
  buildIssuedInvoice,
} from '../../../src/domain/business/testing/invoiceBuilders';
import { createBill } from '../../../src/domain/calendar/testing/calendarFixtures';
import { buildGoal } from '../../../src/domain/goals/testing/buildGoal';
import { buildAccount, buildTransaction } from '../../../src/domain/testing/ledgerBuilders';
import { createTestServices, createTestUser, runCallable } from '../support/testUsers';

/** With `statements` and `usageCounters`, which the upload writes, this is every synced collection. */
const DOCUMENTS = {
  accounts: [buildAccount({ id: 'checking' })],
  alerts: [{ id: 'alert', kind: 'server', title: 'Reconnect', body: '', createdAtMs: 0 }],
  bankConnections: [createBankConnection()],
  budgets: [buildBudget()],
  businessProfiles: [buildBusinessProfile()],
  calendarItems: [createBill()],
  categoryRules: [{ id: 'rule', merchantKey: 'cafe', category: 'food', createdAtMs: 0 }],
  chatMessages: [{ id: 'question', role: 'user', text: 'What did I spend?', createdAtMs: 0 }],
  dismissals: [{ id: 'suggestion', createdAtMs: 0 }],
  goals: [buildGoal()],
  invoices: [buildIssuedInvoice()],
  transactions: [
    buildTransaction({ id: 'lunch', accountId: 'checking' }),
    { id: 'deleted', isDeleted: true },
  ],
};

/** Creates a user with a sign-in, every entity, and a collection that no feature declares. */
export async function createCompleteUser() {
  const services = createTestServices();
  const { uid } = await services.auth.createUser({});
  const user = await createTestUser(
    { id: uid, plan: 'business' },
    { ...DOCUMENTS, undeclaredSecrets: [{ id: 'key', token: 'secret-token' }] },
  );
  await runCallable(createStatementFunctions(services).parseStatement, uid, {
    statementId: randomUUID(),
    accountId: 'checking',
    fileName: 'december.csv',
    base64: Buffer.from('Date,Description,Amount\n2026-12-10,Bakery,-4.50').toString('base64'),
  });
  return { ...user, reference: getUserReference(services.firestore, uid) };
}

/** Lists the path of every document under `reference`, including those without a parent document. */
export async function listDescendantPaths(reference) {
  const paths = [];
  for (const collection of await reference.listCollections()) {
    for (const child of await collection.listDocuments()) {
      paths.push(child.path, ...(await listDescendantPaths(child)));
    }
  }
  return paths;
}
