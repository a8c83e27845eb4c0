import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { Dimensions, TextInput } from 'react-native';

import { ROUTE_NAMES } from '@/dev/app/routeNames';
import type { Language } from '@/domain/language';
import type { AppDependencies, FileContent } from '@/lib/dependencies';
import packageJson from '@/package.json';
import { loadFonts } from '@/platform/fonts';

import { addNetworkFaults, type NetworkState } from './networkFaults';
import { createDevServices } from './services';
import { createMemoryStorage, createStandIns, FakePhone } from './standIns';

/** What the screenshot runner sets before the page loads. A person's browser has none. */
export interface PreviewSettings {
  language: Language;
  clockOffsetMs: number;
  portOffset: number;
  fontScale: number;
  userId: string | null;
  networkState: NetworkState;
}

interface PreviewControls {
  phone: FakePhone;
  routeNames: string[];
  setNetwork(state: NetworkState): void;
}

declare global {
  interface Window {
    previewSettings?: PreviewSettings;
    preview: PreviewControls;
  }
}

function chooseFile(): Promise<FileContent | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      oncancel: () => resolve(null),
    });
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      const reader = new FileReader();
      reader.onload = () =>
        resolve({ name: file.name, base64: String(reader.result).split(',')[1] ?? '' });
      return reader.readAsDataURL(file);
    };
    input.click();
  });
}

function openPopup(url: string): Promise<void> {
  const popup = window.open(url, '_blank', 'width=420,height=760');
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      if (popup && !popup.closed) return;
      clearInterval(timer);
      resolve();
    }, 200);
  });
}

/** The preview exists to look at screens. Stand-ins replace what a browser lacks. */
export function createDevDependencies(): AppDependencies {
  const settings = window.previewSettings;
  const services = createDevServices(
    (app) => initializeAuth(app, { persistence: browserLocalPersistence }),
    settings?.clockOffsetMs,
    settings?.portOffset,
  );
  const phone = new FakePhone({
    values: AsyncStorage,
    files: createMemoryStorage(),
    keychain: AsyncStorage,
  });
  phone.language = settings?.language ?? (navigator.language.startsWith('ru') ? 'ru' : 'en');
  phone.visitPaymentPage = openPopup;
  const standIns = createStandIns(phone);

  // The bottom sheet calls this method, which react-native-web has only under its older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // A browser always reports a font scale of 1, and layouts that make room for large text read it.
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) =>
    Object.assign(getDimensions(name), { fontScale: settings?.fontScale ?? 1 });

  let networkState = settings?.networkState ?? 'online';
  let isStartUpState = true;
  window.preview = {
    phone,
    routeNames: ROUTE_NAMES,
    setNetwork(state) {
      networkState = state;
      isStartUpState = false;
      phone.setOnline(state !== 'offline');
    },
  };
  // The session loads in every start-up state, so that a first screen can be seen loading, failing or empty.
  const faultyBackend = addNetworkFaults(services.backend, (collectionName) =>
    isStartUpState && ['users', 'memberships', 'complexes'].includes(collectionName ?? '')
      ? 'online'
      : networkState,
  );

  return {
    ...standIns,
    ...services,
    backend: faultyBackend,
    device: { ...standIns.device, appVersion: packageJson.version },
    documents: {
      ...standIns.documents,
      pickFile: (maximumBytes) =>
        settings ? standIns.documents.pickFile(maximumBytes) : chooseFile(),
    },
    async loadFonts() {
      // The Auth emulator accepts a custom token's claims as plain JSON.
      if (settings?.userId)
        await signInWithCustomToken(
          services.backend.auth,
          JSON.stringify({ uid: settings.userId }),
        );
      await loadFonts();
    },
  };
}
