import type { CatalogOwner } from '@/domain/operations/shop';
import { hasRoleIn, type User } from '@/domain/user';
import { assertAccess, requireStaff } from '@/functions/src/core/access';
import type { ServerDependencies } from '@/functions/src/core/dependencies';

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
