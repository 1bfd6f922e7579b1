import type { CategoryId } from '../../../../src/domain/categories/categoryIds';
import type { Language } from '../../../../src/domain/users/user';
import deCategories from './de/categories.json';
import deConcepts from './de/concepts.json';
import deReplies from './de/replies.json';
import enCategories from './en/categories.json';
import enConcepts from './en/concepts.json';
import enReplies from './en/replies.json';
import esCategories from './es/categories.json';
import esConcepts from './es/concepts.json';
import esReplies from './es/replies.json';
import frCategories from './fr/categories.json';
import frConcepts from './fr/concepts.json';
import frReplies from './fr/replies.json';
import itCategories from './it/categories.json';
import itConcepts from './it/concepts.json';
import itReplies from './it/replies.json';
import jaCategories from './ja/categories.json';
import jaConcepts from './ja/concepts.json';
import jaReplies from './ja/replies.json';
import ptCategories from './pt/categories.json';
import ptConcepts from './pt/concepts.json';
import ptReplies from './pt/replies.json';
import zhCategories from './zh/categories.json';
import zhConcepts from './zh/concepts.json';
import zhReplies from './zh/replies.json';

export type ReplyKey = keyof typeof enReplies;

interface ReplyTexts {
  replies: typeof enReplies;
  concepts: typeof enConcepts;
  /** The same names as in the app. */
  categories: Record<CategoryId, string>;
}

export const REPLY_TEXTS: Record<Language, ReplyTexts> = {
  en: { replies: enReplies, concepts: enConcepts, categories: enCategories },
  pt: { replies: ptReplies, concepts: ptConcepts, categories: ptCategories },
  es: { replies: esReplies, concepts: esConcepts, categories: esCategories },
  fr: { replies: frReplies, concepts: frConcepts, categories: frCategories },
  de: { replies: deReplies, concepts: deConcepts, categories: deCategories },
  it: { replies: itReplies, concepts: itConcepts, categories: itCategories },
  ja: { replies: jaReplies, concepts: jaConcepts, categories: jaCategories },
  zh: { replies: zhReplies, concepts: zhConcepts, categories: zhCategories },
};
