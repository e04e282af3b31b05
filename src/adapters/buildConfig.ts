import {
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  PRIVACY_URL,
  TERMS_URL,
} from '@env';
import type { FirebaseOptions } from 'firebase/app';
import type { LegalLinks } from 'src/types/adapters';

export const FIREBASE_OPTIONS = {
  apiKey: FIREBASE_API_KEY,
  appId: FIREBASE_APP_ID,
  projectId: FIREBASE_PROJECT_ID,
} satisfies FirebaseOptions;

export const LEGAL_LINKS: LegalLinks = {
  termsUrl: TERMS_URL,
  privacyUrl: PRIVACY_URL,
};
