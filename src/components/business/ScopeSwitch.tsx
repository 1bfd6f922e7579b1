import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MONEY_SCOPES, type MoneyScope } from '../../domain/spending/moneyScope';
import { selectHasBusinessMoney } from '../../state/business/businessSelectors';
import { useDataStore } from '../../state/dataStore';
import { ChipGroup } from '../ChipGroup';

interface ScopeSwitchProps {
  value: MoneyScope;
  onChange: (scope: MoneyScope) => void;
}

/** Personal, business or all. Renders nothing for a user without business money. */
export function ScopeSwitch(props: ScopeSwitchProps): ReactElement | null {
  const { t } = useTranslation();
  const hasBusinessMoney = useDataStore(selectHasBusinessMoney);
  if (!hasBusinessMoney && props.value !== 'business') return null;

  return (
    <ChipGroup
      label={t('spending.scope.label')}
      options={MONEY_SCOPES.map((value) => ({ value, label: t(`spending.scope.${value}`) }))}
      {...props}
    />
  );
}
