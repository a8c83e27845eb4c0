import type { Query, Transaction } from 'firebase-admin/firestore';

import type { Complex } from '@/domain/complex';
import { type Invitation, INVITATION_LIFETIME_MS, INVITATIONS } from '@/domain/invitation';
import type { InvitationDetails, ListedInvitation } from '@/domain/operations/team';
import type { Instant } from '@/domain/time';
import { type User, USERS } from '@/domain/user';
import { createStableId } from '@/functions/src/core/createStableId';
import { type Database, getCollection, listRecords } from '@/functions/src/core/records';

export function queryTeam(database: Database, complexId: string): Query<User> {
  return getCollection(database, USERS).where('roleComplexIds', 'array-contains', complexId);
}

export function queryInvitations(database: Database, complexId: string): Query<Invitation> {
  return getCollection(database, INVITATIONS).where('complexId', '==', complexId);
}

export async function isLastStaffMember(
  database: Database,
  user: User,
  complexId: string,
  transaction?: Transaction,
): Promise<boolean> {
  if (user.role !== 'staff') return false;
  const staff = await listRecords(
    queryTeam(database, complexId).where('role', '==', 'staff').limit(2),
    transaction,
  );
  return staff.every(({ id }) => id === user.id);
}

/** A contact has one invitation in a complex, so inviting it again replaces the earlier one. */
export function buildInvitation(
  complex: Complex,
  details: InvitationDetails & Pick<Invitation, 'partnerName' | 'invitedBy'>,
  now: Instant,
): Invitation {
  const expiresAt = now + INVITATION_LIFETIME_MS;
  return {
    ...details,
    id: createStableId(complex.id, details.contact),
    complexId: complex.id,
    complexName: complex.name,
    isDelivered: false,
    expiresAt,
    deleteAt: new Date(expiresAt),
  };
}

/** TTL deletion lags, so expired invitations are filtered out here. */
export async function listValidInvitations(
  query: Query<Invitation>,
  now: Instant,
): Promise<ListedInvitation[]> {
  return (await listRecords(query))
    .filter(({ expiresAt }) => expiresAt > now)
    .sort((left, right) => right.expiresAt - left.expiresAt)
    .map(({ deleteAt, invitedBy, ...invitation }) => invitation);
}
