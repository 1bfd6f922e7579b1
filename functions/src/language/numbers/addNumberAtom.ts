import type { NumberVocabulary } from '../vocabulary';
import type { NumberAtom } from './numberAtom';

/** A number that is being read from left to right. */
export interface PartialNumber {
  /** Each term has been multiplied; the terms descend in size. */
  terms: { value: number; multiplier: number }[];
  /** What was said after the last multiplier. */
  remainder: number;
  /** The next addend must be below this: 10 after "twenty", 100 after "hundred". */
  addendLimit: number;
  lastAtom: NumberAtom | null;
  /** The multiplier before `lastAtom` with at most a connector between them, or 0. */
  precedingMultiplier: number;
}

export const EMPTY_NUMBER: PartialNumber = {
  terms: [],
  remainder: 0,
  addendLimit: Infinity,
  lastAtom: null,
  precedingMultiplier: 0,
};

function getAddendLimit({ kind, value }: NumberAtom, numbers: NumberVocabulary): number {
  if (kind !== 'cardinal' || value < 20) return 0;
  if (value >= 100) return 100;
  if (numbers.hasUnitsBeforeTens) return 0;
  return numbers.hasVigesimalTens && (value === 60 || value === 80) ? 20 : 10;
}

/** Returns the last multiplier when no addend has followed it, or 0. */
function getPendingMultiplier({ terms, remainder, lastAtom }: PartialNumber): number {
  const isPending =
    lastAtom?.kind === 'multiplier' || (lastAtom?.kind === 'connector' && remainder === 0);
  return isPending ? (terms.at(-1)?.multiplier ?? 0) : 0;
}

function addMultiplier(partial: PartialNumber, atom: NumberAtom): PartialNumber | null {
  const multiplier = atom.value;
  if (partial.lastAtom?.kind === 'connector') return null;
  if (partial.terms.some((term) => term.multiplier === multiplier)) return null;

  const smallerTerms = partial.terms.filter((term) => term.multiplier < multiplier);
  const factor = smallerTerms.reduce((sum, term) => sum + term.value, partial.remainder);
  const largerTerms = partial.terms.filter((term) => term.multiplier > multiplier);
  const terms = [...largerTerms, { value: Math.round((factor || 1) * multiplier), multiplier }];
  return { terms, remainder: 0, addendLimit: multiplier, lastAtom: atom, precedingMultiplier: 0 };
}

function addAddend(
  partial: PartialNumber,
  atom: NumberAtom,
  numbers: NumberVocabulary,
): PartialNumber | null {
  const { lastAtom, remainder, addendLimit, terms } = partial;
  const isTensAfterUnit =
    numbers.hasUnitsBeforeTens === true &&
    lastAtom?.kind === 'connector' &&
    remainder > 0 &&
    remainder < 10 &&
    atom.value >= 20;
  const isFraction = atom.kind === 'cardinal' && !Number.isInteger(atom.value) && atom.value < 1;
  if (atom.value >= addendLimit && !isTensAfterUnit && !isFraction) return null;
  // Digits continue only a multiplier: "2 mil e 500", but not "twenty 5".
  if (atom.kind === 'digits' && remainder > 0) return null;

  // 零 only marks a skipped digit: 一千零五.
  const isPlaceholder = atom.value === 0 && terms.length > 0;
  return {
    terms,
    remainder: remainder + atom.value,
    addendLimit: isPlaceholder ? addendLimit : getAddendLimit(atom, numbers),
    lastAtom: atom,
    precedingMultiplier: getPendingMultiplier(partial),
  };
}

/** "Two thousand and a half" is 2,500. */
function addMultiplierHalf(partial: PartialNumber, atom: NumberAtom): PartialNumber {
  const remainder = getPendingMultiplier(partial) / 2;
  return { ...partial, remainder, addendLimit: 0, lastAtom: atom, precedingMultiplier: 0 };
}

/** Returns the longer number, or null when `atom` starts another one, as "fifty" after "twelve". */
export function addNumberAtom(
  partial: PartialNumber,
  atom: NumberAtom,
  numbers: NumberVocabulary,
): PartialNumber | null {
  if (partial.lastAtom?.kind === 'ordinal') return null;
  if (atom.kind === 'multiplier') return addMultiplier(partial, atom);
  const isHalf = atom.kind !== 'digits' && atom.value === 0.5;
  if (isHalf && getPendingMultiplier(partial) > 0) return addMultiplierHalf(partial, atom);
  if (atom.kind === 'half') return null;
  if (atom.kind !== 'connector') return addAddend(partial, atom, numbers);
  const canConnect = partial.lastAtom !== null && partial.lastAtom.kind !== 'connector';
  return canConnect ? { ...partial, lastAtom: atom } : null;
}

export function getNumberValue(partial: PartialNumber, numbers: NumberVocabulary): number {
  const { terms, remainder, precedingMultiplier } = partial;
  const isAbbreviated =
    precedingMultiplier >= (numbers.minAbbreviatedMultiplier ?? Infinity) && remainder < 10;
  const lastTerm = isAbbreviated ? (remainder * precedingMultiplier) / 10 : remainder;
  return terms.reduce((sum, term) => sum + term.value, lastTerm);
}
