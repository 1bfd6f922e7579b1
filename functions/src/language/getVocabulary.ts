import type { Language } from '../../../src/domain/users/user';
import type { Vocabulary } from './vocabulary';
import { GERMAN } from './vocabularies/de';
import { ENGLISH } from './vocabularies/en';
import { SPANISH } from './vocabularies/es';
import { FRENCH } from './vocabularies/fr';
import { ITALIAN } from './vocabularies/it';
import { JAPANESE } from './vocabularies/ja';
import { PORTUGUESE } from './vocabularies/pt';
import { CHINESE } from './vocabularies/zh';

const VOCABULARIES: Record<Language, Vocabulary> = {
  en: ENGLISH,
  pt: PORTUGUESE,
  es: SPANISH,
  fr: FRENCH,
  de: GERMAN,
  it: ITALIAN,
  ja: JAPANESE,
  zh: CHINESE,
};

export function getVocabulary(language: Language): Vocabulary {
  return VOCABULARIES[language];
}
