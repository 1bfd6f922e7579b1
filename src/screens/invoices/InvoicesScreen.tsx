import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InvoiceRow } from '../../components/business/InvoiceRow';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { Skeleton } from '../../components/feedback/Skeleton';
import { FigureStrip } from '../../components/FigureStrip';
import { Screen, useContentPadding } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { ListCell } from '../../components/lists/ListCell';
import { MissingRatesBanner } from '../../components/rates/MissingRatesBanner';
import { INVOICE_STATUSES, type InvoiceStatus } from '../../domain/business/invoiceStatus';
import { useInvoiceSummary } from '../../hooks/business/useInvoiceSummary';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { useFormat } from '../../hooks/useFormat';
import { pullChanges } from '../../state/dataActions';
import { RADII, SPACING } from '../../theme/metrics';
import { AddInvoiceButton } from './AddInvoiceButton';
import { NoInvoices } from './NoInvoices';
import { ReadOnlyBanner } from './ReadOnlyBanner';

export function InvoicesScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(pullChanges);
  const areFiguresReady = useAreFiguresReady();
  const { groups, open, overdue, currency } = useInvoiceSummary();
  const [selectedFilter, setSelectedFilter] = useState<InvoiceStatus | 'all'>('all');
  // A status loses its chip when its last invoice leaves it.
  const filter = groups[selectedFilter].length > 0 ? selectedFilter : 'all';
  const invoices = groups[filter];

  const filterOptions = (['all', ...INVOICE_STATUSES] as const)
    .filter((value) => groups[value].length > 0)
    .map((value) => ({
      value,
      label: `${t(`business.filters.${value}`)} ${format.formatNumber(groups[value].length)}`,
    }));
  const totals = (
    <Card variant="inverted" testID="invoice-totals">
      <FigureStrip
        figures={[
          {
            label: t('business.invoices.open'),
            value: format.formatMoney(open.totalMinor, currency),
          },
          {
            label: t('business.filters.overdue'),
            value: format.formatMoney(overdue.totalMinor, currency),
            color: overdue.totalMinor > 0 ? 'negative' : 'text',
          },
        ]}
      />
    </Card>
  );
  const listHeader = (
    <View style={styles.header}>
      <ReadOnlyBanner />
      {invoices.length > 0 && (
        <>
          {areFiguresReady ? totals : <Skeleton height={76} radius={RADII.lg} />}
          {areFiguresReady && <MissingRatesBanner currencies={open.missingCurrencies} />}
          <ChipGroup
            label={t('business.filters.label')}
            options={filterOptions}
            value={filter}
            onChange={setSelectedFilter}
          />
        </>
      )}
    </View>
  );

  return (
    <Screen
      header={<StackHeader title={t('business.invoices.title')} actions={<AddInvoiceButton />} />}
      isScrollable={false}
    >
      <FlashList
        data={invoices}
        keyExtractor={(invoice) => invoice.id}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === invoices.length - 1}>
            <InvoiceRow invoice={item} />
          </ListCell>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={NoInvoices}
        contentContainerStyle={contentPadding}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.md } });
