import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { createApp } from '@/app/createApp';
import { createBackend } from '@/lib/backend';
import { startCrashReporting } from '@/platform/crashReporting';
import { createPhoneDependencies } from '@/platform/createPhoneDependencies';
import { createPersistentAuth } from '@/platform/firebase';
import { readSettings } from '@/platform/settings';

const settings = readSettings();
const phone = createPhoneDependencies();
const reportError = startCrashReporting(settings.sentryDsn, phone.device.appVersion);
const firebaseApp = initializeApp(settings.firebase);
const backend = createBackend(
  createPersistentAuth(firebaseApp, phone.valueStore),
  getFirestore(firebaseApp),
  getFunctions(firebaseApp, settings.functionsRegion),
);

registerRootComponent(createApp({ ...phone, backend, reportError, operator: settings.operator }));
