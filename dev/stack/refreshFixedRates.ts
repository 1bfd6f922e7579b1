import { refreshRates } from '../../functions/src/rates/refreshRates';
import { fixedRateSource } from '../functions/fixedRateSource';
import { adminFirestore } from '../seed/emulatorAdmin';

/** Does the work of the scheduled function `fxRefresh`, which the emulator never triggers. */
export function refreshFixedRates(): Promise<void> {
  return refreshRates({
    firestore: adminFirestore,
    rateSource: fixedRateSource,
    nowMs: Date.now(),
  });
}
