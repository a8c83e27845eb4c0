import type { FirebaseOptions } from 'firebase/app';

import type { Operator } from '@/lib/dependencies';

interface AppSettings {
  firebase: FirebaseOptions;
  functionsRegion: string;
  sentryDsn: string;
  operator: Operator;
}

/** Throws an error that names every missing setting. Expo inlines only a literal `process.env.NAME`. */
export function readSettings(): AppSettings {
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
    EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION ?? '',
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN ?? '',
    EXPO_PUBLIC_OPERATOR_NAME: process.env.EXPO_PUBLIC_OPERATOR_NAME ?? '',
    EXPO_PUBLIC_OPERATOR_ADDRESS: process.env.EXPO_PUBLIC_OPERATOR_ADDRESS ?? '',
    EXPO_PUBLIC_OPERATOR_EMAIL: process.env.EXPO_PUBLIC_OPERATOR_EMAIL ?? '',
  };
  const missingNames = Object.entries(variables)
    .filter(([, value]) => !value)
    .map(([name]) => name);
  if (missingNames.length > 0)
    throw new Error(`Missing settings: ${missingNames.join(', ')}. See .env.example.`);
  return {
    firebase: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    functionsRegion: variables.EXPO_PUBLIC_FUNCTIONS_REGION,
    sentryDsn: variables.EXPO_PUBLIC_SENTRY_DSN,
    operator: {
      name: variables.EXPO_PUBLIC_OPERATOR_NAME,
      address: variables.EXPO_PUBLIC_OPERATOR_ADDRESS,
      email: variables.EXPO_PUBLIC_OPERATOR_EMAIL,
    },
  };
}
