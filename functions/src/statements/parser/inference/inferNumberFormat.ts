import { getCountryCurrency } from '../../../../../src/domain/money/countries';
import { getCurrencyExponent } from '../../../../../src/domain/money/currencies';
import type { ParseContext } from '../statementTable';
import { type AmountCell, detectDecimalSeparator, type NumberFormat } from '../values/amountCell';
import type { Column } from './profileColumns';

const ZERO_PADDED_NUMERAL = /^\d+\.\d\d0$/;

function usesDecimalPoint(country: string): boolean {
  const locale = new Intl.Locale('und', { region: country }).maximize();
  return new Intl.NumberFormat(`${locale.language}-${country}`).format(0.5).includes('.');
}

/** Where the point is the decimal separator, "12.550" on every row is cents padded to three digits, not thousands. */
function areZeroPadded(amounts: AmountCell[], { country, currency }: ParseContext): boolean {
  return (
    getCurrencyExponent(currency) === 2 &&
    currency === getCountryCurrency(country) &&
    /^[A-Z]{2}$/.test(country) &&
    amounts.every(({ numeral }) => ZERO_PADDED_NUMERAL.test(numeral)) &&
    usesDecimalPoint(country)
  );
}

export function inferNumberFormat(columns: Column[], context: ParseContext): NumberFormat {
  const amounts = columns
    .filter(({ kind, roles }) => kind === 'number' && roles.money !== 'ignored')
    .flatMap(({ sampleAmounts }) => sampleAmounts);
  return {
    decimalSeparator:
      detectDecimalSeparator(amounts) ?? (areZeroPadded(amounts, context) ? '.' : undefined),
    currencyExponent: getCurrencyExponent(context.currency),
  };
}
