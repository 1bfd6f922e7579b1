import { foldLabel } from '../vocabulary/terms';

/** Where two languages use one name for different months, the earlier language wins. */
const LANGUAGES = 'en pt es fr de de-AT it nl sv da nb pl cs ro hu tr id ms ca ru uk el fi'.split(
  ' ',
);
const FURTHER_ABBREVIATIONS: [string, number][] = [
  ['mrz', 3],
  ['sept', 9],
];

let monthNumbersByName: Map<string, number> | undefined;

function listMonthNames(language: string): [string, number][] {
  // A day in the format selects the inflected form that a date uses, such as Polish "stycznia".
  return (['long', 'short'] as const).flatMap((month) => {
    const format = new Intl.DateTimeFormat(language, { day: 'numeric', month, timeZone: 'UTC' });
    return Array.from({ length: 12 }, (_, monthIndex): [string, number] => {
      const parts = format.formatToParts(Date.UTC(2001, monthIndex, 15));
      return [foldLabel(parts.find(({ type }) => type === 'month')?.value ?? ''), monthIndex + 1];
    });
  });
}

function createMonthIndex(): Map<string, number> {
  const names = LANGUAGES.flatMap(listMonthNames).filter(([name]) => /^\p{L}{3,}$/u.test(name));
  const frenchPrefixes = listMonthNames('fr')
    .map(([name, month]): [string, number] => [name.slice(0, 3), month])
    .filter(([prefix]) => prefix !== 'jui');
  return new Map([...names, ...frenchPrefixes, ...FURTHER_ABBREVIATIONS].reverse());
}

/** The month (1 to 12) that `foldedWord` names in full or abbreviated. */
export function findMonthNumber(foldedWord: string): number | undefined {
  monthNumbersByName ??= createMonthIndex();
  return monthNumbersByName.get(foldedWord);
}
