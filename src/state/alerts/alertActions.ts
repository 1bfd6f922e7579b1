import { patchDocument } from '../../domain/sync/writes';
import { i18n } from '../../i18n/i18n';
import { commitWrites } from '../dataActions';
import { useDataStore } from '../dataStore';

export async function markAlertsRead(): Promise<void> {
  const writes = Object.values(useDataStore.getState().alerts)
    .filter((alert) => !alert.isRead)
    .map(({ id }) => patchDocument('alerts', id, { isRead: true }));
  if (writes.length > 0) await commitWrites(i18n.t('alerts.title'), writes);
}
