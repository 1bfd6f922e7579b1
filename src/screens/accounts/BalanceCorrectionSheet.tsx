import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { showError } from '../../components/feedback/toast';
import { Sheet, type SheetVisibilityProps } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import type { Account } from '../../domain/accounts/account';
import { parseBalanceInput } from '../../domain/accounts/accountForm';
import { useFormat } from '../../hooks/useFormat';
import { correctBalance } from '../../state/accounts/accountActions';
import { getServices } from '../../state/serviceRegistry';
import { BalanceFields } from './BalanceFields';

const EMPTY_STATE = { balanceText: '', isBalanceReversed: false, hasError: false };

export function BalanceCorrectionSheet({
  account,
  isOpen,
  onClose,
}: SheetVisibilityProps & { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const [state, setState] = useState(EMPTY_STATE);
  const input = { ...state, type: account.type, currency: account.currency };

  function closeSheet(): void {
    setState(EMPTY_STATE);
    onClose();
  }

  async function saveBalance(): Promise<void> {
    const balanceMinor = parseBalanceInput(input, locale);
    if (balanceMinor === null || state.balanceText.trim() === '') {
      setState({ ...state, hasError: true });
      return;
    }
    await correctBalance(account, balanceMinor);
    getServices().haptics.play('success');
    closeSheet();
  }

  return (
    <Sheet
      title={t('accounts.correction.title')}
      isOpen={isOpen}
      onClose={closeSheet}
      isDirty={state.balanceText !== ''}
      footer={<Button label={t('common.save')} onPress={() => saveBalance().catch(showError)} />}
    >
      <Text color="textSecondary">{t('accounts.correction.hint')}</Text>
      <BalanceFields
        {...input}
        autoFocus
        onTextChange={(balanceText) => setState({ ...state, balanceText, hasError: false })}
        onReversedChange={(isBalanceReversed) => setState({ ...state, isBalanceReversed })}
      />
    </Sheet>
  );
}
