import { compilePatterns } from './compilePatterns';
import { CONSUMED_MARK, consumeSpan, type Span, type Utterance } from './utterance';
import type { Patterns } from './vocabulary';

export type Slots = Partial<Record<string, string>>;

export interface PatternMatch extends Span {
  slots: Slots;
}

export interface KeywordMatch<Key extends string> extends Span {
  key: Key;
}

type Searchable = Pick<Utterance, 'text' | 'vocabulary'>;

function toPatternMatch({ 0: text, index, groups }: RegExpExecArray): PatternMatch {
  return { start: index, end: index + text.length, slots: groups ?? {} };
}

// `matchAll` copies the expression on every call, which costs more than the search itself.
function listExpressionMatches(expression: RegExp, text: string): PatternMatch[] {
  const matches: PatternMatch[] = [];
  expression.lastIndex = 0;
  for (let match = expression.exec(text); match; match = expression.exec(text)) {
    if (match[0] === '') expression.lastIndex += 1;
    else matches.push(toPatternMatch(match));
  }
  return matches;
}

/** Returns every match, ordered by pattern and then by position. */
export function findMatches({ text, vocabulary }: Searchable, patterns: Patterns): PatternMatch[] {
  return compilePatterns(patterns, vocabulary).flatMap((expression) =>
    listExpressionMatches(expression, text),
  );
}

export function hasMatch(utterance: Searchable, patterns: Patterns): boolean {
  return findMatches(utterance, patterns).length > 0;
}

/** Consumes the first match of the first pattern that has one. */
export function consumeFirstMatch(utterance: Utterance, patterns: Patterns): PatternMatch | null {
  const [match] = findMatches(utterance, patterns);
  if (match) consumeSpan(utterance, match);
  return match ?? null;
}

/** Consumes every match, earlier patterns first, and returns the matches in text order. */
export function consumeMatches(utterance: Utterance, patterns: Patterns): PatternMatch[] {
  const matches: PatternMatch[] = [];
  for (const expression of compilePatterns(patterns, utterance.vocabulary)) {
    const expressionMatches = listExpressionMatches(expression, utterance.text);
    if (expressionMatches.length === 0) continue;
    matches.push(...expressionMatches);
    utterance.text = utterance.text.replace(expression, (text) =>
      CONSUMED_MARK.repeat(text.length),
    );
  }
  return matches.sort((left, right) => left.start - right.start);
}

/**
 * Searches several lists at once and returns the matches in text order. A match inside a longer
 * one is dropped, so "got paid" hides "paid".
 */
export function findKeywords<Key extends string>(
  utterance: Searchable,
  patternsByKey: Partial<Record<Key, Patterns>>,
): (KeywordMatch<Key> & PatternMatch)[] {
  const entries = Object.entries(patternsByKey) as [Key, Patterns][];
  const matches = entries
    .flatMap(([key, patterns]) =>
      findMatches(utterance, patterns).map((match) => ({ ...match, key })),
    )
    .sort((left, right) => left.start - right.start || right.end - left.end);

  let coveredEnd = 0;
  return matches.filter(({ end }) => {
    const isContained = end <= coveredEnd;
    coveredEnd = Math.max(coveredEnd, end);
    return !isContained;
  });
}

/** Consumes the first match in lists that are keyed by a number, and returns that number. */
export function consumeNumberedMatch(
  utterance: Utterance,
  patternsByNumber: Record<number, Patterns>,
): { value: number; slots: Slots } | null {
  const [match] = findKeywords<string>(utterance, patternsByNumber);
  if (!match) return null;
  consumeSpan(utterance, match);
  return { value: Number(match.key), slots: match.slots };
}
