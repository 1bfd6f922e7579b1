import { useSyncExternalStore } from 'react';

import type { Format } from '../i18n/createFormat';
import { getFormat, subscribeToFormat } from '../state/getFormat';

export function useFormat(): Format {
  return useSyncExternalStore(subscribeToFormat, getFormat);
}
