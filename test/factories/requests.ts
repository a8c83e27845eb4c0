import { randomInt } from 'node:crypto';

import { TEST_START_TIME } from '@/dev/services/environment';
import type { Apartment } from '@/domain/apartment';
import type { RequestContent } from '@/domain/operations/requests';
import { getRequestId, isOpenRequest, type Request, type RequestEvent } from '@/domain/request';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { User } from '@/domain/user';

import { createRandomId } from './core';

export const REQUEST_CONTENT: RequestContent = {
  category: 'plumbing',
  description: 'The pipe under the sink is dripping.',
  preferredTime: null,
  isEmergency: false,
};

/** Its instants follow from `createdAt` and `status`. */
export function buildRequest(
  apartment: Apartment,
  author: User,
  fields: Partial<Request> = {},
): Request {
  const {
    number = randomInt(100_000, 1_000_000),
    status = 'new',
    createdAt = TEST_START_TIME - DAY_MS,
  } = fields;
  const wasStarted = status === 'in_progress' || status === 'done';
  return {
    ...REQUEST_CONTENT,
    id: getRequestId(apartment.complexId, number),
    number,
    complexId: apartment.complexId,
    apartmentId: apartment.id,
    address: { building: apartment.building, number: apartment.number },
    apartmentNumberKey: apartment.numberKey,
    register: 'management',
    userId: author.id,
    contactName: author.name,
    contactPhone: author.phone,
    photoUrls: [],
    status,
    closingReason: null,
    rating: null,
    orderId: null,
    orderSummary: null,
    partnerId: null,
    isPaid: true,
    createdAt,
    dueAt: createdAt + 8 * DAY_MS,
    acceptedAt: wasStarted || status === 'accepted' ? createdAt + 12 * MINUTE_MS : null,
    startedAt: wasStarted ? createdAt + 2 * HOUR_MS : null,
    closedAt: isOpenRequest({ status }) ? null : createdAt + 5 * HOUR_MS,
    updatedAt: createdAt,
    ...fields,
  };
}

export function buildRequestEvent(
  request: Request,
  fields: Partial<RequestEvent> = {},
): RequestEvent {
  return {
    id: createRandomId(),
    requestId: request.id,
    authorId: request.userId ?? createRandomId(),
    party: 'author',
    type: 'comment',
    text: 'The valve is closed.',
    newStatus: null,
    photos: [],
    at: request.createdAt,
    ...fields,
  };
}
