import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_ENVIRONMENT, PROJECT_ID } from '../stack/addresses';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
const app = initializeApp({ projectId: PROJECT_ID }, 'emulator-admin');

export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);
adminFirestore.settings({ ignoreUndefinedProperties: true });
