import { findMatches, hasMatch } from '../../language/matchPatterns';
import { getSourceText, type Utterance } from '../../language/utterance';
import type { Lexicon } from './lexicon';

/** A word of 3 or more letters that does not start a sentence. */
const INNER_WORD = '(?<!(^|[.?!:]\\s)[¿¡]?)@@@*';
const CAPITALIZED = /^\p{Lu}\p{Ll}/u;
const LOWERCASE_WORD = /(?<!\p{L})\p{Ll}{3}/u;

/** In Title Case, where no word is lowercase, a capital letter does not mark a name. */
function hasUnknownName(utterance: Utterance): boolean {
  return (
    LOWERCASE_WORD.test(utterance.source) &&
    findMatches(utterance, INNER_WORD).some((span) =>
      CAPITALIZED.test(getSourceText(utterance, span)),
    )
  );
}

/** Whether a name or the object of a preposition is left in `utterance` after its known words. */
export function hasUnknownQualifier(utterance: Utterance, lexicon: Lexicon): boolean {
  return (
    hasMatch(utterance, lexicon.unknownSubject) ||
    (!lexicon.capitalizesNouns && hasUnknownName(utterance))
  );
}
