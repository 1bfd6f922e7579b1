import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScopeSwitch } from '../../components/business/ScopeSwitch';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Skeleton, SkeletonList } from '../../components/feedback/Skeleton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { listBillSeries } from '../../domain/bills/billSeries';
import { isInScope, type MoneyScope } from '../../domain/spending/moneyScope';
import { useBillNotices } from '../../hooks/bills/useBillNotices';
import { useRecurringSuggestions } from '../../hooks/bills/useBillSuggestions';
import { useCalendarItems } from '../../hooks/calendar/useCalendarItems';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { useBillStore } from '../../state/bills/billStore';
import { pullChanges } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { ProjectionLinkRow } from '../projection/ProjectionLinkRow';
import type { ScreenProps } from '../routes';
import { BillCostCard } from './BillCostCard';
import { BillGroups } from './BillGroups';
import { BillNoticeBanner } from './BillNoticeBanner';
import { DoubtfulMatches } from './DoubtfulMatches';
import { RecentMatches } from './RecentMatches';
import { RecurringSuggestions } from './RecurringSuggestions';

export function BillsScreen({ navigation }: ScreenProps<'Bills'>): ReactElement {
  const { t } = useTranslation();
  const items = useCalendarItems();
  const today = useDeviceStore((state) => state.today);
  const areFiguresReady = useAreFiguresReady();
  const isAnalyzed = useBillStore((state) => state.isAnalyzed);
  const hasSuggestions = useRecurringSuggestions().length > 0;
  const notices = useBillNotices();
  const accounts = useDataStore((state) => state.accounts);
  const [scope, setScope] = useState<MoneyScope>('all');
  const allSeries = useMemo(() => listBillSeries(items, today), [items, today]);
  const series = allSeries.filter(({ item }) =>
    isInScope(scope, accounts[item.accountId ?? ''], item),
  );
  const hasSeries = allSeries.length > 0;

  const addAction = {
    label: t('projection.bills.add'),
    onPress: () => navigation.navigate('ItemEditor', { draft: { kind: 'bill' } }),
  };
  const header = (
    <StackHeader
      title={t('projection.bills.title')}
      actions={<IconButton icon="add" {...addAction} />}
    />
  );

  if (!areFiguresReady || (!hasSeries && !isAnalyzed)) {
    return (
      <Screen header={header}>
        <Skeleton height={148} radius={20} />
        <SkeletonList rowCount={4} />
      </Screen>
    );
  }

  return (
    <Screen header={header} onRefresh={pullChanges}>
      {hasSeries && <ScopeSwitch value={scope} onChange={setScope} />}
      {hasSeries && <BillCostCard series={series} />}
      {notices.map((notice) => (
        <BillNoticeBanner key={notice.dismissalId} notice={notice} />
      ))}
      <DoubtfulMatches />
      <RecurringSuggestions scope={scope} startsCollapsed={hasSeries} />
      <BillGroups series={series} />
      <RecentMatches />
      {hasSeries && (
        <ListGroup>
          <ProjectionLinkRow />
        </ListGroup>
      )}
      {!hasSeries && !hasSuggestions && (
        <EmptyState
          icon="receipt-outline"
          title={t('projection.bills.emptyTitle')}
          message={t('projection.bills.emptyMessage')}
          action={addAction}
          secondaryAction={{
            label: t('projection.bills.import'),
            onPress: () => navigation.navigate('StatementUpload'),
          }}
        />
      )}
    </Screen>
  );
}
