import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';

import { TEST_USER_FIELDS } from '../../src/domain/testing/testUserFields';

export { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

const USER_FIELDS = { ...TEST_USER_FIELDS, email: 'owner@example.com' };

/** Paths are relative to the owner's document ('' is that document) unless they start with a slash. */
function resolvePath(ownerId, path) {
  return path.startsWith('/') ? path : `users/${ownerId}/${path}`;
}

/** Every write gets a server `updatedAt` unless `fields` has its own. */
function createClient(firestore, ownerId) {
  const getReference = (path) => doc(firestore, resolvePath(ownerId, path));
  return {
    firestore,
    get: (path) => getDoc(getReference(path)),
    set: (path, fields) => setDoc(getReference(path), { updatedAt: serverTimestamp(), ...fields }),
    update: (path, fields) =>
      updateDoc(getReference(path), { updatedAt: serverTimestamp(), ...fields }),
    remove: (path) => deleteDoc(getReference(path)),
  };
}

/** Loads firestore.rules into a project of this test file's own. Call it at the top level. */
export function setUpRulesEnvironment() {
  let environment;
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  afterAll(() => environment.cleanup());

  return {
    /** Creates a user with `documents` (by path), and clients that address that user's data. */
    async createUser({ user = {}, documents = {} } = {}) {
      const userId = randomUUID();
      const otherUserId = randomUUID();
      const runAsServer = (action) =>
        environment.withSecurityRulesDisabled((context) =>
          action(createClient(context.firestore(), userId)),
        );
      await runAsServer((server) =>
        Promise.all(
          Object.entries({
            '': { ...USER_FIELDS, ...user },
            [`/users/${otherUserId}`]: USER_FIELDS,
            ...documents,
          }).map(([path, fields]) => server.set(path, fields)),
        ),
      );
      return {
        userId,
        runAsServer,
        owner: createClient(environment.authenticatedContext(userId).firestore(), userId),
        otherUser: createClient(environment.authenticatedContext(otherUserId).firestore(), userId),
        signedOut: createClient(environment.unauthenticatedContext().firestore(), userId),
      };
    },
  };
}
