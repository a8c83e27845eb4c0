import { randomBytes } from '@noble/ciphers/utils.js';
import { fromByteArray } from 'base64-js';
import { type ReactElement, useEffect } from 'react';

import { AppError } from '@/domain/errors';
import type { Language } from '@/domain/language';
import type { PhotoContent } from '@/domain/photo';
import type { Instant } from '@/domain/time';
import type {
  AppDependencies,
  DateTimePickerProps,
  FileContent,
  Operator,
  PermissionStatus,
  ScannerViewProps,
} from '@/lib/dependencies';
import { createEncryptedStore, type KeyValueStore, loadEncryptionKey } from '@/lib/encryptedStore';

export const DEV_OPERATOR: Operator = {
  name: 'ООО «УК Берёзовая роща»',
  address: 'Москва, Берёзовая аллея, 2',
  email: 'privacy@kalitka.example',
};

/** A phone without hardware. Tests and screenshots set what its pickers return and read what it was asked to do. */
export class FakePhone {
  language: Language = 'en';
  cameraPermission: PermissionStatus = 'granted';
  notificationPermission: PermissionStatus = 'granted';
  pushToken: string | null = fromByteArray(randomBytes(18));
  nextPhotos: PhotoContent[] = [];
  recoveredPhotos: PhotoContent[] = [];
  nextFile: FileContent | null = null;
  /** What the date picker confirms. Null confirms the value that it opened with. */
  nextInstant: Instant | null = null;
  /** What the user does on the payment page. */
  visitPaymentPage: (url: string) => Promise<void> = () => Promise.resolve();

  readonly sharedFiles: FileContent[] = [];
  readonly sharedPdfs: { name: string; html: string }[] = [];
  readonly sharedTexts: string[] = [];
  readonly openedLinks: string[] = [];
  readonly haptics: string[] = [];

  isOnline = true;
  /** A tapped notification that the app has not handled yet. */
  pendingDeepLink: string | null = null;
  readonly connectivityListeners = new Set<(isOnline: boolean) => void>();
  readonly tapListeners = new Set<(deepLink: string) => void>();
  readonly scanListeners = new Set<(text: string) => void>();

  constructor(
    /** In place of AsyncStorage, the file system and the keychain. They outlive a restart of the app. */
    readonly storages: Record<'values' | 'files' | 'keychain', KeyValueStore>,
  ) {}

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.connectivityListeners.forEach((listener) => listener(isOnline));
  }

  tapNotification(deepLink: string): void {
    if (this.tapListeners.size === 0) this.pendingDeepLink = deepLink;
    this.tapListeners.forEach((listener) => listener(deepLink));
  }

  scanCode(text: string): void {
    this.scanListeners.forEach((listener) => listener(text));
  }
}

export function createMemoryStorage(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

function addListener<T>(listeners: Set<T>, listener: T): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

type StandIns = Omit<
  AppDependencies,
  'backend' | 'clock' | 'operator' | 'reportError' | 'loadFonts'
>;

export function createStandIns(phone: FakePhone): StandIns {
  const key = loadEncryptionKey(phone.storages.keychain, randomBytes);

  function ScannerView({ onScan }: ScannerViewProps): null {
    useEffect(() => addListener(phone.scanListeners, onScan), [onScan]);
    return null;
  }

  function DateTimePicker({ value, onConfirm }: DateTimePickerProps): ReactElement | null {
    useEffect(() => onConfirm(phone.nextInstant ?? value), [onConfirm, value]);
    return null;
  }

  return {
    valueStore: createEncryptedStore(phone.storages.values, key, randomBytes),
    fileStore: createEncryptedStore(phone.storages.files, key, randomBytes),
    createId: () => fromByteArray(randomBytes(18)).replace(/\W/g, '0'),
    connectivity: {
      subscribe(listener) {
        listener(phone.isOnline);
        return addListener(phone.connectivityListeners, listener);
      },
    },
    device: {
      appVersion: '1.0.0 (1)',
      model: 'Preview phone',
      platform: 'android',
      language: phone.language,
    },
    photoPicker: {
      pickPhotos: async () => phone.nextPhotos,
      recoverPhotos: async () => phone.recoveredPhotos.splice(0),
    },
    documents: {
      async pickFile(maximumBytes) {
        if (phone.nextFile && phone.nextFile.base64.length * 0.75 > maximumBytes) {
          throw new AppError('fileTooLarge', 'File size exceeds maximumBytes.', {
            megabytes: Math.round(maximumBytes / 2 ** 20),
          });
        }
        return phone.nextFile;
      },
      shareFile: async (file) => void phone.sharedFiles.push(file),
      sharePdf: async (name, html) => void phone.sharedPdfs.push({ name, html }),
      shareText: async (text) => void phone.sharedTexts.push(text),
    },
    links: {
      openPaymentPage: (url) => phone.visitPaymentPage(url),
      callPhone: async (number) => void phone.openedLinks.push(`tel:${number}`),
      composeEmail: async (email) => void phone.openedLinks.push(`mailto:${email}`),
      openSettings: async () => void phone.openedLinks.push('settings'),
    },
    playHaptic: (kind) => void phone.haptics.push(kind),
    pushNotifications: {
      getPermission: async () => phone.notificationPermission,
      requestPermission: async () => phone.notificationPermission,
      getToken: async () => phone.pushToken,
      invalidateToken: async () => void (phone.pushToken = fromByteArray(randomBytes(18))),
      subscribeToTaps(listener) {
        if (phone.pendingDeepLink) listener(phone.pendingDeepLink);
        phone.pendingDeepLink = null;
        return addListener(phone.tapListeners, listener);
      },
    },
    scanner: { requestPermission: async () => phone.cameraPermission, View: ScannerView },
    DateTimePicker,
    hideSplashScreen: () => undefined,
  };
}
