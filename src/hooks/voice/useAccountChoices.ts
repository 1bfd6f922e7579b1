import { canAddAccount } from '../../domain/accounts/accountLimit';
import type { AccountChoices } from '../../domain/voice/selectVoiceAccount';
import { useDataStore } from '../../state/dataStore';
import { useActiveAccounts } from '../accounts/useActiveAccounts';
import { useLatestTransactions } from '../transactions/useLatestTransactions';

const RECENT_TRANSACTION_COUNT = 200;

export function useAccountChoices(): AccountChoices {
  const activeAccounts = useActiveAccounts();
  const recentTransactions = useLatestTransactions(RECENT_TRANSACTION_COUNT);
  const plan = useDataStore((state) => state.user?.plan ?? 'free');
  const homeCountry = useDataStore((state) => state.user?.homeCountry);
  return {
    activeAccounts,
    recentTransactions,
    homeCountry,
    canAddAccount: canAddAccount(activeAccounts, plan),
  };
}
