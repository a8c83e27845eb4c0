import type { Query, Transaction } from 'firebase-admin/firestore';

import type { Complex } from '@/domain/complex';
import { type Invitation, INVITATION_LIFETIME_MS, INVITATIONS } from '@/domain/invitation';
import type { InvitationDetails, ListedInvitation } from '@/domain/operations/team';
import type { Instant } from '@/domain/time';
import { hasRoleIn, type User, USERS } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import {
  type Database,
  findRecord,
  getCollection,
  listRecords,
} from '@/functions/src/core/records';
import { TEAM_BY_COMPLEX } from '@/functions/src/lookups/definitions';
import { readLookup } from '@/functions/src/lookups/readLookup';

import { getInvitationId } from './getInvitationId';

export function queryTeam(database: Database, complexId: string): Query<User> {
  return getCollection(database, USERS).where('roleComplexIds', 'array-contains', complexId);
}

export function queryInvitations(database: Database, complexId: string): Query<Invitation> {
  return getCollection(database, INVITATIONS).where('complexId', '==', complexId);
}

export async function isLastStaffMember(
  database: Database,
  userId: string,
  complexId: string,
  transaction: Transaction,
): Promise<boolean> {
  const team = await readLookup(database, TEAM_BY_COMPLEX, [complexId], transaction);
  const staff = team.filter(({ role }) => role === 'staff');
  return staff.length === 1 && staff[0]?.id === userId;
}

export function buildInvitation(
  complex: Complex,
  details: InvitationDetails & Pick<Invitation, 'partnerName' | 'invitedBy'>,
  now: Instant,
): Invitation {
  const expiresAt = now + INVITATION_LIFETIME_MS;
  return {
    ...details,
    id: getInvitationId(complex.id, details.contact),
    complexId: complex.id,
    complexName: complex.name,
    isDelivered: false,
    expiresAt,
    deleteAt: new Date(expiresAt),
  };
}

/** An invitation ends when it expires, which precedes its TTL deletion, or when its sender leaves the staff. */
export async function isValidInvitation(
  dependencies: ServerDependencies,
  { complexId, invitedBy, expiresAt }: Invitation,
  transaction?: Transaction,
): Promise<boolean> {
  if (expiresAt <= dependencies.clock.getTime()) return false;
  if (invitedBy === null) return true;
  const sender = await findRecord(dependencies, USERS, invitedBy, transaction);
  return sender !== null && hasRoleIn(sender, 'staff', complexId);
}

export async function listValidInvitations(
  dependencies: ServerDependencies,
  query: Query<Invitation>,
): Promise<ListedInvitation[]> {
  const invitations = await listRecords(query);
  const validityFlags = await Promise.all(
    invitations.map((invitation) => isValidInvitation(dependencies, invitation)),
  );
  return invitations
    .filter((_, index) => validityFlags[index])
    .sort((left, right) => right.expiresAt - left.expiresAt)
    .map(({ deleteAt, invitedBy, ...invitation }) => invitation);
}
