import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPicker } from '../../../components/accounts/AccountPicker';
import { CategoryRow } from '../../../components/categories/CategoryRow';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import type { ItemForm } from '../../../hooks/calendar/useItemForm';
import { useDataStore } from '../../../state/dataStore';

export function MoneyRows({ form: { values, update } }: { form: ItemForm }): ReactElement {
  const { t } = useTranslation();
  const accounts = useDataStore((state) => state.accounts);
  const hasBusinessPlan = useDataStore((state) => state.user?.plan === 'business');
  const isAccountBusiness = accounts[values.accountId ?? '']?.isBusiness ?? false;

  function selectAccount(accountId: string): void {
    // A typed amount keeps its currency: changing it would change what the amount means.
    const accountCurrency = values.amountText === '' ? accounts[accountId]?.currency : undefined;
    update({ accountId, currency: accountCurrency ?? values.currency });
  }

  return (
    <ListGroup>
      {Object.keys(accounts).length > 0 && (
        <AccountPicker
          value={values.accountId ?? undefined}
          onChange={selectAccount}
          onClear={() => update({ accountId: null })}
        />
      )}
      <CategoryRow
        value={values.category ?? undefined}
        onChange={(category) => update({ category })}
      />
      {(hasBusinessPlan || values.isBusiness === true) && (
        <SwitchRow
          icon="briefcase-outline"
          label={t('calendar.editor.business')}
          value={values.isBusiness ?? isAccountBusiness}
          onChange={(isBusiness) =>
            update({ isBusiness: isBusiness === isAccountBusiness ? null : isBusiness })
          }
        />
      )}
    </ListGroup>
  );
}
