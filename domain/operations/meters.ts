import Joi from 'joi';

import {
  MAXIMUM_METER_COUNT,
  MAXIMUM_SERIAL_LENGTH,
  METER_KINDS,
  type MeterKind,
} from '@/domain/meter';
import { MAXIMUM_READING, parseReading, type Thousandths } from '@/domain/reading';
import {
  createParsedSchema,
  createTextSchema,
  idSchema,
  periodSchema,
  reasonSchema,
} from '@/domain/schemas';
import type { Period } from '@/domain/time';

import { defineMutation } from './contract';
import { photoUrlSchema } from './photos';

const valueSchema = Joi.number().strict().integer().min(0).max(MAXIMUM_READING);

/** A reading as it is typed into a form. */
export const readingTextSchema = createParsedSchema(parseReading, 'readingInvalid');
export const meterKindSchema = Joi.valid(...METER_KINDS);
export const serialSchema = createTextSchema(MAXIMUM_SERIAL_LENGTH);

interface SubmittedReading {
  meterId: string;
  valueThousandths: Thousandths;
  photoUrl: string | null;
}

export interface SubmitReadingsInput {
  apartmentId: string;
  period: Period;
  readings: SubmittedReading[];
}

export const submitReadingsContract = defineMutation<SubmitReadingsInput>(
  'submitReadings',
  Joi.object({
    apartmentId: idSchema,
    period: periodSchema,
    readings: Joi.array()
      .items(
        Joi.object({
          meterId: idSchema,
          valueThousandths: valueSchema,
          photoUrl: photoUrlSchema.allow(null),
        }),
      )
      .min(1)
      .max(MAXIMUM_METER_COUNT)
      .unique('meterId')
      .unique((left, right) => left.photoUrl !== null && left.photoUrl === right.photoUrl),
  }),
);

export interface AddMeterInput {
  complexId: string;
  apartmentId: string;
  kind: MeterKind;
  serial: string;
  valueThousandths: Thousandths;
}

export const addMeterContract = defineMutation<AddMeterInput, { meterId: string }>(
  'addMeter',
  Joi.object({
    complexId: idSchema,
    apartmentId: idSchema,
    kind: meterKindSchema,
    serial: serialSchema,
    valueThousandths: valueSchema,
  }),
);

export interface StaffValue {
  valueThousandths: Thousandths;
  isRollover: boolean;
}

const staffValueSchema = Joi.object({
  complexId: idSchema,
  valueThousandths: valueSchema,
  isRollover: Joi.boolean(),
});

export type RecordReadingInput = StaffValue & { complexId: string; meterId: string };

export const recordReadingContract = defineMutation<RecordReadingInput>(
  'recordReading',
  staffValueSchema.keys({ meterId: idSchema }),
);

export type AdjustReadingInput = StaffValue & {
  complexId: string;
  readingId: string;
  reason: string;
};

export const adjustReadingContract = defineMutation<AdjustReadingInput>(
  'adjustReading',
  staffValueSchema.keys({ readingId: idSchema, reason: reasonSchema }),
);

export const acceptReadingContract = defineMutation<{ complexId: string; readingId: string }>(
  'acceptReading',
  Joi.object({ complexId: idSchema, readingId: idSchema }),
);

export interface ReplaceMeterInput {
  complexId: string;
  meterId: string;
  /** The old meter's last value. */
  finalThousandths: Thousandths;
  /** The new meter's serial number and opening value. */
  serial: string;
  valueThousandths: Thousandths;
  reason: string;
}

export const replaceMeterContract = defineMutation<ReplaceMeterInput, { meterId: string }>(
  'replaceMeter',
  Joi.object({
    complexId: idSchema,
    meterId: idSchema,
    finalThousandths: valueSchema,
    serial: serialSchema,
    valueThousandths: valueSchema,
    reason: reasonSchema,
  }),
);
