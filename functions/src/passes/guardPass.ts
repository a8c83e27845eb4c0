import type { Pass } from '@/domain/pass';
import type { GuardPass } from '@/domain/passRules';

/** Lists the fields, so that one added to `Pass` later does not reach guards. */
export function convertToGuardPass(pass: Pass): GuardPass {
  const { id, code, type, guestName, plate, address, validFrom, validTo, multiUse } = pass;
  return { id, code, type, guestName, plate, address, validFrom, validTo, multiUse };
}
