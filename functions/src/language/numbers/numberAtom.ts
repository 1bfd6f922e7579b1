import { splitEntries } from '../foldText';
import type { NumberVocabulary } from '../vocabulary';

/** The smallest part of a spoken number: "drei", "hundert" and "fünfzig" in "dreihundertfünfzig". */
export interface NumberAtom {
  kind: 'cardinal' | 'ordinal' | 'multiplier' | 'half' | 'connector' | 'digits';
  value: number;
}

export type NumberLexicon = Map<string, NumberAtom>;

const lexiconByVocabulary = new WeakMap<NumberVocabulary, NumberLexicon>();

function createLexicon(numbers: NumberVocabulary): NumberLexicon {
  const lexicon: NumberLexicon = new Map();
  function addSeries(kind: NumberAtom['kind'], words = '', firstValue = 0, step = 1): void {
    splitEntries(words).forEach((forms, index) => {
      const atom = { kind, value: firstValue + index * step };
      forms.split('|').forEach((form) => lexicon.set(form, atom));
    });
  }

  addSeries('cardinal', numbers.units);
  addSeries('cardinal', numbers.tens, 20, 10);
  addSeries('cardinal', numbers.hundreds, 200, 100);
  addSeries('ordinal', numbers.ordinals, 1);
  addSeries('ordinal', numbers.ordinalTens, 20, 10);
  addSeries('connector', numbers.connector);
  addSeries('half', numbers.multiplierHalf, 0.5);
  for (const [value, forms] of Object.entries(numbers.multipliers)) {
    addSeries('multiplier', forms, Number(value));
  }
  for (const [value, forms] of Object.entries(numbers.irregulars ?? {})) {
    addSeries('cardinal', forms, Number(value));
  }
  return lexicon;
}

export function getNumberLexicon(numbers: NumberVocabulary): NumberLexicon {
  const lexicon = lexiconByVocabulary.get(numbers) ?? createLexicon(numbers);
  lexiconByVocabulary.set(numbers, lexicon);
  return lexicon;
}

const MAX_ATOM_LENGTH = 14;

function segmentWord(word: string, lexicon: NumberLexicon): NumberAtom[] | null {
  // Filled from the end of the word, so that each suffix is segmented once.
  const atomsBySuffixStart = new Map<number, NumberAtom[]>([[word.length, []]]);
  for (let start = word.length - 1; start >= 0; start -= 1) {
    for (let end = Math.min(word.length, start + MAX_ATOM_LENGTH); end > start; end -= 1) {
      const rest = atomsBySuffixStart.get(end);
      const atom = rest && lexicon.get(word.slice(start, end));
      if (!rest || !atom) continue;
      atomsBySuffixStart.set(start, [atom, ...rest]);
      break;
    }
  }
  return atomsBySuffixStart.get(0) ?? null;
}

/** Returns the atoms that spell the whole word, or null when it is not a number. */
export function splitIntoAtoms(word: string, lexicon: NumberLexicon): NumberAtom[] | null {
  const atom = lexicon.get(word);
  if (atom) return [atom];
  const atoms = segmentWord(word, lexicon);
  const hasOuterConnector = atoms?.[0]?.kind === 'connector' || atoms?.at(-1)?.kind === 'connector';
  return hasOuterConnector ? null : atoms;
}
