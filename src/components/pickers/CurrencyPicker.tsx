import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrencyFlag } from '../../domain/money/countries';
import { CURRENCY_CODES } from '../../domain/money/currencies';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';
import type { SheetVisibilityProps } from '../sheets/Sheet';
import { type CodeChoiceProps, CodePicker } from './CodePicker';

interface CurrencyPickerProps extends CodeChoiceProps, SheetVisibilityProps {
  label?: string;
}

export function CurrencyPicker({
  label,
  codes = CURRENCY_CODES,
  ...pickerProps
}: CurrencyPickerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const displayCurrency = useDataStore((state) => state.user?.displayCurrency);
  const options = useMemo(
    () =>
      codes.map((code) => ({
        value: code,
        label: format.getCurrencyName(code),
        description: code,
        glyph: getCurrencyFlag(code),
      })),
    [codes, format],
  );

  return (
    <CodePicker
      {...pickerProps}
      label={label ?? t('common.currency')}
      options={options}
      recentList="recentCurrencies"
      homeCode={displayCurrency}
    />
  );
}
