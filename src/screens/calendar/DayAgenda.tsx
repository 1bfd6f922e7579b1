import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonList } from '../../components/feedback/Skeleton';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import type { CalendarDay } from '../../hooks/calendar/useCalendarDays';
import { useDataStore } from '../../state/dataStore';
import { OccurrenceRow } from './OccurrenceRow';
import { useAddItem } from './useAddItem';

/** The rows of one day, or a row that adds the first. */
export function DayAgenda({ day, occurrences }: CalendarDay): ReactElement {
  const { t } = useTranslation();
  const addItem = useAddItem();
  const isDownloadComplete = useDataStore((state) => state.isDownloadComplete);
  if (occurrences.length === 0 && !isDownloadComplete) return <SkeletonList rowCount={1} />;

  return (
    <ListGroup>
      {occurrences.map((occurrence) => (
        <OccurrenceRow key={occurrence.key} occurrence={occurrence} />
      ))}
      {occurrences.length === 0 && (
        <ListRow
          icon="add"
          title={t('calendar.emptyDay')}
          subtitle={t('calendar.addEvent')}
          onPress={() => addItem(day)}
        />
      )}
    </ListGroup>
  );
}
