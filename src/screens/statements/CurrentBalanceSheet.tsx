import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet, type SheetVisibilityProps } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import type { Account } from '../../domain/accounts/account';
import { parseBalanceInput } from '../../domain/accounts/accountForm';
import { useFormat } from '../../hooks/useFormat';
import { BalanceFields } from '../accounts/BalanceFields';

interface CurrentBalanceSheetProps extends SheetVisibilityProps {
  account: Account;
  onSubmit: (balanceMinor: number) => void;
}

/** Asks for today's balance when neither the account nor the file has one. */
export function CurrentBalanceSheet({
  account,
  onSubmit,
  ...sheetProps
}: CurrentBalanceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const [balanceText, setBalanceText] = useState('');
  const [isBalanceReversed, setIsBalanceReversed] = useState(false);
  const [hasError, setHasError] = useState(false);
  const input = { type: account.type, currency: account.currency, balanceText, isBalanceReversed };

  function submitBalance(): void {
    const balanceMinor = balanceText.trim() === '' ? null : parseBalanceInput(input, locale);
    setHasError(balanceMinor === null);
    if (balanceMinor === null) return;
    sheetProps.onClose();
    onSubmit(balanceMinor);
  }

  return (
    <Sheet
      title={t('statements.review.balanceTitle')}
      footer={<Button label={t('common.continue')} onPress={submitBalance} />}
      {...sheetProps}
    >
      <Text variant="secondary">
        {t('statements.review.balanceExplanation', { name: account.name })}
      </Text>
      <BalanceFields
        {...input}
        onTextChange={setBalanceText}
        onReversedChange={setIsBalanceReversed}
        hasError={hasError}
        autoFocus
      />
    </Sheet>
  );
}
