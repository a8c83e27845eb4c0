import { defineCollection } from './collection';
import type { Language } from './language';
import type { NotificationKind } from './notification';
import type { Instant } from './time';

export type Role = 'resident' | 'staff' | 'guard' | 'partner';

export interface User {
  id: string;
  name: string;
  email: string | null;
  phone: string | null;
  language: Language;
  role: Role;
  /** The complexes in which `role` holds. Empty for a resident. */
  roleComplexIds: string[];
  partnerId: string | null;
  /** Complexes with a pending or approved membership. */
  residentComplexIds: string[];
  /** Complexes with an approved membership. */
  approvedComplexIds: string[];
  mutedNotificationKinds: NotificationKind[];
  inboxReadAt: Instant;
  /** Seconds since the epoch. A token with an earlier `auth_time` is refused. */
  sessionsValidAfter: number;
  createdAt: Instant;
}

export const USERS = defineCollection<User>('users');

export function hasRoleIn(user: User, role: Role, complexId: string): boolean {
  return user.role === role && user.roleComplexIds.includes(complexId);
}

/** The contacts that the user has confirmed with a code, the phone first. */
export function listContacts({ email, phone }: Pick<User, 'email' | 'phone'>): string[] {
  return [phone, email].filter((contact) => contact !== null);
}
