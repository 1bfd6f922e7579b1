import { LETTERS, splitEntries } from './foldText';
import { createSlotSources } from './slots';
import type { Patterns, Vocabulary } from './vocabulary';

/** Any position except between two letters or two digits, so it also holds in Japanese and Chinese. */
const BOUNDARY = `(?!(?<=[${LETTERS}])[${LETTERS}]|(?<=[0-9])[0-9])`;
const SLOT = /\{([a-z_]+)\}/g;

// Every repetition is bounded, which keeps matching linear in the length of the text.
const OPERATOR_SOURCES: Record<string, string> = {
  '.': '\\.',
  $: '\\$',
  ' ': ' ?',
  '*': `[${LETTERS}]{0,20}`,
  '@': `[${LETTERS}]`,
  '…': '.{0,40}?',
};

interface CompilationCache {
  slotSources: Record<string, string>;
  expressionsByPatterns: Map<Patterns, RegExp[]>;
}

const cacheByVocabulary = new WeakMap<Vocabulary, CompilationCache>();

function translateOperators(pattern: string): string {
  return pattern.replace(/[.$ *@…]/g, (operator) => OPERATOR_SOURCES[operator] ?? operator);
}

/** Returns one alternation for a list without slots. Longer entries come first, so they win. */
function toAlternationSource(patterns: Patterns): string {
  const entries = splitEntries(patterns).sort((left, right) => right.length - left.length);
  return entries.length === 0 ? '(?!)' : entries.map(translateOperators).join('|');
}

function createWordExpression(source: string): RegExp {
  return new RegExp(`${BOUNDARY}(?:${source})${BOUNDARY}`, 'g');
}

function expandSlots(pattern: string, slotSources: Record<string, string>): string {
  return translateOperators(pattern).replace(SLOT, (_, slotName: string) => {
    const slotSource = slotSources[slotName];
    if (slotSource === undefined) throw new Error(`Unknown slot ${slotName} in pattern ${pattern}`);
    return `(?:${slotSource})`;
  });
}

function getCache(vocabulary: Vocabulary): CompilationCache {
  const cache = cacheByVocabulary.get(vocabulary) ?? {
    slotSources: createSlotSources(vocabulary, toAlternationSource),
    expressionsByPatterns: new Map<Patterns, RegExp[]>(),
  };
  cacheByVocabulary.set(vocabulary, cache);
  return cache;
}

/** Compiles a list once. A list with slots gives one expression per pattern, in its own order. */
export function compilePatterns(patterns: Patterns, vocabulary: Vocabulary): RegExp[] {
  const { slotSources, expressionsByPatterns } = getCache(vocabulary);
  const cachedExpressions = expressionsByPatterns.get(patterns);
  if (cachedExpressions) return cachedExpressions;

  const sources = patterns.includes('{')
    ? splitEntries(patterns).map((pattern) => expandSlots(pattern, slotSources))
    : [toAlternationSource(patterns)];
  const expressions = sources.map(createWordExpression);
  expressionsByPatterns.set(patterns, expressions);
  return expressions;
}
