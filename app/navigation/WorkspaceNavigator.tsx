import type { ReactElement } from 'react';

import { type Session, useSession } from '@/lib/session';

import type { Navigator } from './createNavigator';
import { GuardNavigator } from './GuardNavigator';
import { NavigationRoot } from './NavigationRoot';
import { OnboardingNavigator, PendingNavigator } from './OnboardingNavigators';
import { PartnerNavigator } from './PartnerNavigator';
import { ResidentNavigator } from './ResidentNavigator';
import { StaffNavigator } from './StaffNavigator';

const NAVIGATORS = {
  onboarding: OnboardingNavigator,
  pending: PendingNavigator,
  resident: ResidentNavigator,
  staff: StaffNavigator,
  guard: GuardNavigator,
  partner: PartnerNavigator,
} satisfies Record<string, Navigator>;

function getNavigatorName({ mode, membership }: Session): keyof typeof NAVIGATORS {
  if (mode !== 'resident') return mode;
  if (!membership) return 'onboarding';
  return membership.status === 'approved' ? 'resident' : 'pending';
}

/** The navigator of the current mode. It starts afresh when the mode, complex or apartment changes. */
export function WorkspaceNavigator(): ReactElement {
  const session = useSession();
  const navigatorName = getNavigatorName(session);
  const CurrentNavigator = NAVIGATORS[navigatorName];
  return (
    <NavigationRoot key={`${navigatorName}/${session.complex?.id}/${session.membership?.id}`}>
      <CurrentNavigator />
    </NavigationRoot>
  );
}
