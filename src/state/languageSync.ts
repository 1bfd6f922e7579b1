import { i18n } from '../i18n/i18n';
import { matchLanguage } from '../i18n/languages';
import { useDataStore } from './dataStore';
import { getServices } from './serviceRegistry';

function applyLanguage(): void {
  const { user } = useDataStore.getState();
  void i18n.changeLanguage(user?.language ?? matchLanguage(getServices().locale.getLanguageTags()));
}

/** Applies the user's language, or the device's while signed out, until the result is called. */
export function startLanguageSync(): () => void {
  applyLanguage();
  return useDataStore.subscribe(({ user }, previous) => {
    if (user?.language !== previous.user?.language) applyLanguage();
  });
}
