import type { Membership } from '@/domain/membership';
import type { User } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { recordActivity } from '@/functions/src/core/recordActivity';
import type { Writer } from '@/functions/src/core/records';
import { enqueueNotification } from '@/functions/src/notifications/enqueue';

export function recordMembershipChange(
  writer: Writer,
  dependencies: ServerDependencies,
  actor: User,
  membership: Membership,
  change: 'approved' | 'rejected' | 'revoked' | 'left',
): void {
  const { complexId, userId, userName, building, number } = membership;
  recordActivity(writer, dependencies, actor, {
    complexId,
    subject: 'membership',
    subjectUserId: userId,
    template: `memberships.activity.${change}`,
    params: { name: userName, address: { building, number } },
  });
}

/** Logs a staff member's decision and tells the resident. */
export function announceDecision(
  writer: Writer,
  dependencies: ServerDependencies,
  staff: User,
  membership: Membership,
  decision: 'approved' | 'rejected' | 'revoked',
  reason = '',
): void {
  const { complexId, userId, apartmentId, building, number } = membership;
  recordMembershipChange(writer, dependencies, staff, membership, decision);
  enqueueNotification(writer, dependencies, userId, {
    complexId,
    kind: 'account',
    template: `memberships.notifications.${decision}`,
    params: { address: { building, number }, reason },
    link:
      decision === 'approved'
        ? { mode: 'resident', apartmentId, screen: 'News' }
        : { mode: 'resident', screen: 'OwnApartments' },
  });
}
