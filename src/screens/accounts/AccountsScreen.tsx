import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScopeSwitch } from '../../components/business/ScopeSwitch';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import type { MoneyScope } from '../../domain/spending/moneyScope';
import { useActiveAccounts } from '../../hooks/accounts/useActiveAccounts';
import { pullChanges } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import { BankConnectionsRow } from '../banks/BankConnectionsRow';
import { ReconnectBanners } from '../banks/ReconnectBanners';
import { NetWorthCard } from '../home/NetWorthCard';
import type { ScreenProps } from '../routes';
import { StatementsLink } from '../statements/StatementsLink';
import { AccountGroups } from './AccountGroups';
import { AccountUsage } from './AccountUsage';

export function AccountsScreen({ navigation }: ScreenProps<'Accounts'>): ReactElement {
  const { t } = useTranslation();
  const isDownloadComplete = useDataStore((state) => state.isDownloadComplete);
  const hasAccounts = useDataStore((state) => Object.keys(state.accounts).length > 0);
  const hasActiveAccounts = useActiveAccounts().length > 0;
  const [scope, setScope] = useState<MoneyScope>('all');
  const addAction = { label: t('accounts.add'), onPress: () => navigation.navigate('AddAccount') };

  return (
    <Screen
      header={
        <StackHeader
          title={t('accounts.title')}
          actions={hasAccounts && <IconButton icon="add" {...addAction} />}
        />
      }
      onRefresh={pullChanges}
    >
      <ReconnectBanners />
      {!isDownloadComplete && <SkeletonList rowCount={4} />}
      {isDownloadComplete && !hasAccounts && (
        <EmptyState
          icon="wallet-outline"
          title={t('accounts.empty.title')}
          message={t('accounts.empty.message')}
          action={addAction}
        />
      )}
      {isDownloadComplete && hasAccounts && (
        <>
          <ScopeSwitch value={scope} onChange={setScope} />
          {hasActiveAccounts && <NetWorthCard scope={scope} />}
          <AccountGroups scope={scope} />
          <AccountUsage />
        </>
      )}
      <StatementsLink />
      <BankConnectionsRow />
    </Screen>
  );
}
