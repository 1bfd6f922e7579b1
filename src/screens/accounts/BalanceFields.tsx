import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '../../components/fields/AmountField';
import { ListGroup } from '../../components/lists/ListGroup';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { isDebtAccount, type BalanceInput } from '../../domain/accounts/accountForm';

interface BalanceFieldsProps extends BalanceInput {
  onTextChange: (balanceText: string) => void;
  onReversedChange: (isBalanceReversed: boolean) => void;
  onCurrencyChange?: (currency: string) => void;
  hasError: boolean;
  autoFocus?: boolean;
}

export function BalanceFields(props: BalanceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isDebt = isDebtAccount(props.type);

  return (
    <>
      <AmountField
        label={t(isDebt ? 'accounts.editor.amountOwed' : 'accounts.editor.balance')}
        value={props.balanceText}
        onChangeText={props.onTextChange}
        currency={props.currency}
        onCurrencyChange={props.onCurrencyChange}
        error={props.hasError ? t('accounts.editor.balanceError') : undefined}
        autoFocus={props.autoFocus}
      />
      {props.type !== 'cash' && (
        <ListGroup>
          <SwitchRow
            label={t(isDebt ? 'accounts.editor.overpaid' : 'accounts.editor.overdrawn')}
            value={props.isBalanceReversed}
            onChange={props.onReversedChange}
          />
        </ListGroup>
      )}
    </>
  );
}
