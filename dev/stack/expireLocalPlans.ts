import { expireLapsedPlans } from '../../functions/src/billing/expireLapsedPlans';
import { adminAuth, adminFirestore } from '../seed/emulatorAdmin';

/** Does the work of the scheduled function `billingLapse`, which the emulator never triggers. */
export function expireLocalPlans(): Promise<void> {
  return expireLapsedPlans({ firestore: adminFirestore, auth: adminAuth, getNowMs: Date.now });
}
