import { MoreScreen } from '@/app/account/MoreScreen';

import { createStack } from './createNavigator';

export type AuthRoutes = { SignIn: undefined };
export const AuthNavigator = createStack<AuthRoutes>({ SignIn: MoreScreen });
