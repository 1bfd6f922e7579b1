import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonList } from '../../components/feedback/Skeleton';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Section } from '../../components/lists/Section';
import { ValueRow } from '../../components/lists/ValueRow';
import { listNextDue, listOverdue } from '../../domain/calendar/dueBills';
import { useCalendarItems } from '../../hooks/calendar/useCalendarItems';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { OccurrenceRow } from '../calendar/OccurrenceRow';

const BILL_COUNT = 3;

export function NextBillsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useCalendarItems();
  const today = useDeviceStore((state) => state.today);
  const isDownloadComplete = useDataStore((state) => state.isDownloadComplete);
  const bills = useMemo(() => listNextDue(items).slice(0, BILL_COUNT), [items]);
  const unlistedOverdue = useMemo(
    () => listOverdue(items, today).filter(({ key }) => !bills.some((bill) => bill.key === key)),
    [items, today, bills],
  );

  return (
    <Section
      title={t('calendar.home.nextBills')}
      action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Bills') }}
    >
      {bills.length === 0 && !isDownloadComplete ? (
        <SkeletonList rowCount={BILL_COUNT} />
      ) : (
        <ListGroup>
          {bills.map((bill) => (
            <OccurrenceRow key={bill.key} occurrence={bill} showsDay />
          ))}
          {unlistedOverdue.length > 0 && (
            <ValueRow
              icon="alert-circle-outline"
              label={t('calendar.home.moreOverdue', { count: unlistedOverdue.length })}
              isDestructive
              onPress={() => navigation.navigate('Calendar', { day: unlistedOverdue[0]?.day })}
            />
          )}
          {bills.length === 0 && (
            <ListRow
              icon="add"
              title={t('calendar.home.noBills')}
              subtitle={t('calendar.home.addBill')}
              onPress={() => navigation.navigate('ItemEditor', { draft: { kind: 'bill' } })}
            />
          )}
        </ListGroup>
      )}
    </Section>
  );
}
