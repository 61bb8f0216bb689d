import './emulator-environment';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_PROJECT_ID } from '../../dev/emulator-settings';

const adminApp = initializeApp({ projectId: EMULATOR_PROJECT_ID });

export const adminAuth = getAuth(adminApp);

/** Bypasses the security rules. */
export const adminFirestore = getFirestore(adminApp);
