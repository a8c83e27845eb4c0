import * as Application from 'expo-application';
import { randomUUID } from 'expo-crypto';
import * as Device from 'expo-device';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';

import { systemClock } from '@/domain/time';
import type { AppDependencies } from '@/lib/dependencies';

import { connectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { documents } from './documents';
import { loadFonts } from './fonts';
import { links } from './links';
import { photoPicker } from './photoPicker';
import { createPushNotifications } from './pushNotifications';
import { scanner } from './scanner';
import { createStores } from './stores';

type DeviceDependencies = Omit<AppDependencies, 'backend' | 'operator' | 'reportError'>;

const HAPTIC_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

/** The part of `AppDependencies` that comes from the phone and needs no setting. */
export function createPhoneDependencies(): DeviceDependencies {
  void SplashScreen.preventAutoHideAsync();
  return {
    ...createStores(),
    clock: systemClock,
    createId: randomUUID,
    connectivity,
    device: {
      appVersion: `${Application.nativeApplicationVersion} (${Application.nativeBuildVersion})`,
      model: `${Device.modelName}, ${Device.osName} ${Device.osVersion}`,
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      language: getLocales()[0].languageCode === 'ru' ? 'ru' : 'en',
    },
    photoPicker,
    documents,
    links,
    playHaptic: (kind) => void Haptics.notificationAsync(HAPTIC_TYPES[kind]),
    pushNotifications: createPushNotifications(),
    scanner,
    DateTimePicker,
    loadFonts,
    hideSplashScreen: SplashScreen.hide,
  };
}
