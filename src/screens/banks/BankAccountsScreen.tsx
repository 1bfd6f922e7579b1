import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/feedback/ErrorState';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { AppError } from '../../domain/errors/AppError';
import { pullChanges } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import type { ScreenProps } from '../routes';
import { BankAccountsForm } from './BankAccountsForm';
import { replaceFlowSteps } from './bankNavigation';
import { syncBankWithToast } from './syncBankWithToast';

export function BankAccountsScreen({
  route,
  navigation,
}: ScreenProps<'BankAccounts'>): ReactElement {
  const { connectionId } = route.params;
  const { t } = useTranslation();
  const connection = useDataStore((state) => state.bankConnections[connectionId]);

  function handleLinked(): void {
    syncBankWithToast(connectionId);
    navigation.dispatch(replaceFlowSteps({ name: 'BankConnections' }));
  }

  if (connection) return <BankAccountsForm connection={connection} onLinked={handleLinked} />;
  // The connection was created, but the pull that follows the call failed.
  return (
    <Screen header={<StackHeader title={t('banks.accounts.title')} />}>
      <ErrorState error={new AppError('common/offline')} onRetry={pullChanges} />
    </Screen>
  );
}
