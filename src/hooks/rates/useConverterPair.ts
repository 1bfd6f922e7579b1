import { useShallow } from 'zustand/react/shallow';

import type { CurrencyPair } from '../../domain/rates/currencyPair';
import { useDataStore } from '../../state/dataStore';
import { useConverterStore } from '../../state/rates/converterStore';
import { selectDefaultPair } from '../../state/rates/currencySelectors';

/** Returns the pair that the user last chose in the converter, or a default from their accounts. */
export function useConverterPair(): CurrencyPair {
  const defaultPair = useDataStore(useShallow(selectDefaultPair));
  return useConverterStore((state) => state.chosenPair) ?? defaultPair;
}
