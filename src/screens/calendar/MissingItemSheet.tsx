import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { RouteSheet } from '../../components/sheets/RouteSheet';

/** Shown when a notification or link refers to an occurrence that no longer exists. */
export function MissingItemSheet(): ReactElement {
  const { t } = useTranslation();

  return (
    <RouteSheet title={t('calendar.home.calendar')}>
      <EmptyState
        icon="calendar-clear-outline"
        title={t('calendar.editor.missing')}
        message={t('calendar.editor.missingHint')}
      />
    </RouteSheet>
  );
}
