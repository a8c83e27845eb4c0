import type { Transaction } from 'firebase-admin/firestore';

import type { NotificationTemplate } from '@/domain/notification';
import {
  isOpenRequest,
  type Request,
  REQUEST_EVENTS,
  type RequestEvent,
  type RequestParty,
  REQUESTS,
  type RequestStatus,
  STATUS_TIME_FIELDS,
} from '@/domain/request';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getReference, type Writer } from '@/functions/src/core/records';

import { notifyAuthor } from './notify';

export function writeEvent(
  writer: Writer,
  dependencies: ServerDependencies,
  event: Omit<RequestEvent, 'id' | 'at'>,
): void {
  const reference = getReference(dependencies, REQUEST_EVENTS);
  writer.create(reference, { ...event, id: reference.id, at: dependencies.clock.getTime() });
}

interface StatusChange {
  actorId: string;
  party: RequestParty;
  status: Exclude<RequestStatus, 'new'>;
  reason: string | null;
  /** Replaces the status's usual notification. */
  template?: NotificationTemplate;
}

/** Writes a status, its event and the author's notification. The caller has checked that the change is allowed. */
export function applyStatusChange(
  transaction: Transaction,
  dependencies: ServerDependencies,
  request: Request,
  { actorId, party, status, reason, template }: StatusChange,
): void {
  const now = dependencies.clock.getTime();
  transaction.update(getReference(dependencies, REQUESTS, request.id), {
    status,
    [STATUS_TIME_FIELDS[status]]: now,
    closingReason: isOpenRequest({ status }) ? null : reason,
    updatedAt: now,
  });
  writeEvent(transaction, dependencies, {
    requestId: request.id,
    authorId: actorId,
    party,
    type: 'status',
    text: reason ?? '',
    newStatus: status,
    photos: [],
  });
  notifyAuthor(
    transaction,
    dependencies,
    request,
    template ??
      (request.orderId ? `shop.notifications.${status}` : `requests.notifications.${status}`),
    {
      reason: reason ?? '',
    },
  );
}
