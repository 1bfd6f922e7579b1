import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import type { AssistantServices } from '../assistant/model/languageModel';
import type { BankServices } from '../banks/bankServices';
import type { BillingServices } from '../billing/billingProvider';
import type { RateServices } from '../rates/rateSource';
import type { VoiceServices } from '../voice/speechRecognizer';

/** What every function needs. */
export interface CoreServices {
  firestore: Firestore;
  auth: Auth;
  getNowMs(): number;
}

/** What an entry point hands to `createFunctions`. */
export type ServerServices = CoreServices &
  AssistantServices &
  BankServices &
  BillingServices &
  RateServices &
  VoiceServices;

export function createCoreServices(): CoreServices {
  if (getApps().length === 0) {
    getFirestore(initializeApp()).settings({ ignoreUndefinedProperties: true });
  }
  return { firestore: getFirestore(), auth: getAuth(), getNowMs: () => Date.now() };
}
