import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InvoiceRow } from '../../components/business/InvoiceRow';
import { ListCell } from '../../components/lists/ListCell';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { ValueRow } from '../../components/lists/ValueRow';
import type { ForecastMonth } from '../../domain/business/forecast';
import type { ForecastEntry } from '../../domain/business/forecastEntries';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';
import { OccurrenceRow } from '../calendar/OccurrenceRow';

type ForecastRow = { key: string } & (
  | { type: 'heading' | 'balance'; month: ForecastMonth }
  | { type: 'entry'; entry: ForecastEntry; isFirst: boolean }
);

/** Flattens each month into its heading, its entries by day, and its closing balance. */
export function listForecastRows(months: readonly ForecastMonth[]): ForecastRow[] {
  return months.flatMap((month): ForecastRow[] => [
    { key: `heading:${month.month}`, type: 'heading', month },
    ...[...month.entries]
      .sort((left, right) => (left.day < right.day ? -1 : Number(left.day > right.day)))
      .map((entry, index): ForecastRow => ({
        key: entry.type === 'item' ? entry.occurrence.key : entry.invoice.id,
        type: 'entry',
        entry,
        isFirst: index === 0,
      })),
    { key: `balance:${month.month}`, type: 'balance', month },
  ]);
}

export function ForecastListItem({
  row,
  currency,
}: {
  row: ForecastRow;
  currency: string;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  if (row.type === 'entry') {
    const { entry } = row;
    return (
      <ListCell isFirst={row.isFirst} isLast={false}>
        {entry.type === 'item' ? (
          <OccurrenceRow occurrence={entry.occurrence} showsDay />
        ) : (
          <InvoiceRow invoice={entry.invoice} isSigned />
        )}
      </ListCell>
    );
  }

  const { month, entries, netMinor, balanceMinor } = row.month;
  if (row.type === 'heading') {
    return (
      <View style={styles.heading}>
        <SectionHeader
          title={format.capitalize(format.formatMonth(month))}
          detail={
            entries.length === 0
              ? t('business.forecast.nothingScheduled')
              : format.formatMoney(netMinor, currency, { sign: 'always' })
          }
        />
      </View>
    );
  }
  return (
    <ListCell isFirst={entries.length === 0} isLast>
      <ValueRow
        label={t('business.forecast.monthEnd')}
        value={format.formatMoney(balanceMinor, currency)}
        valueColor={balanceMinor < 0 ? 'negative' : 'text'}
      />
    </ListCell>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
