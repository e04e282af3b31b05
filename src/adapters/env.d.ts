/** Inlined from `.env` by react-native-dotenv; see babel.config.js. */
declare module '@env' {
  export const FIREBASE_API_KEY: string;
  export const FIREBASE_APP_ID: string;
  export const FIREBASE_PROJECT_ID: string;
  export const PRIVACY_URL: string;
  export const TERMS_URL: string;
}
