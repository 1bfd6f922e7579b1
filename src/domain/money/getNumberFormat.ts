const numberFormats = new Map<string, Intl.NumberFormat>();

/** Returns a cached formatter: constructing one costs about 60 times as much as using it. */
export function getNumberFormat(
  locale: string,
  options: Intl.NumberFormatOptions = {},
): Intl.NumberFormat {
  const cacheKey = locale + JSON.stringify(options);
  let numberFormat = numberFormats.get(cacheKey);
  if (numberFormat === undefined) {
    numberFormat = new Intl.NumberFormat(locale, options);
    numberFormats.set(cacheKey, numberFormat);
  }
  return numberFormat;
}

export function getDecimalSeparator(locale: string): '.' | ',' {
  return getNumberFormat(locale).format(0.5).includes(',') ? ',' : '.';
}
