// Hermes has no Intl.PluralRules; without it, i18next applies English rules to every language.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';

import { createInstance, type ResourceKey } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { de } from './resources/de';
import { en } from './resources/en';
import { es } from './resources/es';
import { fr } from './resources/fr';
import { it } from './resources/it';
import { ja } from './resources/ja';
import { pt } from './resources/pt';
import { zh } from './resources/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Copies each `_other` text to `_many`, the CLDR form that Romance languages use for millions. */
function addManyForms(texts: Record<string, ResourceKey>): Record<string, ResourceKey> {
  const result: Record<string, ResourceKey> = {};
  for (const [key, value] of Object.entries(texts)) {
    result[key] = typeof value === 'string' ? value : addManyForms(value);
    if (key.endsWith('_other')) result[key.replace(/_other$/, '_many')] = value;
  }
  return result;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
  resources: {
    en: { translation: en },
    pt: { translation: addManyForms(pt) },
    es: { translation: addManyForms(es) },
    fr: { translation: addManyForms(fr) },
    de: { translation: de },
    it: { translation: addManyForms(it) },
    ja: { translation: ja },
    zh: { translation: zh },
  },
});
