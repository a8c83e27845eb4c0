import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { usePushTokenInvalidation } from '@/api/push';
import { AuthNavigator } from '@/app/navigation/AuthNavigator';
import { NavigationRoot } from '@/app/navigation/NavigationRoot';
import { useOwnQueryClient } from '@/lib/useOwnQueryClient';
import { useSignedInUserId } from '@/lib/useSignedInUserId';

import { AccountRoot } from './AccountRoot';
import { AppFrame } from './AppFrame';

export function AuthGate(): ReactElement | null {
  const userId = useSignedInUserId();
  if (userId === undefined) return null;
  return userId === null ? <SignedOutRoot /> : <AccountRoot key={userId} userId={userId} />;
}

function SignedOutRoot(): ReactElement {
  return (
    <QueryClientProvider client={useOwnQueryClient()}>
      <SignedOutScreens />
    </QueryClientProvider>
  );
}

function SignedOutScreens(): ReactElement {
  usePushTokenInvalidation();
  return (
    <AppFrame role="resident">
      <NavigationRoot>
        <AuthNavigator />
      </NavigationRoot>
    </AppFrame>
  );
}
