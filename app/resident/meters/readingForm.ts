import Joi from 'joi';

import type { InputFormat } from '@/app/resident/drafts/useStoredInput';
import {
  findSummary,
  getBaseline,
  getConsumption,
  isUnusualConsumption,
} from '@/domain/consumption';
import type { DraftReading } from '@/domain/draft';
import type { Meter } from '@/domain/meter';
import { readingTextSchema } from '@/domain/operations/meters';
import type { PhotoContent } from '@/domain/photo';
import { parseReading, type Thousandths } from '@/domain/reading';
import type { Period } from '@/domain/time';

/** By meter id. A meter whose `value` is left empty is not submitted. */
export type ReadingFormValues = Record<string, { value: string; photo: PhotoContent | null }>;
export type ReadingFormOutput = Record<string, { value?: Thousandths; photo: PhotoContent | null }>;

interface StoredFields {
  period: Period;
  textsByMeterId: Record<string, string>;
}
type StoredPhotos = Record<string, PhotoContent | null>;

function mapByMeterId<T>(meters: Meter[], getValue: (meter: Meter) => T): Record<string, T> {
  return Object.fromEntries(meters.map((meter) => [meter.id, getValue(meter)]));
}

function createEmptyEntry(): ReadingFormValues[string] {
  return { value: '', photo: null };
}

export function createEmptyReadingForm(meters: Meter[]): ReadingFormValues {
  return mapByMeterId(meters, createEmptyEntry);
}

/** Input of another period, or that repeats the submitted value, is not restored. */
export function createReadingInputFormat(
  meters: Meter[],
  period: Period,
): InputFormat<ReadingFormValues, StoredFields, StoredPhotos> {
  return {
    kind: 'readings',
    isPhotoField: (fieldName) => fieldName.endsWith('.photo'),
    splitValues: (values) => ({
      fields: { period, textsByMeterId: mapByMeterId(meters, ({ id }) => values[id]?.value ?? '') },
      photos: mapByMeterId(meters, ({ id }) => values[id]?.photo ?? null),
    }),
    restoreValues: (fields, photos) =>
      mapByMeterId(meters, (meter) => {
        if (fields?.period !== period) return createEmptyEntry();
        const value = fields.textsByMeterId[meter.id] ?? '';
        const photo = photos?.[meter.id] ?? null;
        const isSubmitted = parseReading(value) === findSummary(meter, period)?.valueThousandths;
        return isSubmitted ? createEmptyEntry() : { value, photo };
      }),
  };
}

export function createReadingFormSchema(meters: Meter[], period: Period): Joi.ObjectSchema {
  const createEntrySchema = (meter: Meter): Joi.ObjectSchema =>
    Joi.object({
      photo: Joi.any(),
      value: readingTextSchema
        .empty('')
        .when('photo', { is: null, then: Joi.optional() })
        .custom((value: Thousandths, helpers) =>
          value < getBaseline(meter, period) ? helpers.error('readingLowerThanPrevious') : value,
        ),
    });
  return Joi.object(mapByMeterId(meters, createEntrySchema));
}

/** Null while `value` is missing or lower than the baseline. */
export function assessValue(
  meter: Meter,
  period: Period,
  value: Thousandths | null | undefined,
): { consumption: Thousandths; isUnusual: boolean } | null {
  const consumption =
    typeof value === 'number' ? getConsumption(getBaseline(meter, period), value) : null;
  return consumption === null
    ? null
    : { consumption, isUnusual: isUnusualConsumption(meter, period, consumption) };
}

export function convertToDraft(output: ReadingFormOutput): {
  readings: DraftReading[];
  photos: PhotoContent[];
} {
  const readings: DraftReading[] = [];
  const photos: PhotoContent[] = [];
  for (const [meterId, { value, photo }] of Object.entries(output)) {
    if (value === undefined) continue;
    readings.push({ meterId, valueThousandths: value, photoIndex: photo ? photos.length : null });
    if (photo) photos.push(photo);
  }
  return { readings, photos };
}
