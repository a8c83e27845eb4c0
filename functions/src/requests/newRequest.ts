import type { Transaction } from 'firebase-admin/firestore';

import { normalizeAddressPart } from '@/domain/apartment';
import { COMPLEXES } from '@/domain/complex';
import type { PhotoReference } from '@/domain/photo';
import { getRequestId, type Request, REQUESTS } from '@/domain/request';
import { DAY_MS } from '@/domain/time';
import type { User } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { findUnusedNumber } from '@/functions/src/core/randomNumbers';
import { getRecord, getReference } from '@/functions/src/core/records';
import { attachPhotos } from '@/functions/src/photos/attachments';

import { writeEvent } from './events';

const NUMBER_DIGIT_COUNT = 6;

type RequestDetails = Pick<
  Request,
  | 'complexId'
  | 'apartmentId'
  | 'address'
  | 'userId'
  | 'contactName'
  | 'contactPhone'
  | 'category'
  | 'description'
  | 'preferredTime'
  | 'isEmergency'
> &
  Partial<Pick<Request, 'register' | 'partnerId' | 'isPaid'>>;

/** The read step of a new request: it takes a number and a due date. Only an order passes the optional fields. */
export async function prepareRequest(
  transaction: Transaction,
  dependencies: ServerDependencies,
  details: RequestDetails,
): Promise<Request> {
  const { complexId } = details;
  const [complex, number] = await Promise.all([
    // Outside the transaction, so that simultaneous requests do not lock the complex.
    getRecord(dependencies, COMPLEXES, complexId),
    findUnusedNumber(transaction, dependencies, {
      collection: REQUESTS,
      digitCount: NUMBER_DIGIT_COUNT,
      getId: (candidate) => getRequestId(complexId, candidate),
    }),
  ]);
  const now = dependencies.clock.getTime();
  return {
    register: 'management',
    orderId: null,
    orderSummary: null,
    partnerId: null,
    isPaid: true,
    ...details,
    id: getRequestId(complexId, number),
    number,
    apartmentNumberKey: normalizeAddressPart(details.address.number),
    photoUrls: [],
    status: 'new',
    closingReason: null,
    rating: null,
    createdAt: now,
    dueAt: now + complex.requestDueDays * DAY_MS,
    acceptedAt: null,
    startedAt: null,
    closedAt: null,
    updatedAt: now,
  };
}

/** The write step of a new request: the record, its photos and its first event. */
export function writeNewRequest(
  transaction: Transaction,
  dependencies: ServerDependencies,
  actor: User,
  request: Request,
  photos: PhotoReference[] = [],
): void {
  const reference = getReference(dependencies, REQUESTS, request.id);
  transaction.create(reference, { ...request, photoUrls: photos.map(({ url }) => url) });
  attachPhotos(transaction, dependencies, photos, reference);
  writeEvent(transaction, dependencies, {
    requestId: request.id,
    authorId: actor.id,
    party: actor.id === request.userId ? 'author' : 'assignee',
    type: 'status',
    text: '',
    newStatus: 'new',
    photos,
  });
}
