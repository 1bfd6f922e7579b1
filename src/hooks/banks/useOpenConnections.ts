import { useMemo } from 'react';

import type { BankConnection } from '../../domain/banks/bankConnection';
import { listOpenConnections } from '../../domain/banks/connectionRules';
import { useDataStore } from '../../state/dataStore';

export function useOpenConnections(): BankConnection[] {
  const connections = useDataStore((state) => state.bankConnections);
  return useMemo(() => listOpenConnections(Object.values(connections)), [connections]);
}
