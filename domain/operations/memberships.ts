import Joi from 'joi';

import type { Address } from '@/domain/apartment';
import { createTextSchema, idSchema, reasonSchema } from '@/domain/schemas';

import { defineMutation } from './contract';

export const MAXIMUM_APPROVAL_COUNT = 100;

export interface LinkApartmentInput extends Address {
  complexId: string;
  accountNumber: string;
}

export const linkApartmentContract = defineMutation<LinkApartmentInput, { apartmentId: string }>(
  'linkApartment',
  Joi.object({
    complexId: idSchema,
    building: createTextSchema(60),
    number: createTextSchema(60),
    accountNumber: createTextSchema(80),
  }),
);

export const approveMembershipsContract = defineMutation<
  { complexId: string; membershipIds: string[] },
  { approvedCount: number }
>(
  'approveMemberships',
  Joi.object({
    complexId: idSchema,
    membershipIds: Joi.array().items(idSchema).min(1).max(MAXIMUM_APPROVAL_COUNT).unique(),
  }),
);

export interface MembershipTarget {
  complexId: string;
  membershipId: string;
}

const membershipTargetSchema = Joi.object({ complexId: idSchema, membershipId: idSchema });

export const rejectMembershipContract = defineMutation<MembershipTarget & { reason: string }>(
  'rejectMembership',
  membershipTargetSchema.keys({ reason: reasonSchema }),
);

export const revokeMembershipContract = defineMutation<MembershipTarget>(
  'revokeMembership',
  membershipTargetSchema,
);

export const leaveApartmentContract = defineMutation<{ apartmentId: string }>(
  'leaveApartment',
  Joi.object({ apartmentId: idSchema }),
);
