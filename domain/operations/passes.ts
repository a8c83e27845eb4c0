import Joi from 'joi';

import { type Pass, PASS_TYPES } from '@/domain/pass';
import {
  type ExpectedGuest,
  type GuardPass,
  MAXIMUM_PASS_DURATION_MS,
  parsePassCode,
  type Verdict,
} from '@/domain/passRules';
import { normalizePlate } from '@/domain/plate';
import {
  createParsedSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  reasonSchema,
} from '@/domain/schemas';
import type { Instant } from '@/domain/time';

import { defineMutation, defineQuery } from './contract';

export type PassContent = Pick<
  Pass,
  'type' | 'guestName' | 'plate' | 'validFrom' | 'validTo' | 'multiUse'
>;

export const passContentSchema = Joi.object({
  type: Joi.valid(...PASS_TYPES),
  guestName: createTextSchema(80),
  // A plate that was typed before the type was changed to pedestrian is dropped.
  plate: Joi.when('type', {
    is: 'vehicle',
    then: createParsedSchema(normalizePlate, 'plateInvalid'),
    otherwise: Joi.any().custom(() => null),
  }),
  validFrom: instantSchema,
  validTo: instantSchema.custom((validTo: Instant, helpers) => {
    const durationMs = validTo - helpers.state.ancestors[0].validFrom;
    if (durationMs <= 0) return helpers.error('passEndsBeforeStart');
    return durationMs > MAXIMUM_PASS_DURATION_MS ? helpers.error('passTooLong') : validTo;
  }),
  multiUse: Joi.boolean(),
});

export const createPassContract = defineMutation<
  PassContent & { apartmentId: string },
  { passId: string }
>('createPass', passContentSchema.keys({ apartmentId: idSchema }));

export const revokePassContract = defineMutation<{ apartmentId: string; passId: string }>(
  'revokePass',
  Joi.object({ apartmentId: idSchema, passId: idSchema }),
);

export interface ReviewPassInput {
  complexId: string;
  passId: string;
  /** Null approves the pass. */
  rejectionReason: string | null;
}

export const reviewPassContract = defineMutation<ReviewPassInput>(
  'reviewPass',
  Joi.object({ complexId: idSchema, passId: idSchema, rejectionReason: reasonSchema.allow(null) }),
);

export const passCodeSchema = createParsedSchema(parsePassCode, 'passCodeInvalid');

export interface PassCheck {
  verdict: Verdict;
  /** When an earlier check used the pass. */
  usedAt: Instant | null;
  /** Null for an unknown code. */
  pass: GuardPass | null;
}

export const checkPassContract = defineMutation<{ complexId: string; code: string }, PassCheck>(
  'checkPass',
  Joi.object({ complexId: idSchema, code: passCodeSchema }),
);

export const EXPECTED_GUEST_PAGE_SIZE = 20;

/** The `validTo`, `validFrom` and `id` of a page's last pass. */
export type GuestCursor = [Instant, Instant, string];

export const listExpectedGuestsContract = defineQuery<
  { complexId: string; searchText: string; cursor: GuestCursor | null },
  { items: ExpectedGuest[]; nextCursor: GuestCursor | null }
>(
  'listExpectedGuests',
  Joi.object({
    complexId: idSchema,
    searchText: createTextSchema(100).allow(''),
    cursor: Joi.array()
      .ordered(instantSchema.required(), instantSchema.required(), idSchema.required())
      .allow(null),
  }),
);
