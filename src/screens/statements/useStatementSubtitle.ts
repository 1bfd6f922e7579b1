import type { Statement } from '../../domain/statements/statement';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';

/** Returns the account's name with the statement's period, or with its upload time when it has none. */
export function useStatementSubtitle({ accountId, period, uploadedAtMs }: Statement): string {
  const format = useFormat();
  const accountName = useDataStore((state) => state.accounts[accountId]?.name);
  return [accountName, period ? format.formatDayRange(period) : format.formatInstant(uploadedAtMs)]
    .filter(Boolean)
    .join(' · ');
}
