import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/app/createApp';

// Each module is loaded only on its own platform: several phone modules throw in a browser.
const { createDevDependencies }: typeof import('./app/phone') =
  Platform.OS === 'web' ? require('./app/browser') : require('./app/phone');

registerRootComponent(createApp(createDevDependencies()));
