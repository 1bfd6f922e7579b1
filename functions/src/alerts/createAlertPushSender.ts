import { randomUUID } from 'node:crypto';

import type { ServerAlert } from '../../../src/domain/alerts/alert';
import type { CoreServices } from '../core/serverServices';
import { getUserCollection, lockActiveUser, withUpdatedAt } from '../core/userDocuments';
import type { PushSender } from './pushSender';

/** There is no push vendor: this writes an `alerts` document, which devices raise on their next pull. */
export function createAlertPushSender({ firestore }: CoreServices): PushSender {
  return {
    async send(userId, title, body, atMs, { id = randomUUID(), topic } = {}) {
      const alert: ServerAlert = { id, kind: 'server', title, body, topic, createdAtMs: atMs };
      const reference = getUserCollection(firestore, userId, 'alerts').doc(id);
      await firestore.runTransaction(async (transaction) => {
        await lockActiveUser(transaction, firestore, userId);
        const existingAlert = await transaction.get(reference);
        if (!existingAlert.exists) transaction.create(reference, withUpdatedAt(alert));
      });
    },
  };
}
