import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { AmountField } from '../../../components/fields/AmountField';
import { useCurrencyConverter } from '../../../hooks/rates/useCurrencyConverter';
import { useFormat } from '../../../hooks/useFormat';

interface ReceivedAmountFieldProps {
  sentText: string;
  sentCurrency: string;
  currency: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
}

/** The converted amount is only offered, because the bank's rate and fees decide what arrives. */
export function ReceivedAmountField({
  sentText,
  sentCurrency,
  ...fieldProps
}: ReceivedAmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency, value, onChangeText } = fieldProps;
  const converter = useCurrencyConverter(currency);
  const estimateMinor =
    converter.convert(format.parseAmount(sentText, sentCurrency) ?? 0, sentCurrency) ?? 0;

  return (
    <>
      <AmountField size="regular" label={t('transactions.editor.amountReceived')} {...fieldProps} />
      {value === '' && estimateMinor > 0 && (
        <Button
          variant="secondary"
          size="small"
          label={t('transactions.editor.useEstimate', {
            amount: format.formatMoney(estimateMinor, currency, { isAlwaysVisible: true }),
          })}
          onPress={() => onChangeText(format.formatAmountInput(estimateMinor, currency))}
        />
      )}
    </>
  );
}
