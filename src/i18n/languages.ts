import { type Language, LANGUAGES } from '../domain/users/user';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  pt: 'Português (Brasil)',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  ja: '日本語',
  zh: '简体中文',
};

/** Returns the first supported language among the BCP 47 `languageTags`, or English. */
export function matchLanguage(languageTags: readonly string[]): Language {
  const [language = 'en'] = languageTags.flatMap((tag) =>
    LANGUAGES.filter((code) => code === tag.split('-')[0]),
  );
  return language;
}

/** Returns the BCP 47 tag for formatting. Chinese ignores `country`: some select Traditional script. */
export function getLocale(language: Language, country: string | undefined): string {
  if (language === 'zh') return 'zh-CN';
  return country ? `${language}-${country}` : language;
}
