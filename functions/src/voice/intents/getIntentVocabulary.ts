import type { Language } from '../../../../src/domain/users/user';
import { GERMAN_INTENTS } from './de';
import { ENGLISH_INTENTS } from './en';
import { SPANISH_INTENTS } from './es';
import { FRENCH_INTENTS } from './fr';
import { ITALIAN_INTENTS } from './it';
import { JAPANESE_INTENTS } from './ja';
import { PORTUGUESE_INTENTS } from './pt';
import { CHINESE_INTENTS } from './zh';
import type { IntentVocabulary } from './intentVocabulary';

const INTENT_VOCABULARIES: Record<Language, IntentVocabulary> = {
  en: ENGLISH_INTENTS,
  pt: PORTUGUESE_INTENTS,
  es: SPANISH_INTENTS,
  fr: FRENCH_INTENTS,
  de: GERMAN_INTENTS,
  it: ITALIAN_INTENTS,
  ja: JAPANESE_INTENTS,
  zh: CHINESE_INTENTS,
};

export function getIntentVocabulary(language: Language): IntentVocabulary {
  return INTENT_VOCABULARIES[language];
}
