import { useEffect } from 'react';

import { showToast } from '../../components/feedback/toast';
import { i18n } from '../../i18n/i18n';
import { useDataStore } from '../../state/dataStore';
import { openRoute } from '../../state/navigationRef';

/** Announces a refusal on whichever screen is open, since its rollback changes what the user sees. */
export function useFailedOperationToast(): void {
  useEffect(
    () =>
      useDataStore.subscribe(({ failedOperations }, previous) => {
        if (failedOperations.length <= previous.failedOperations.length) return;
        showToast(i18n.t('sync.notSaved.count', { count: failedOperations.length }), {
          tone: 'error',
          action: { label: i18n.t('sync.notSaved.review'), onPress: () => openRoute('NotSaved') },
        });
      }),
    [],
  );
}
