import { defineCollection } from './collection';
import { DAY_MS, type Instant } from './time';
import type { User } from './user';

export const TEAM_ROLES = ['staff', 'guard', 'partner'] as const;
export type TeamRole = (typeof TEAM_ROLES)[number];

export const INVITATION_LIFETIME_DAYS = 14;
export const INVITATION_LIFETIME_MS = INVITATION_LIFETIME_DAYS * DAY_MS;

/** An offer of a role to whoever has confirmed `contact`. It is deleted once it is answered or cancelled. */
export interface Invitation {
  id: string;
  complexId: string;
  complexName: string;
  contact: string;
  role: TeamRole;
  partnerId: string | null;
  partnerName: string | null;
  /** Null for an invitation that the operator made with `create-complex`. */
  invitedBy: string | null;
  /** False until the e-mail or SMS has been handed to its service. */
  isDelivered: boolean;
  expiresAt: Instant;
  deleteAt: Date;
}

export const INVITATIONS = defineCollection<Invitation>('invitations');

/** An account has one role, so an invitation from one complex cannot change it in another. */
export function canTakeRole(
  user: User,
  { role, partnerId }: Pick<Invitation, 'role' | 'partnerId'>,
): boolean {
  return user.role === 'resident' || (user.role === role && user.partnerId === partnerId);
}
