import { randomInt } from 'node:crypto';

import { TEST_START_TIME } from '@/dev/services/environment';
import type { Apartment } from '@/domain/apartment';
import type { PassContent } from '@/domain/operations/passes';
import { getPassId, type Pass, type PassEntry } from '@/domain/pass';
import { createEntry, getGuestSearchKeys, PASS_RETENTION_MS } from '@/domain/passRules';
import { HOUR_MS } from '@/domain/time';
import type { User } from '@/domain/user';

import { createRandomId } from './core';

export const PASS_CONTENT: PassContent = {
  type: 'pedestrian',
  guestName: 'Maria Ivanova',
  plate: null,
  validFrom: TEST_START_TIME - HOUR_MS,
  validTo: TEST_START_TIME + 12 * HOUR_MS,
  multiUse: false,
};

/** An active single-use pass. A `plate` makes it a vehicle pass. */
export function buildPass(apartment: Apartment, author: User, fields: Partial<Pass> = {}): Pass {
  const content: PassContent = {
    ...PASS_CONTENT,
    type: fields.plate ? 'vehicle' : 'pedestrian',
    ...fields,
  };
  const { code = String(randomInt(10_000_000, 100_000_000)) } = fields;
  return {
    id: getPassId(apartment.complexId, code),
    code,
    complexId: apartment.complexId,
    apartmentId: apartment.id,
    address: { building: apartment.building, number: apartment.number },
    userId: author.id,
    searchKeys: getGuestSearchKeys(content),
    status: 'active',
    rejectionReason: null,
    usedAt: null,
    isArchived: false,
    createdAt: content.validFrom,
    deleteAt: new Date(content.validTo + PASS_RETENTION_MS),
    ...content,
  };
}

export function buildPassEntry(pass: Pass, guard: User, at = pass.validFrom): PassEntry {
  return createEntry(pass, { id: createRandomId(), guardId: guard.id, at });
}
