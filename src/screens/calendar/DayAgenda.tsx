import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceRow } from '../../components/business/InvoiceRow';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import type { CalendarDay } from '../../hooks/calendar/useCalendarDays';
import { useDataStore } from '../../state/dataStore';
import { OccurrenceRow } from './OccurrenceRow';
import { useAddItem } from './useAddItem';

/** The rows of one day, or a row that adds the first. */
export function DayAgenda({ day, occurrences, invoices }: CalendarDay): ReactElement {
  const { t } = useTranslation();
  const addItem = useAddItem();
  const isDownloadComplete = useDataStore((state) => state.isDownloadComplete);
  const isEmpty = occurrences.length + invoices.length === 0;
  if (isEmpty && !isDownloadComplete) return <SkeletonList rowCount={1} />;

  return (
    <ListGroup>
      {occurrences.map((occurrence) => (
        <OccurrenceRow key={occurrence.key} occurrence={occurrence} />
      ))}
      {invoices.map((invoice) => (
        <InvoiceRow key={invoice.id} invoice={invoice} isSigned />
      ))}
      {isEmpty && (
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
