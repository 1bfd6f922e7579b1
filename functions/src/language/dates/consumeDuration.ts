import { consumeFirstMatch, consumeNumberedMatch } from '../matchPatterns';
import { readDuration, type Duration } from '../readSlots';
import type { Utterance } from '../utterance';

/** Consumes "in 2 hours" or "3 days ago". The count is negative for the past. */
export function consumeDuration(utterance: Utterance): Duration | null {
  const { vocabulary } = utterance;
  const fraction = consumeNumberedMatch(utterance, vocabulary.times.fractionalHours);
  if (fraction) return { count: fraction.value, unit: 'minute' };

  const futureMatch = consumeFirstMatch(utterance, vocabulary.dates.futureDuration);
  if (futureMatch) return readDuration(futureMatch.slots, vocabulary);

  const pastMatch = consumeFirstMatch(utterance, vocabulary.dates.pastDuration);
  if (!pastMatch) return null;
  const { count, unit } = readDuration(pastMatch.slots, vocabulary);
  return { count: -count, unit };
}
