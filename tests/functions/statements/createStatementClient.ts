import { randomUUID } from 'node:crypto';

import { getUserCollection } from '../../../functions/src/core/userDocuments';
import { createStatementFunctions } from '../../../functions/src/statements/createStatementFunctions';
import { listSelections, NO_REVIEW_EDITS } from '../../../src/domain/statements/statementReview';
import {
  createTestServices,
  createTestUser,
  listUserDocuments,
  runCallable,
} from '../support/testUsers';

const services = createTestServices();
const functions = createStatementFunctions(services);

export function createCsv(...rows) {
  return ['Date,Description,Amount', ...rows].join('\n');
}

export function createCsvWithBalances(...rows) {
  return ['Date,Description,Amount,Balance', ...rows].join('\n');
}

/** Creates a user with one account, and calls the statement functions as that user. */
export async function createStatementClient({ account = {}, documents = {} } = {}) {
  const accountFields = {
    id: 'checking',
    name: 'Checking',
    country: 'US',
    currency: 'USD',
    type: 'checking',
    source: 'manual',
    isArchived: false,
    ...account,
  };
  const user = await createTestUser({}, { accounts: [accountFields], ...documents });
  return createStatementCalls(user.id);
}

/** Calls the statement functions as `userId`, for the account `checking`. */
export function createStatementCalls(userId) {
  const call = (name, input) => runCallable(functions[name], userId, input);

  async function upload(text, fields = {}) {
    const statementId = fields.statementId ?? randomUUID();
    const result = await call('parseStatement', {
      statementId,
      accountId: 'checking',
      fileName: 'statement.csv',
      base64: Buffer.from(text).toString('base64'),
      ...fields,
    });
    return { statementId, ...result };
  }

  async function review(text, { isFlipped, ...fields } = {}) {
    const { statementId } = await upload(text, fields);
    return { statementId, ...(await call('reviewStatement', { statementId, isFlipped })) };
  }

  async function importReview({ statementId, rows, isFlipped }, fields = {}) {
    const counts = await call('importStatement', {
      statementId,
      isFlipped,
      selections: listSelections(rows, NO_REVIEW_EDITS),
      ...fields,
    });
    return { statementId, ...counts };
  }

  return {
    call,
    upload,
    review,
    importReview,
    importFile: async (text, options) => importReview(await review(text, options)),
    list: (collectionName) => listUserDocuments(userId, collectionName),
    getReference: (collectionName, id) =>
      getUserCollection(services.firestore, userId, collectionName).doc(id),
    readBalance: async () => (await listUserDocuments(userId, 'accounts'))[0].balance,
  };
}
