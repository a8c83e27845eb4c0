import { CommonActions, StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useState } from 'react';

import { useNotificationTaps, usePushRegistration } from '@/api/push';
import { OpenMessageContext } from '@/app/account/inbox/openMessage';
import type { NotificationLink, NotificationMessage } from '@/domain/notification';
import { findLinkSelection, type Session, useSession } from '@/lib/session';

import type { Navigator } from './createNavigator';
import { GuardNavigator, GuardTabs } from './GuardNavigator';
import { NavigationRoot } from './NavigationRoot';
import { OnboardingNavigator, PendingNavigator } from './OnboardingNavigators';
import { PartnerNavigator, PartnerTabs } from './PartnerNavigator';
import { ResidentNavigator, ResidentTabs } from './ResidentNavigator';
import { StaffNavigator, StaffTabs } from './StaffNavigator';

type ScreenLink = Pick<NotificationLink, 'screen' | 'params'>;

const NAVIGATORS = {
  onboarding: { Stack: OnboardingNavigator, tabNames: [] },
  pending: { Stack: PendingNavigator, tabNames: [] },
  resident: { Stack: ResidentNavigator, tabNames: ResidentTabs.routeNames },
  staff: { Stack: StaffNavigator, tabNames: StaffTabs.routeNames },
  guard: { Stack: GuardNavigator, tabNames: GuardTabs.routeNames },
  partner: { Stack: PartnerNavigator, tabNames: PartnerTabs.routeNames },
} satisfies Record<string, { Stack: Navigator; tabNames: string[] }>;

function getNavigatorName({ mode, membership }: Session): keyof typeof NAVIGATORS {
  if (mode !== 'resident') return mode;
  if (!membership) return 'onboarding';
  return membership.status === 'approved' ? 'resident' : 'pending';
}

/** The navigator of the current mode. It starts afresh when the mode, complex or apartment changes. */
export function WorkspaceNavigator(): ReactElement {
  const session = useSession();
  const navigatorName = getNavigatorName(session);
  const { Stack } = NAVIGATORS[navigatorName];
  const [pendingLink, setPendingLink] = useState<ScreenLink | null>(null);
  const clearPendingLink = useCallback(() => setPendingLink(null), []);
  usePushRegistration();

  function openMessage(message: NotificationMessage | null): void {
    const selection = message && findLinkSelection(session, message);
    if (selection) session.changeSelection(selection);
    setPendingLink(selection ? { ...message.link } : { screen: 'Inbox' });
  }
  useNotificationTaps(openMessage);

  return (
    <OpenMessageContext value={openMessage}>
      <WorkspaceRoot
        key={`${navigatorName}/${session.complex?.id}/${session.membership?.id}`}
        navigatorName={navigatorName}
        pendingLink={pendingLink}
        onLinkOpened={clearPendingLink}
      >
        <Stack />
      </WorkspaceRoot>
    </OpenMessageContext>
  );
}

interface WorkspaceRootProps {
  navigatorName: keyof typeof NAVIGATORS;
  pendingLink: ScreenLink | null;
  onLinkOpened(): void;
  children: ReactElement;
}

/** Opens `pendingLink` once its navigator is ready, which after a switch or a cold start takes a moment. */
function WorkspaceRoot({
  navigatorName,
  pendingLink,
  onLinkOpened,
  children,
}: WorkspaceRootProps): ReactElement {
  const navigationRef = useNavigationContainerRef<ReactNavigation.RootParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !pendingLink) return;
    const { Stack, tabNames } = NAVIGATORS[navigatorName];
    const { screen, params } = pendingLink;
    if ((tabNames as string[]).includes(screen))
      navigationRef.dispatch(StackActions.popTo('Tabs', { screen, params }));
    else if (Stack.routeNames.includes(screen))
      navigationRef.dispatch(
        screen === Stack.routeNames[0]
          ? StackActions.popTo(screen)
          : CommonActions.navigate(screen, params),
      );
    onLinkOpened();
  }, [pendingLink, isReady, navigationRef, navigatorName, onLinkOpened]);

  return (
    <NavigationRoot ref={navigationRef} onReady={() => setIsReady(true)}>
      {children}
    </NavigationRoot>
  );
}
