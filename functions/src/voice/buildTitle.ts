import { MAX_TITLE_LENGTH } from '../../../src/domain/validation/fields';
import { consumeMatches, findMatches } from '../language/matchPatterns';
import {
  CONSUMED_MARK,
  consumeSpan,
  getSourceText,
  type Span,
  type Utterance,
} from '../language/utterance';
import type { Patterns } from '../language/vocabulary';
import type { Sentence } from './readSentence';

const FRAGMENT = new RegExp(`[^${CONSUMED_MARK}]+`, 'g');
const SEPARATOR = /[\s,.;:!?¿¡、。-]/;

/** Maps one edge of each match to its other edge. */
function mapWordEdges(
  utterance: Utterance,
  patterns: Patterns,
  from: keyof Span,
): Map<number, number> {
  const matches = findMatches(utterance, patterns);
  return new Map(matches.map(({ start, end }) => (from === 'start' ? [start, end] : [end, start])));
}

function trimStart(text: string, span: Span, endsByStart: Map<number, number>): Span {
  let { start } = span;
  while (start < span.end) {
    const nextStart = SEPARATOR.test(text.charAt(start)) ? start + 1 : endsByStart.get(start);
    if (nextStart === undefined) break;
    start = nextStart;
  }
  return { start, end: span.end };
}

function trimEnd(text: string, span: Span, startsByEnd: Map<number, number>): Span {
  let { end } = span;
  while (end > span.start) {
    const nextEnd = SEPARATOR.test(text.charAt(end - 1)) ? end - 1 : startsByEnd.get(end);
    if (nextEnd === undefined) break;
    end = nextEnd;
  }
  return { start: span.start, end };
}

/** Returns what remains of the sentence without `removedSpans`, in the user's own spelling. */
export function buildTitle(
  { utterance: original, intents }: Sentence,
  removedSpans: Span[],
): string {
  const utterance = { ...original };
  removedSpans.forEach((span) => consumeSpan(utterance, span));
  consumeMatches(utterance, intents.fillers);

  const { text, vocabulary } = utterance;
  const leadingWords = mapWordEdges(utterance, intents.leadingWords, 'start');
  const trailingWords = mapWordEdges(utterance, intents.trailingWords, 'end');
  const fragments: string[] = [];
  for (const { 0: fragment, index: start } of text.matchAll(FRAGMENT)) {
    // With word spacing, a later fragment keeps its preposition: "lunch [today] with Ana".
    // Without it, only a word after a gap is a particle: the の of のど飴 is not one.
    const hasLeadingWords = vocabulary.hasWordSpacing
      ? fragments.length === 0
      : start > 0 || !vocabulary.isHeadFinal;
    const startEdges = hasLeadingWords ? leadingWords : new Map<number, number>();
    const trimmedStart = trimStart(text, { start, end: start + fragment.length }, startEdges);
    const span = trimEnd(text, trimmedStart, trailingWords);
    if (span.start < span.end) fragments.push(getSourceText(utterance, span));
  }

  const title = fragments.join(' ').slice(0, MAX_TITLE_LENGTH);
  // A name such as "iCloud" keeps its spelling.
  return title.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
}
