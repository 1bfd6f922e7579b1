import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatInvoiceNumber, type Invoice } from '../../domain/business/invoice';
import { getInvoiceStatus } from '../../domain/business/invoiceStatus';
import { getRemainderMinor, getTotalMinor } from '../../domain/business/invoiceTotals';
import { type Day, getYear } from '../../domain/dates/day';
import { useFormat } from '../../hooks/useFormat';
import { useDeviceStore } from '../../state/deviceStore';
import { Badge } from '../Badge';
import { ListRow } from '../lists/ListRow';
import { INVOICE_STATUS_COLORS } from './invoiceAppearance';

interface InvoiceRowProps {
  invoice: Invoice;
  /** Shows the amount as money in, for a list that also has bills. */
  isSigned?: boolean;
}

/** Shows the remainder of an open invoice, and the total of any other. */
export function InvoiceRow({ invoice, isSigned = false }: InvoiceRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useDeviceStore((state) => state.today);
  const status = getInvoiceStatus(invoice, today);
  const remainderMinor = getRemainderMinor(invoice);
  const totalMinor = getTotalMinor(invoice);
  const isPartPaid = remainderMinor > 0 && remainderMinor < totalMinor;

  function formatDay(day: Day): string {
    return format.formatDay(day, getYear(day) === getYear(today) ? 'short' : 'withYear');
  }

  function getSubtitle(): string {
    if (invoice.status === 'draft') return formatDay(invoice.issueDate);
    const number = formatInvoiceNumber(invoice.number);
    if (status === 'void') return `${number} · ${formatDay(invoice.issueDate)}`;
    if (status !== 'paid')
      return t('business.row.due', { number, day: formatDay(invoice.dueDate) });
    const paidDay =
      invoice.payments
        .map(({ date }) => date)
        .sort()
        .at(-1) ?? invoice.issueDate;
    return t('business.row.paid', { number, day: formatDay(paidDay) });
  }

  return (
    <ListRow
      testID="invoice-row"
      icon="document-text-outline"
      iconColor={INVOICE_STATUS_COLORS[status]}
      title={invoice.clientName}
      subtitle={getSubtitle()}
      value={format.formatMoney(isPartPaid ? remainderMinor : totalMinor, invoice.currency, {
        sign: isSigned ? 'always' : 'auto',
      })}
      valueColor={isSigned ? 'positive' : status === 'void' ? 'textSecondary' : 'text'}
      secondaryValue={
        isPartPaid
          ? t('business.row.ofTotal', { amount: format.formatMoney(totalMinor, invoice.currency) })
          : undefined
      }
      trailing={
        <Badge label={t(`business.status.${status}`)} color={INVOICE_STATUS_COLORS[status]} />
      }
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
}
