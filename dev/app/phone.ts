import type { AppDependencies } from '@/lib/dependencies';
import { createPhoneDependencies } from '@/platform/createPhoneDependencies';
import { createPersistentAuth } from '@/platform/firebase';

import { createDevServices } from './services';

export function createDevDependencies(): AppDependencies {
  const phone = createPhoneDependencies();
  return { ...phone, ...createDevServices((app) => createPersistentAuth(app, phone.valueStore)) };
}
