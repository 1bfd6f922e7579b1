import { createAlertPushSender } from '../../functions/src/alerts/createAlertPushSender';
import { syncDueConnections } from '../../functions/src/banks/sync/syncDueConnections';
import { createLocalBankGateway } from '../banks/createLocalBankGateway';
import { adminAuth, adminFirestore } from '../seed/emulatorAdmin';
import { BANK_CONTROL_URL } from './addresses';

/** Does the work of the scheduled function `bankScheduledSync`, which the emulator never triggers. */
export function syncLocalBanks(): Promise<void> {
  const coreServices = { firestore: adminFirestore, auth: adminAuth, getNowMs: Date.now };
  return syncDueConnections({
    ...coreServices,
    banks: createLocalBankGateway(BANK_CONTROL_URL),
    pushSender: createAlertPushSender(coreServices),
  });
}
