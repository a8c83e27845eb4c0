import { AppError } from '@/domain/errors';
import { type Partner, PARTNERS } from '@/domain/partner';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getComplexRecord } from '@/functions/src/core/records';

/** Throws `partnerInactive` for a partner that is switched off. */
export async function getActivePartner(
  dependencies: ServerDependencies,
  complexId: string,
  partnerId: string,
): Promise<Partner> {
  const partner = await getComplexRecord(dependencies, PARTNERS, { id: partnerId, complexId });
  if (!partner.active) throw new AppError('partnerInactive', `Partner ${partnerId} is not active.`);
  return partner;
}
