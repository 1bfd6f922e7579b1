import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import type { ColorName } from '../../theme/colors';

interface SyncSummary {
  text: string;
  icon: IconName;
  color: ColorName;
  /** False in normal operation, and for refusals, which have their own toast and banner. */
  isNotable: boolean;
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useDeviceStore((state) => state.isOnline);
  const syncStatus = useDataStore((state) => state.syncStatus);
  const count = useDataStore((state) => state.pendingCount);
  const failedCount = useDataStore((state) => state.failedOperations.length);
  const downloadProgress = useDataStore((state) =>
    state.isDownloadComplete ? null : state.downloadProgress,
  );
  const notable = { color: 'textSecondary', isNotable: true } as const;

  if (!isOnline || syncStatus === 'offline') {
    const text = count > 0 ? t('sync.offlinePending', { count }) : t('sync.offline');
    return { ...notable, text, icon: 'cloud-offline-outline' };
  }
  if (failedCount > 0) {
    const text = t('sync.notSaved.count', { count: failedCount });
    return { text, icon: 'alert-circle-outline', color: 'negative', isNotable: false };
  }
  if (downloadProgress !== null) {
    const text = `${t('sync.downloading')} · ${format.formatPercent(downloadProgress)}`;
    return { ...notable, text, icon: 'cloud-download-outline' };
  }
  if (count > 0) {
    const isNotable = syncStatus === 'retrying' || syncStatus === 'unauthenticated';
    return {
      ...notable,
      text: t('sync.pending', { count }),
      icon: 'cloud-upload-outline',
      isNotable,
    };
  }
  return { ...notable, text: t('sync.upToDate'), icon: 'cloud-done-outline', isNotable: false };
}
