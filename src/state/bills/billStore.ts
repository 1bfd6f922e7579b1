import { create } from 'zustand';

import type { PaymentMatch } from '../../domain/bills/matchPayments';
import type { RecurringSuggestion } from '../../domain/bills/recurringSuggestion';
import type { Transaction } from '../../domain/transactions/transaction';

export interface BillState {
  /** False until the first analysis of the whole history has finished. */
  isAnalyzed: boolean;
  doubtfulMatches: PaymentMatch[];
  /** The transactions of `doubtfulMatches` by occurrence key; replaced only when they change. */
  unconfirmedPayments: Record<string, Transaction>;
  suggestions: RecurringSuggestion[];
  /** The bills that the latest analysis marked paid, until the user has been told. */
  unannouncedMatches: PaymentMatch[];
}

export const INITIAL_BILL_STATE: BillState = {
  isAnalyzed: false,
  doubtfulMatches: [],
  unconfirmedPayments: {},
  suggestions: [],
  unannouncedMatches: [],
};

export const useBillStore = create<BillState>(() => INITIAL_BILL_STATE);
