import type { NotificationMessage, NotificationTemplate } from '@/domain/notification';
import type { Pass } from '@/domain/pass';
import { formatPlate } from '@/domain/plate';

/** A message about `pass` that opens it for its author. */
export function createPassMessage(pass: Pass, template: NotificationTemplate): NotificationMessage {
  const { id: passId, complexId, apartmentId, address, guestName, plate, rejectionReason } = pass;
  return {
    complexId,
    kind: 'passes',
    template,
    // Account deletion finds the staff's copies by `passId`.
    params: {
      passId,
      address,
      guest: plate ? `${guestName}, ${formatPlate(plate)}` : guestName,
      reason: rejectionReason ?? '',
    },
    link: { mode: 'resident', apartmentId, screen: 'PassDetail', params: { passId } },
  };
}
