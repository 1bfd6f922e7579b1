import { isSpendingCategory } from '../../../../../src/domain/categories/categoryIds';
import { suggestCategory } from '../../../../../src/domain/categories/suggestCategory';
import type { SignConvention } from '../../../../../src/domain/statements/parseResult';
import type { ParseContext, TableSection } from '../statementTable';
import { type Direction, guessDirection } from '../vocabulary/directionTerms';
import type { AmountPlan } from './amountPlans';
import type { Entry } from './readEntries';

/** What an entry's printed amount is multiplied by. Undefined leaves it to the file's sign convention. */
export type SignFactor = Direction | 'unknown' | undefined;

const SAMPLE_ENTRY_COUNT = 500;
const MIN_MAJORITY_SHARE = 2 / 3;
const MAX_SHORT_FILE_ROWS = 3;

function isNegative({ amountMinor }: Entry): boolean {
  return amountMinor < 0;
}

/** True when the amounts carry the signs themselves, so that the direction column only repeats them. */
function areAmountsSigned(entries: Entry[]): boolean {
  return [1, -1, undefined].some((direction) => {
    const group = entries.filter(
      ({ statedDirection }) =>
        (statedDirection === 'unknown' ? undefined : statedDirection) === direction,
    );
    return group.filter(isNegative).length >= Math.max(1, group.length / 2);
  });
}

function getSectionDirection({ kind }: TableSection, isLiability: boolean): Direction | undefined {
  if (kind === 'inflow' || (kind === 'payments' && isLiability)) return 1;
  return kind === 'outflow' || kind === 'payments' ? -1 : undefined;
}

/** The factors that markers such as CR, a direction column or a lone plus sign state. */
export function listMarkedFactors(
  entries: Entry[],
  plan: AmountPlan,
  isLiability: boolean,
): SignFactor[] {
  if (plan.isDirected) return entries.map(() => 1);
  const isSigned = areAmountsSigned(entries);
  const hasNegatives = entries.some(isNegative);
  const isPlusMarker = !hasNegatives && !entries.every(({ hasPlusSign }) => hasPlusSign);
  const factors = entries.map((entry): SignFactor => {
    if (entry.marker) return isNegative(entry) === (entry.marker === -1) ? 1 : -1;
    if (isPlusMarker && entry.hasPlusSign) return 1;
    if (isSigned) return undefined;
    return entry.statedDirection === 'unknown' && isLiability ? -1 : entry.statedDirection;
  });
  // Where only one direction is marked, the unmarked rows have the other.
  if (hasNegatives || factors.includes(1) === factors.includes(-1)) return factors;
  const unmarkedFactor = factors.includes(1) ? -1 : 1;
  return factors.map((factor) => factor ?? unmarkedFactor);
}

/** Fills in the direction of each section that lists unsigned amounts under a heading such as "Withdrawals". */
export function applySectionFactors(
  entries: Entry[],
  factors: SignFactor[],
  isLiability: boolean,
): SignFactor[] {
  const signedSections = new Set(entries.filter(isNegative).map(({ row }) => row.section));
  return entries.map(({ row: { section }, marker }, index) => {
    const direction =
      signedSections.has(section) || marker ? undefined : getSectionDirection(section, isLiability);
    return factors[index] ?? direction;
  });
}

/** How many entries' words say that a positive amount is money in, and how many say the opposite. */
function countWordEvidence(
  entries: Entry[],
  isLiability: boolean,
): { forCount: number; againstCount: number } {
  const votes = entries
    .slice(0, SAMPLE_ENTRY_COUNT)
    .map(({ statedDirection, description, amountMinor, row }) => {
      const direction =
        typeof statedDirection === 'number'
          ? statedDirection
          : (guessDirection(description, isLiability) ??
            getSectionDirection(row.section, isLiability));
      return (direction ?? 0) * Math.sign(amountMinor);
    });
  return {
    forCount: votes.filter((vote) => vote > 0).length,
    againstCount: votes.filter((vote) => vote < 0).length,
  };
}

export interface SignGuess {
  convention: SignConvention;
  isUncertain: boolean;
}

/** For cards, and for two unnamed columns, either convention is common; most rows are spending. */
function guessFromMajority(entries: Entry[], wordLead: number): SignGuess {
  const negativeShare = entries.filter(isNegative).length / entries.length;
  const majorityLead =
    Math.max(negativeShare, 1 - negativeShare) >= MIN_MAJORITY_SHARE ? negativeShare - 0.5 : 0;
  // A few words do not outweigh the majority, but they make it doubtful.
  const isContradicted = wordLead * majorityLead < 0 && Math.abs(wordLead) < entries.length / 3;
  const lead = isContradicted ? majorityLead : wordLead || majorityLead;
  return {
    convention: lead > 0 ? 'positive-is-inflow' : 'positive-is-outflow',
    isUncertain: lead === 0 || isContradicted,
  };
}

function hasMerchantName({ description }: Entry, country: string): boolean {
  const category = suggestCategory({ description, amountMinor: -1, country });
  return category !== 'other' && isSpendingCategory(category);
}

/** Guesses the convention of the `entries` whose direction nothing states. */
export function guessSignConvention(
  entries: Entry[],
  plan: AmountPlan,
  { isLiability, country }: Pick<ParseContext, 'isLiability' | 'country'>,
): SignGuess {
  if (entries.length === 0) return { convention: 'positive-is-inflow', isUncertain: false };
  const { forCount, againstCount } = countWordEvidence(entries, isLiability);
  if (isLiability || plan.terms.length > 1)
    return guessFromMajority(entries, forCount - againstCount);

  if (entries.some(isNegative)) {
    const isInverted = againstCount >= 2 && againstCount > 3 * forCount;
    return {
      convention: isInverted ? 'positive-is-outflow' : 'positive-is-inflow',
      isUncertain: isInverted,
    };
  }
  // Without any minus sign, the rows are deposits only if their words say so or the file is too short to tell.
  const hasDepositMajority = forCount >= Math.min(entries.length, SAMPLE_ENTRY_COUNT) / 2;
  const isUncertain =
    againstCount > 0 ||
    (!hasDepositMajority &&
      (entries.length > MAX_SHORT_FILE_ROWS ||
        entries.some((entry) => hasMerchantName(entry, country))));
  return {
    convention: isUncertain && !hasDepositMajority ? 'positive-is-outflow' : 'positive-is-inflow',
    isUncertain,
  };
}
