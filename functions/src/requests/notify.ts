import type { NotificationMessage, NotificationTemplate } from '@/domain/notification';
import type { Request } from '@/domain/request';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import type { Writer } from '@/functions/src/core/records';
import { enqueueBroadcast, enqueueNotification } from '@/functions/src/notifications/enqueue';

type Params = NotificationMessage['params'];
/** The fields that a request and its order share. */
type Subject = Pick<Request, 'id' | 'number' | 'complexId' | 'address' | 'partnerId' | 'isPaid'>;

function createMessage(
  { complexId, number, address }: Subject,
  template: NotificationTemplate,
  params: Params,
): Omit<NotificationMessage, 'link'> {
  return { complexId, kind: 'requests', template, params: { number, address, ...params } };
}

/** Does nothing for a request whose author has no account. */
export function notifyAuthor(
  writer: Writer,
  dependencies: ServerDependencies,
  request: Request,
  template: NotificationTemplate,
  params: Params,
): void {
  const { id: requestId, userId, apartmentId } = request;
  if (userId === null) return;
  enqueueNotification(writer, dependencies, userId, {
    ...createMessage(request, template, params),
    link: { mode: 'resident', apartmentId, screen: 'RequestDetail', params: { requestId } },
  });
}

/** Tells the partner of a shop order, and otherwise the staff. Does nothing for an unpaid order. */
export function notifyAssignee(
  writer: Writer,
  dependencies: ServerDependencies,
  request: Subject,
  template: NotificationTemplate,
  params: Params,
): void {
  const { id: requestId, partnerId, isPaid } = request;
  if (!isPaid) return;
  enqueueBroadcast(
    writer,
    dependencies,
    partnerId ? { type: 'partner', partnerId } : { type: 'staff' },
    {
      ...createMessage(request, template, params),
      link: partnerId
        ? { mode: 'partner', screen: 'PartnerOrder', params: { requestId } }
        : { mode: 'staff', screen: 'StaffRequestDetail', params: { requestId } },
    },
  );
}
