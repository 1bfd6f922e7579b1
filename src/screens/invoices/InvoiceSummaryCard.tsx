import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { INVOICE_STATUS_COLORS } from '../../components/business/invoiceAppearance';
import { Card } from '../../components/Card';
import { MainFigure } from '../../components/MainFigure';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { Invoice } from '../../domain/business/invoice';
import { getInvoiceStatus } from '../../domain/business/invoiceStatus';
import { getRemainderMinor, getTotalMinor } from '../../domain/business/invoiceTotals';
import { diffDays } from '../../domain/dates/day';
import { useConvertedText } from '../../hooks/accounts/useConvertedText';
import { useFormat } from '../../hooks/useFormat';
import { useDeviceStore } from '../../state/deviceStore';
import { SPACING } from '../../theme/metrics';

export function InvoiceSummaryCard({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useDeviceStore((state) => state.today);
  const { currency, dueDate } = invoice;
  const status = getInvoiceStatus(invoice, today);
  const totalMinor = getTotalMinor(invoice);
  const remainderMinor = getRemainderMinor(invoice);
  const isOpen = remainderMinor > 0;
  const convertedText = useConvertedText(isOpen ? remainderMinor : undefined, currency);

  const dueText =
    status === 'overdue'
      ? t('business.detail.daysOverdue', { count: diffDays(today, dueDate) })
      : t('business.detail.dueOn', { day: format.formatDay(dueDate, 'withYear') });
  const paidText = t('business.detail.paidOfTotal', {
    paid: format.formatMoney(totalMinor - remainderMinor, currency),
    total: format.formatMoney(totalMinor, currency),
  });

  return (
    <Card variant="inverted" testID="invoice-summary" style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="label" style={styles.client}>
          {invoice.clientName}
        </Text>
        <Badge label={t(`business.status.${status}`)} color={INVOICE_STATUS_COLORS[status]} />
      </View>
      <MainFigure
        amountMinor={isOpen ? remainderMinor : totalMinor}
        currency={currency}
        color={status === 'void' ? 'textSecondary' : 'text'}
      />
      {(isOpen || status === 'draft') && (
        <Text variant="secondary">{[dueText, convertedText].filter(Boolean).join(' · ')}</Text>
      )}
      {isOpen && remainderMinor < totalMinor && (
        <View style={styles.progress}>
          <ProgressBar ratio={1 - remainderMinor / totalMinor} label={paidText} color="positive" />
          <Text variant="secondary">{paidText}</Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  client: { flex: 1 },
  progress: { gap: 6, marginTop: SPACING.sm },
});
