import type { GoalAggregate } from '../../../../src/domain/assistant/aggregates';
import { foldText, LETTERS } from '../../language/foldText';

const NON_WORD = new RegExp(`[^${LETTERS}0-9぀-鿿]+`, 'g');
const SCRIPT_CHANGE = /(?<=[a-z0-9])(?=[぀-鿿])|(?<=[぀-鿿])(?=[a-z0-9])/g;
const DISTINCTIVE_WORD = /[a-z]{4,}|[ァ-ー]{2,}|[一-鿿]{2}/g;

function normalizeWords(text: string): string {
  return foldText(text.normalize('NFKC')).replace(SCRIPT_CHANGE, ' ').replace(NON_WORD, ' ').trim();
}

function includesWords(text: string, words: string): boolean {
  if (words === '') return false;
  return /[぀-鿿]/.test(words) ? text.includes(words) : ` ${text} `.includes(` ${words} `);
}

/** Returns the goals that `question` names. With `allowsPartialName`, "Japan" finds "Trip to Japan". */
export function findGoals(
  question: string,
  goals: readonly GoalAggregate[],
  allowsPartialName: boolean,
): GoalAggregate[] {
  const text = normalizeWords(question);
  const namedGoals = goals.filter(({ name }) => includesWords(text, normalizeWords(name)));
  if (namedGoals.length > 0 || !allowsPartialName) return namedGoals;
  return goals.filter(({ name }) =>
    normalizeWords(name)
      .match(DISTINCTIVE_WORD)
      ?.some((word) => includesWords(text, word)),
  );
}
