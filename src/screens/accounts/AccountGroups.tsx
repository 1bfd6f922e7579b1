import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/lists/ListGroup';
import { Section } from '../../components/lists/Section';
import type { Account } from '../../domain/accounts/account';
import { groupAccountsByCountry, sortAccounts } from '../../domain/accounts/groupAccounts';
import { getCountryFlag } from '../../domain/money/countries';
import { isInScope, type MoneyScope } from '../../domain/spending/moneyScope';
import { useAccountBalances } from '../../hooks/accounts/useAccountBalances';
import { useActiveAccounts } from '../../hooks/accounts/useActiveAccounts';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';
import { AccountRow } from './AccountRow';

/** The accounts of each country, then the archived ones. */
export function AccountGroups({ scope }: { scope: MoneyScope }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const homeCountry = useDataStore((state) => state.user?.homeCountry ?? '');
  const allAccounts = useDataStore((state) => state.accounts);
  const activeAccounts = useActiveAccounts().filter((account) => isInScope(scope, account));
  const balances = useAccountBalances();
  const archivedAccounts = sortAccounts(
    Object.values(allAccounts).filter((account) => account.isArchived && isInScope(scope, account)),
  );

  function renderGroup(title: string, accounts: Account[]): ReactElement {
    return (
      <Section key={title} title={title}>
        <ListGroup>
          {accounts.map((account) => (
            <AccountRow key={account.id} account={account} balanceMinor={balances[account.id]} />
          ))}
        </ListGroup>
      </Section>
    );
  }

  return (
    <>
      {groupAccountsByCountry(activeAccounts, homeCountry).map(({ country, accounts }) =>
        renderGroup(`${getCountryFlag(country)}  ${format.getCountryName(country)}`, accounts),
      )}
      {archivedAccounts.length > 0 && renderGroup(t('accounts.archived'), archivedAccounts)}
    </>
  );
}
