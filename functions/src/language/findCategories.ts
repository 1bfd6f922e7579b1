import type { CategoryId } from '../../../src/domain/categories/categoryIds';
import { findKeywords } from './matchPatterns';
import type { Utterance } from './utterance';

/** Returns the categories that the sentence's words name, that of its main noun first. */
export function findCategories(utterance: Utterance): CategoryId[] {
  const { categories, isHeadFinal } = utterance.vocabulary;
  const categoryIds = findKeywords(utterance, categories).map(({ key }) => key);
  return [...new Set(isHeadFinal ? categoryIds.reverse() : categoryIds)];
}
