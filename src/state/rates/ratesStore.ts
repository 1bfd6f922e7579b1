import { create } from 'zustand';

import type { RateTable } from '../../domain/rates/fxRate';
import type { RefreshTimes } from '../../domain/rates/planRateRefresh';

export interface RatesState {
  rates: RateTable;
  refreshTimes: RefreshTimes;
  /** True until the cached rates are read or, with none cached, the first refresh has ended. */
  isLoading: boolean;
  isRefreshing: boolean;
}

export const useRatesStore = create<RatesState>(() => ({
  rates: {},
  refreshTimes: { currenciesMs: {} },
  isLoading: true,
  isRefreshing: false,
}));
