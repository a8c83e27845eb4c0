import Joi from 'joi';

import type { Complex } from '@/domain/complex';
import { emailSchema, isEmail, normalizeContact } from '@/domain/contact';
import { createParsedSchema, createTextSchema, idSchema } from '@/domain/schemas';

import { defineMutation, defineQuery } from './contract';

const MAXIMUM_REQUEST_DUE_DAYS = 90;

/** A full number, or a short one such as 112. */
function parseOfficePhone(text: string): string | null {
  if (/^\d{3,5}$/.test(text)) return text;
  return isEmail(text) ? null : normalizeContact(text);
}

function makeOptional(schema: Joi.StringSchema): Joi.StringSchema {
  return schema.allow(null).empty('').optional().default(null);
}

const officePhoneSchema = makeOptional(createParsedSchema(parseOfficePhone, 'invalidPhone'));

export const complexNameSchema = createTextSchema(80);

export type ComplexSettings = Omit<Complex, 'id' | 'timezone'>;

export const complexSettingsSchema = Joi.object({
  name: complexNameSchema,
  phone: officePhoneSchema,
  emergencyPhone: officePhoneSchema,
  email: makeOptional(emailSchema),
  address: createTextSchema(200).allow(''),
  officeHours: createTextSchema(200).allow(''),
  requestDueDays: Joi.number().integer().min(1).max(MAXIMUM_REQUEST_DUE_DAYS),
});

export const saveComplexSettingsContract = defineMutation<ComplexSettings & { complexId: string }>(
  'saveComplexSettings',
  complexSettingsSchema.keys({ complexId: idSchema }),
);

export const SETUP_STEPS = ['apartments', 'meters', 'team', 'bills'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** Whether each step is done. */
export type SetupStatus = Record<SetupStep, boolean>;

export const getSetupStatusContract = defineQuery<{ complexId: string }, SetupStatus>(
  'getSetupStatus',
  Joi.object({ complexId: idSchema }),
);
