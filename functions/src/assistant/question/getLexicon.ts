import type { Language } from '../../../../src/domain/users/user';
import type { Lexicon } from './lexicon';
import { GERMAN_LEXICON } from './lexicons/de';
import { ENGLISH_LEXICON } from './lexicons/en';
import { SPANISH_LEXICON } from './lexicons/es';
import { FRENCH_LEXICON } from './lexicons/fr';
import { ITALIAN_LEXICON } from './lexicons/it';
import { JAPANESE_LEXICON } from './lexicons/ja';
import { PORTUGUESE_LEXICON } from './lexicons/pt';
import { CHINESE_LEXICON } from './lexicons/zh';

const LEXICONS: Record<Language, Lexicon> = {
  en: ENGLISH_LEXICON,
  pt: PORTUGUESE_LEXICON,
  es: SPANISH_LEXICON,
  fr: FRENCH_LEXICON,
  de: GERMAN_LEXICON,
  it: ITALIAN_LEXICON,
  ja: JAPANESE_LEXICON,
  zh: CHINESE_LEXICON,
};

export function getLexicon(language: Language): Lexicon {
  return LEXICONS[language];
}
