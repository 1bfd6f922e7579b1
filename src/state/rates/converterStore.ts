import { create } from 'zustand';

import { getUserKeyPrefix, parseStoredValue } from '../../database/storedFormat';
import { currencyPairSchema, type CurrencyPair } from '../../domain/rates/currencyPair';
import { useDataStore } from '../dataStore';
import { getServices } from '../serviceRegistry';
import { selectDefaultPair } from './currencySelectors';

/** `chosenPair` is absent until the user picks a currency in the converter. */
export const useConverterStore = create<{ chosenPair?: CurrencyPair }>(() => ({}));

function getStorageKey(userId: string): string {
  return `${getUserKeyPrefix(userId)}converterPair`;
}

export function getConverterPair(): CurrencyPair {
  return useConverterStore.getState().chosenPair ?? selectDefaultPair(useDataStore.getState());
}

export async function loadConverterPair(userId: string): Promise<void> {
  const text = await getServices().storage.getItem(getStorageKey(userId));
  useConverterStore.setState({ chosenPair: parseStoredValue(text, currencyPairSchema) });
}

export async function saveConverterPair(chosenPair: CurrencyPair): Promise<void> {
  useConverterStore.setState({ chosenPair });
  const { user } = useDataStore.getState();
  if (user) await getServices().storage.setItem(getStorageKey(user.id), JSON.stringify(chosenPair));
}
