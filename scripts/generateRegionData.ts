/**
 * Writes the currency, country and time zone data that the app ships, because Hermes has no
 * `Intl.DisplayNames` or `Intl.supportedValuesOf`. Run from the project root after updating
 * `cldr-core`, `currency-codes` or `@vvo/tzdb`:
 * `npx tsx scripts/generateRegionData.ts`, then format the output with Prettier.
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { rawTimeZones } from '@vvo/tzdb';
import currencyData from 'cldr-core/supplemental/currencyData.json';
import { code as findIsoCurrency } from 'currency-codes';

type CurrencyPeriods = Record<
  string,
  { _from?: string; _to?: string; _tender?: string } | undefined
>[];

const LANGUAGES = ['en', 'pt', 'es', 'fr', 'de', 'it', 'ja', 'zh'];

/** CLDR regions that are not ISO 3166-1 countries. */
const EXCLUDED_REGIONS = new Set(['AC', 'DG', 'EA', 'EU', 'IC', 'TA']);

/** ISO 4217 exponents of the currencies that are newer than the `currency-codes` list. */
const ADDITIONAL_EXPONENTS: Record<string, number> = { XCG: 2 };

/** Suffixes that people type and that CLDR does not list as symbols. */
const ADDITIONAL_SYMBOLS: Record<string, string[]> = { CNY: ['元', 'RMB'], JPY: ['円'] };

function listTenderCurrencies(periods: CurrencyPeriods): string[] {
  return periods
    .flatMap((period) => Object.entries(period))
    .filter(([, validity]) => validity?._to === undefined && validity?._tender !== 'false')
    .map(([currency]) => currency);
}

function getExponent(currency: string): number {
  const exponent = findIsoCurrency(currency)?.digits ?? ADDITIONAL_EXPONENTS[currency];
  if (exponent === undefined) throw new Error(`No ISO 4217 exponent for currency ${currency}`);
  return exponent;
}

function listSymbols(currency: string): string[] {
  const symbols = LANGUAGES.flatMap((language) =>
    (['symbol', 'narrowSymbol'] as const).flatMap((currencyDisplay) =>
      new Intl.NumberFormat(language, { style: 'currency', currency, currencyDisplay })
        .formatToParts(0)
        .filter((part) => part.type === 'currency' && part.value !== currency)
        .map((part) => part.value.normalize('NFKC')),
    ),
  );
  return [...new Set([...symbols, ...(ADDITIONAL_SYMBOLS[currency] ?? [])])];
}

function getNames(codes: string[], type: 'currency' | 'region', language: string): object {
  const displayNames = new Intl.DisplayNames(language, { type, fallback: 'none' });
  return Object.fromEntries(
    codes.map((code) => {
      const name = displayNames.of(code);
      if (name === undefined)
        throw new Error(`No ${type} name for ${code} in language ${language}`);
      return [code, name.charAt(0).toUpperCase() + name.slice(1)];
    }),
  );
}

function writeJson(path: string, value: object): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, `${JSON.stringify(value)}\n`);
}

const regions: Record<string, CurrencyPeriods> = currencyData.supplemental.currencyData.region;
const countries = Object.entries(regions)
  .map(([country, periods]) => ({ country, currencies: listTenderCurrencies(periods) }))
  .filter(({ country, currencies }) => currencies.length > 0 && !EXCLUDED_REGIONS.has(country));
const countryCodes = countries.map(({ country }) => country);
const currencyCodes = [...new Set(countries.flatMap(({ currencies }) => currencies))].sort();

writeJson(
  'src/domain/money/generated/countryCurrencies.json',
  Object.fromEntries(countries.map(({ country, currencies }) => [country, currencies[0]])),
);
writeJson(
  'src/domain/money/generated/currencyDetails.json',
  Object.fromEntries(
    currencyCodes.map((code) => [
      code,
      { exponent: getExponent(code), symbols: listSymbols(code) },
    ]),
  ),
);
writeJson(
  'src/domain/dates/generated/timeZoneCountries.json',
  Object.fromEntries(
    rawTimeZones
      .filter(({ countryCode }) => countryCodes.includes(countryCode))
      .map(({ name, countryCode }) => [name, countryCode]),
  ),
);
for (const language of LANGUAGES) {
  writeJson(`src/i18n/generated/regionNames.${language}.json`, {
    currencies: getNames(currencyCodes, 'currency', language),
    countries: getNames(countryCodes, 'region', language),
  });
}
