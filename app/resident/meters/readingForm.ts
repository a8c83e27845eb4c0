import Joi from 'joi';

import { getBaseline, getConsumption, isUnusualConsumption } from '@/domain/consumption';
import type { DraftReading } from '@/domain/draft';
import type { Meter } from '@/domain/meter';
import { readingTextSchema } from '@/domain/operations/meters';
import type { PhotoContent } from '@/domain/photo';
import type { Thousandths } from '@/domain/reading';
import type { Period } from '@/domain/time';

/** By meter id. A meter whose `value` is left empty is not submitted. */
export type ReadingFormValues = Record<string, { value: string; photo: PhotoContent | null }>;
export type ReadingFormOutput = Record<string, { value?: Thousandths; photo: PhotoContent | null }>;

export function createEmptyReadingForm(meters: Meter[]): ReadingFormValues {
  return Object.fromEntries(meters.map(({ id }) => [id, { value: '', photo: null }]));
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
  return Joi.object(
    Object.fromEntries(meters.map((meter) => [meter.id, createEntrySchema(meter)])),
  );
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
