import { guessDirection } from '../vocabulary/directionTerms';
import type { Entry } from './readEntries';
import type { SignFactor } from './resolveSigns';
import type { StatedBalance } from './statedBalances';

/** Bounds the search for the signs of the rows between two printed balances, which is exponential. */
const MAX_GROUP_SIZE = 8;

/** The only signs with which `amounts` add up to `changeMinor`. */
function findUniqueSigns(amounts: number[], changeMinor: number): SignFactor[] | undefined {
  if (amounts.length > MAX_GROUP_SIZE) return undefined;
  const combinations = Array.from({ length: 2 ** amounts.length }, (_, mask) =>
    amounts.map((_amount, bit) => ((mask >> bit) & 1 ? 1 : -1)),
  );
  const solutions = combinations.filter(
    (signs) =>
      signs.reduce((sum, sign, index) => sum + sign * (amounts[index] ?? 0), 0) === changeMinor,
  );
  return solutions.length === 1 ? solutions[0] : undefined;
}

function deriveInOrder(
  entries: Entry[],
  openingMinor: number | undefined,
  balanceSign: number,
): Map<Entry, SignFactor> {
  const factorsByEntry = new Map<Entry, SignFactor>();
  let previousMinor = openingMinor;
  let group: Entry[] = [];
  for (const entry of entries) {
    if (entry.amountMinor !== 0) group.push(entry);
    if (!entry.balance) continue;
    const changeMinor =
      (entry.balance.amountMinor - (previousMinor ?? Number.NaN)) *
      (entry.balance.isDirected ? 1 : balanceSign);
    const signs = findUniqueSigns(
      group.map(({ amountMinor }) => amountMinor),
      changeMinor,
    );
    if (signs) group.forEach((member, index) => factorsByEntry.set(member, signs[index]));
    [previousMinor, group] = [entry.balance.amountMinor, []];
  }
  return factorsByEntry;
}

/** The factor that all solved rows with one of this row's texts have, such as a code in an unknown language. */
function findFactorOfSimilarRows(
  { row }: Entry,
  factorsByEntry: Map<Entry, SignFactor>,
): SignFactor {
  const solved = [...factorsByEntry];
  for (const [index, cell] of row.cells.entries()) {
    const factors = new Set(
      solved.filter(([other]) => other.row.cells[index] === cell).map(([, factor]) => factor),
    );
    const isDiscriminatingText =
      /^\D+$/.test(cell) && solved.some(([other]) => other.row.cells[index] !== cell);
    if (isDiscriminatingText && factors.size === 1) return [...factors][0];
  }
  return undefined;
}

/** Takes the signs of unsigned amounts from the changes of the running balance. */
export function deriveFactorsFromBalance(
  entries: Entry[],
  statedBalances: StatedBalance[],
  isLiability: boolean,
): SignFactor[] | undefined {
  if (entries.some(({ amountMinor }) => amountMinor < 0)) return undefined;
  const openingMinor = statedBalances.find(({ kind }) => kind === 'opening')?.amountMinor;
  const isDebtPositive =
    isLiability && !entries.some(({ balance }) => balance && balance.amountMinor < 0);
  const forward = deriveInOrder(entries, openingMinor, isDebtPositive ? -1 : 1);
  const backward = deriveInOrder(entries.toReversed(), openingMinor, isDebtPositive ? -1 : 1);
  const factorsByEntry = forward.size >= backward.size ? forward : backward;
  if (factorsByEntry.size === 0 || entries.length - factorsByEntry.size > MAX_GROUP_SIZE)
    return undefined;
  return entries.map(
    (entry) =>
      factorsByEntry.get(entry) ??
      findFactorOfSimilarRows(entry, factorsByEntry) ??
      guessDirection(entry.description, isLiability) ??
      'unknown',
  );
}
