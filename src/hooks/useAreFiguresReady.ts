import { useDataStore } from '../state/dataStore';
import { useRatesStore } from '../state/rates/ratesStore';

/** Whether balances and this month's totals are complete: the data is downloaded and the rates are read. */
export function useAreFiguresReady(): boolean {
  const isDownloadComplete = useDataStore((state) => state.isDownloadComplete);
  const areRatesLoading = useRatesStore((state) => state.isLoading);
  return isDownloadComplete && !areRatesLoading;
}
