import { useMemo } from 'react';

import type { Invoice } from '../../domain/business/invoice';
import { useDataStore } from '../../state/dataStore';

export function useInvoices(): Invoice[] {
  const invoicesById = useDataStore((state) => state.invoices);
  return useMemo(() => Object.values(invoicesById), [invoicesById]);
}
