import { createContext } from 'react';

import type { Complex } from '@/domain/complex';
import { isActiveMembership, type Membership } from '@/domain/membership';
import type { NotificationMessage } from '@/domain/notification';
import { hasRoleIn, type Role, type User } from '@/domain/user';

import { useRequiredContext } from './useRequiredContext';

/** What the user last chose. A choice that is no longer possible falls back to a default. */
export interface Selection {
  mode?: Role;
  apartmentId?: string;
  complexId?: string;
}

export interface Account {
  user: User;
  memberships: Membership[];
  complexes: Complex[];
}

interface Workspace {
  /** `resident`, or the user's role. */
  mode: Role;
  /** The current pending or approved membership. Null in the other modes and without an apartment. */
  membership: Membership | null;
  complex: Complex | null;
}

export interface Session extends Account, Workspace {
  changeSelection(selection: Selection): void;
}

export function resolveWorkspace(
  { user, memberships, complexes }: Account,
  selection: Selection,
): Workspace {
  const findComplex = (id: string | undefined): Complex | null =>
    complexes.find((complex) => complex.id === id) ?? null;

  if (user.role !== 'resident' && selection.mode !== 'resident') {
    const complexId =
      user.roleComplexIds.find((id) => id === selection.complexId) ?? user.roleComplexIds[0];
    return { mode: user.role, membership: null, complex: findComplex(complexId) };
  }
  // The profile and the memberships arrive separately, so a membership counts once its complex is loaded.
  const activeMemberships = memberships.filter(
    (membership) => isActiveMembership(membership) && findComplex(membership.complexId),
  );
  const membership =
    activeMemberships.find(({ apartmentId }) => apartmentId === selection.apartmentId) ??
    activeMemberships.find(({ status }) => status === 'approved') ??
    activeMemberships[0] ??
    null;
  return { mode: 'resident', membership, complex: findComplex(membership?.complexId) };
}

/** The mode, complex and apartment that a notification is about. Null when the user no longer has that role. */
export function findLinkSelection(
  { user, memberships, membership: currentMembership }: Session,
  { link, complexId }: NotificationMessage,
): Selection | null {
  if (link.mode !== 'resident')
    return hasRoleIn(user, link.mode, complexId) ? { mode: link.mode, complexId } : null;
  const candidates = memberships.filter(
    (membership) => membership.complexId === complexId && isActiveMembership(membership),
  );
  const membership =
    candidates.find(
      ({ apartmentId }) => apartmentId === (link.apartmentId ?? currentMembership?.apartmentId),
    ) ?? candidates[0];
  return { mode: 'resident', apartmentId: (membership ?? currentMembership)?.apartmentId };
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

/** For screens of any role, whose navigators are mounted only with a complex. */
export function useComplex(): Complex {
  const { complex } = useSession();
  if (!complex) throw new Error('useComplex was called while session.complex is null.');
  return complex;
}

/** For a resident's screens, whose navigator is mounted only with a membership. */
export function useMembership(): Membership {
  const { membership } = useSession();
  if (!membership) throw new Error('useMembership was called while session.membership is null.');
  return membership;
}
