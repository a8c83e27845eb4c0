import { FieldPath, type Query } from 'firebase-admin/firestore';

import { MEMBERSHIPS } from '@/domain/membership';
import type { Broadcast } from '@/domain/notification';
import { type User, USERS } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getCollection, listRecords } from '@/functions/src/core/records';

interface RecipientPage {
  recipients: { userId: string; apartmentId?: string }[];
  /** Null after the last page. */
  nextCursor: string | null;
}

const RECIPIENT_PAGE_SIZE = 400;
/** The most values that a Firestore `in` filter takes. */
const APARTMENT_PAGE_SIZE = 30;

/** The cursor is the last user's id. */
async function listUserPage(query: Query<User>, cursor: string | null): Promise<RecipientPage> {
  const orderedQuery = query.orderBy(FieldPath.documentId()).limit(RECIPIENT_PAGE_SIZE);
  const { docs } = await (cursor ? orderedQuery.startAfter(cursor) : orderedQuery).select().get();
  return {
    recipients: docs.map(({ id }) => ({ userId: id })),
    nextCursor: docs[RECIPIENT_PAGE_SIZE - 1]?.id ?? null,
  };
}

/** The cursor is an index into `apartmentIds`. */
async function listMemberPage(
  dependencies: ServerDependencies,
  apartmentIds: string[],
  cursor: string | null,
): Promise<RecipientPage> {
  const end = Number(cursor) + APARTMENT_PAGE_SIZE;
  const pageIds = apartmentIds.slice(Number(cursor), end);
  const recipients =
    pageIds.length === 0
      ? []
      : await listRecords(
          getCollection(dependencies, MEMBERSHIPS)
            .where('apartmentId', 'in', pageIds)
            .where('status', '==', 'approved'),
        );
  return { recipients, nextCursor: end < apartmentIds.length ? String(end) : null };
}

export function listRecipientPage(
  dependencies: ServerDependencies,
  { audience, message: { complexId }, cursor }: Broadcast,
): Promise<RecipientPage> {
  const users = getCollection(dependencies, USERS);
  switch (audience.type) {
    case 'residents':
      return listUserPage(users.where('residentComplexIds', 'array-contains', complexId), cursor);
    case 'approvedResidents':
      return listUserPage(users.where('approvedComplexIds', 'array-contains', complexId), cursor);
    case 'staff':
      return listUserPage(
        users.where('roleComplexIds', 'array-contains', complexId).where('role', '==', 'staff'),
        cursor,
      );
    case 'partner':
      return listUserPage(
        users.where('partnerId', '==', audience.partnerId).where('role', '==', 'partner'),
        cursor,
      );
    case 'apartments':
      return listMemberPage(dependencies, audience.apartmentIds, cursor);
  }
}
