import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { COUNTRY_CODES, getCountryFlag } from '../../domain/money/countries';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';
import type { SheetVisibilityProps } from '../sheets/Sheet';
import { type CodeChoiceProps, CodePicker } from './CodePicker';

interface CountryPickerProps extends CodeChoiceProps, SheetVisibilityProps {
  label?: string;
}

export function CountryPicker({
  label,
  codes = COUNTRY_CODES,
  ...pickerProps
}: CountryPickerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const homeCountry = useDataStore((state) => state.user?.homeCountry);
  const options = useMemo(
    () =>
      codes.map((code) => ({
        value: code,
        label: format.getCountryName(code),
        glyph: getCountryFlag(code),
      })),
    [codes, format],
  );

  return (
    <CodePicker
      {...pickerProps}
      label={label ?? t('common.country')}
      options={options}
      recentList="recentCountries"
      homeCode={homeCountry}
    />
  );
}
