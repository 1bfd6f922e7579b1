import { shallow } from 'zustand/shallow';

import { createFormat, type Format, type FormatOptions } from '../i18n/createFormat';
import { i18n } from '../i18n/i18n';
import { matchLanguage } from '../i18n/languages';
import { useDataStore } from './dataStore';
import { useDeviceStore } from './deviceStore';

let cachedOptions: FormatOptions | undefined;
let cachedFormat: Format | undefined;

/** Returns the user's formatters: the same object until one of its options changes. */
export function getFormat(): Format {
  const { user } = useDataStore.getState();
  const { today, timeZone, uses24HourClock } = useDeviceStore.getState();
  const options: FormatOptions = {
    language: matchLanguage([i18n.language]),
    country: user?.homeCountry,
    firstDayOfWeek: user?.firstDayOfWeek,
    areAmountsHidden: user?.areAmountsHidden,
    today,
    timeZone,
    uses24HourClock,
  };

  if (!cachedFormat || !shallow(options, cachedOptions)) {
    cachedOptions = options;
    cachedFormat = createFormat(options);
  }
  return cachedFormat;
}

export function subscribeToFormat(listener: () => void): () => void {
  const unsubscribeFromData = useDataStore.subscribe((state, previousState) => {
    if (state.user !== previousState.user) listener();
  });
  const unsubscribeFromDevice = useDeviceStore.subscribe(listener);
  i18n.on('languageChanged', listener);

  return () => {
    unsubscribeFromData();
    unsubscribeFromDevice();
    i18n.off('languageChanged', listener);
  };
}
