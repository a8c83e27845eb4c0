import type { CatalogOwner } from '@/domain/operations/shop';
import { type Order, ORDERS } from '@/domain/order';
import { hasRoleIn, type User } from '@/domain/user';
import { assertAccess, createRecordRequirement, requireStaff } from '@/functions/src/core/access';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { findRecord } from '@/functions/src/core/records';

function isOperator(user: User, { complexId, partnerId }: CatalogOwner): boolean {
  return (
    partnerId !== null && hasRoleIn(user, 'partner', complexId) && user.partnerId === partnerId
  );
}

/** The partner's own operator or, for the management company's catalogue, staff. */
export function requireCatalogOwner(
  dependencies: ServerDependencies,
  user: User,
  owner: CatalogOwner,
): object {
  if (owner.partnerId === null) return requireStaff(dependencies, user, owner);
  assertAccess(isOperator(user, owner), `an operator of partner ${owner.partnerId}`);
  return {};
}

export function requireOperatorOrStaff(
  dependencies: ServerDependencies,
  user: User,
  owner: CatalogOwner,
): object {
  return isOperator(user, owner) ? {} : requireStaff(dependencies, user, owner);
}

/** The partner that sold a paid order, or staff of its complex. */
export const requireSellerOrStaff = createRecordRequirement(
  (dependencies, _userId, { orderId }: { orderId: string }) =>
    findRecord(dependencies, ORDERS, orderId),
  (user, order, { orderId }): { order: Order } => {
    assertAccess(
      order?.isPaid === true &&
        (isOperator(user, order) || hasRoleIn(user, 'staff', order.complexId)),
      `staff or the partner of paid order ${orderId}`,
    );
    return { order };
  },
);
