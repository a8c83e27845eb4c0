import type { Address } from './apartment';
import { defineCollection } from './collection';
import { getNameKeys } from './nameSearch';
import type { Instant } from './time';
import { listContacts, type User } from './user';

export type MembershipStatus = 'pending' | 'approved' | 'rejected' | 'revoked';

/** Carries the address and the resident's name, so that a list row needs no second read. */
export interface Membership extends Address {
  id: string;
  userId: string;
  apartmentId: string;
  complexId: string;
  accountNumber: string;
  userName: string;
  /** `getNameKeys(userName)`, for the staff's search. */
  userNameKeys: string[];
  userContact: string;
  status: MembershipStatus;
  rejectionReason: string | null;
  createdAt: Instant;
}

export const MEMBERSHIPS = defineCollection<Membership>('memberships');

export function getMembershipId(userId: string, apartmentId: string): string {
  return `${userId}_${apartmentId}`;
}

/** A user's id has no underscore. */
export function getMembershipUserId(membershipId: string): string {
  return membershipId.replace(/_.*/, '');
}

export function isActiveMembership({ status }: Membership): boolean {
  return status === 'pending' || status === 'approved';
}

/** The fields that a membership copies from its user's profile. */
export function getResidentFields(
  user: User,
): Pick<Membership, 'userName' | 'userNameKeys' | 'userContact'> {
  return {
    userName: user.name,
    userNameKeys: getNameKeys(user.name),
    userContact: listContacts(user)[0] ?? '',
  };
}
