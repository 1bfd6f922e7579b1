import { useMemo } from 'react';

import type { IssuedInvoice } from '../../domain/business/invoice';
import type { CandidateQuery } from '../../domain/business/paymentCandidates';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { useCurrencyConverter } from '../rates/useCurrencyConverter';
import { useInvoices } from './useInvoices';

/** Returns the input for finding the income that paid `invoice`. */
export function useCandidateQuery(invoice: IssuedInvoice): CandidateQuery {
  const invoices = useInvoices();
  const converter = useCurrencyConverter();
  const transactionsByMonth = useDataStore((state) => state.transactionsByMonth);
  const today = useDeviceStore((state) => state.today);
  return useMemo(
    () => ({ invoice, invoices, transactionsByMonth, converter, today }),
    [invoice, invoices, transactionsByMonth, converter, today],
  );
}
