import { type ComponentType, createContext } from 'react';

import type { Language } from '@/domain/language';
import type { PhotoContent } from '@/domain/photo';
import type { Clock, Instant } from '@/domain/time';

import type { Backend } from './backend';
import type { KeyValueStore } from './encryptedStore';
import { useRequiredContext } from './useRequiredContext';

export type Unsubscribe = () => void;
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Connectivity {
  /** Reports the current state, then every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface DeviceInfo {
  appVersion: string;
  model: string;
  platform: 'ios' | 'android';
  language: Language;
}

export interface PhotoPicker {
  /** A refused camera falls back to the gallery. An empty result means that the user cancelled. */
  pickPhotos(source: 'camera' | 'gallery', maximumCount: number): Promise<PhotoContent[]>;
  /** Photos that were picked just before Android killed the app. */
  recoverPhotos(): Promise<PhotoContent[]>;
}

export interface FileContent {
  name: string;
  base64: string;
}

export interface Documents {
  /** Null when the user cancels. Throws `fileTooLarge` without reading a file above `maximumBytes`. */
  pickFile(maximumBytes: number): Promise<FileContent | null>;
  shareFile(file: FileContent, mimeType: string): Promise<void>;
  sharePdf(name: string, html: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Links {
  /** Resolves when the user leaves the page or it redirects to the app. */
  openPaymentPage(url: string): Promise<void>;
  callPhone(phone: string): Promise<void>;
  composeEmail(email: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface PushNotifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(channelName: string): Promise<PermissionStatus>;
  /** Null where the build has no push service. */
  getToken(): Promise<string | null>;
  /** Makes the current token dead at the push service. */
  invalidateToken(): Promise<void>;
  /** Reports the `deepLink` of each tapped notification, including one that started the app. */
  subscribeToTaps(listener: (deepLink: string) => void): Unsubscribe;
}

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called again every half second while a code stays in view. */
  onScan(text: string): void;
}

export interface Scanner {
  requestPermission(): Promise<PermissionStatus>;
  View: ComponentType<ScannerViewProps>;
}

export interface DateTimePickerProps {
  value: Instant;
  mode: 'date' | 'datetime';
  timezone: string;
  minimum?: Instant;
  onConfirm(value: Instant): void;
  onCancel(): void;
}

/** The organisation that runs this installation, as the privacy notice names it. */
export interface Operator {
  name: string;
  address: string;
  email: string;
}

/** Everything that differs between production, development and tests. */
export interface AppDependencies {
  backend: Backend;
  /** Encrypted, for values below 2 MB. */
  valueStore: KeyValueStore;
  /** Encrypted, one file a value, for photos. */
  fileStore: KeyValueStore;
  clock: Clock;
  createId(): string;
  connectivity: Connectivity;
  device: DeviceInfo;
  operator: Operator;
  reportError(error: unknown): void;
  photoPicker: PhotoPicker;
  documents: Documents;
  links: Links;
  playHaptic(kind: 'success' | 'warning' | 'error'): void;
  pushNotifications: PushNotifications;
  scanner: Scanner;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Resolves when the bundled fonts are ready. */
  loadFonts(): Promise<void>;
  hideSplashScreen(): void;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
