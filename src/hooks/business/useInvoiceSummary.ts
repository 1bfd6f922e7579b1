import { useMemo } from 'react';

import type { Invoice } from '../../domain/business/invoice';
import {
  groupInvoicesByStatus,
  INVOICE_STATUSES,
  type InvoiceStatus,
  sumRemainders,
} from '../../domain/business/invoiceStatus';
import type { ConvertedTotal } from '../../domain/rates/createCurrencyConverter';
import { useDeviceStore } from '../../state/deviceStore';
import { useCurrencyConverter } from '../rates/useCurrencyConverter';
import { useInvoices } from './useInvoices';

interface InvoiceSummary {
  /** `all` is the other groups in the order of `INVOICE_STATUSES`. */
  groups: Record<InvoiceStatus | 'all', Invoice[]>;
  currency: string;
  /** Includes `overdue`. */
  open: ConvertedTotal;
  overdue: ConvertedTotal;
}

export function useInvoiceSummary(): InvoiceSummary {
  const invoices = useInvoices();
  const today = useDeviceStore((state) => state.today);
  const converter = useCurrencyConverter();

  return useMemo(() => {
    const groups = groupInvoicesByStatus(invoices, today);
    return {
      groups: { ...groups, all: INVOICE_STATUSES.flatMap((status) => groups[status]) },
      currency: converter.currency,
      open: sumRemainders([...groups.overdue, ...groups.sent], converter),
      overdue: sumRemainders(groups.overdue, converter),
    };
  }, [invoices, today, converter]);
}
