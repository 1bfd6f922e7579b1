import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FigureStrip } from '../../components/FigureStrip';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { Section } from '../../components/lists/Section';
import { MainFigure } from '../../components/MainFigure';
import { Text } from '../../components/Text';
import {
  type BillSeries,
  getMonthlyMinor,
  listBillSeries,
  listPaymentHistory,
} from '../../domain/bills/billSeries';
import { listSeriesItems } from '../../domain/calendar/occurrences';
import { readRrule } from '../../domain/calendar/repeat';
import { useCalendarItems } from '../../hooks/calendar/useCalendarItems';
import { useFormat } from '../../hooks/useFormat';
import { describeRepeat } from '../../i18n/calendarText';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { SPACING } from '../../theme/metrics';
import { OccurrenceRow } from '../calendar/OccurrenceRow';
import type { ScreenProps } from '../routes';
import { PaymentHistory } from './PaymentHistory';

export function BillDetailScreen({ route, navigation }: ScreenProps<'BillDetail'>): ReactElement {
  const { t } = useTranslation();
  const items = useCalendarItems();
  const today = useDeviceStore((state) => state.today);
  const { seriesId } = route.params;
  const [series] = useMemo(
    () => listBillSeries(listSeriesItems(items, seriesId), today),
    [items, seriesId, today],
  );

  if (!series) {
    return (
      <Screen header={<StackHeader title={t('projection.bills.title')} />}>
        <EmptyState
          icon="receipt-outline"
          title={t('calendar.editor.missing')}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const history = listPaymentHistory(series.items);
  const editable = series.next ?? history[0];
  const editButton = editable && (
    <IconButton
      icon="create-outline"
      label={t('common.edit')}
      onPress={() =>
        navigation.navigate('ItemEditor', {
          itemId: editable.itemId,
          originalDay: editable.originalDay,
        })
      }
    />
  );

  return (
    <Screen header={<StackHeader title={series.item.title} actions={editButton} />}>
      <PriceCard series={series} />
      {series.next && (
        <Section title={t('projection.bills.nextDue')}>
          <ListGroup>
            <OccurrenceRow occurrence={series.next} showsDay />
          </ListGroup>
        </Section>
      )}
      <PaymentHistory history={history} />
    </Screen>
  );
}

function PriceCard({ series: { item, yearlyMinor } }: { series: BillSeries }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const accountName = useDataStore((state) => state.accounts[item.accountId ?? '']?.name);
  const { amountMinor, currency = '', rrule, start, kind } = item;
  const repeatText = rrule
    ? describeRepeat(readRrule(rrule, start), t, format)
    : t(`calendar.kinds.${kind}`);

  return (
    <Card variant="inverted" style={styles.card}>
      <View>
        <Text variant="secondary">{[repeatText, accountName].filter(Boolean).join(' · ')}</Text>
        {amountMinor !== undefined && <MainFigure amountMinor={amountMinor} currency={currency} />}
      </View>
      {yearlyMinor !== undefined && (
        <FigureStrip
          figures={[
            {
              label: t('projection.bills.perMonth'),
              value: format.formatMoney(getMonthlyMinor(yearlyMinor), currency),
            },
            {
              label: t('projection.bills.perYear'),
              value: format.formatMoney(yearlyMinor, currency),
            },
          ]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
