import type { Address } from './apartment';
import { defineCollection } from './collection';
import type { Language } from './language';
import type { MeterKind, ReadingSummary } from './meter';
import { getPhotoReference, type PhotoReference } from './photo';
import type { Instant, Period } from './time';

/** An integer number of thousandths of a meter's unit. */
export type Thousandths = number;

interface Adjustment {
  valueThousandths: Thousandths;
  reason: string;
  staffId: string;
  at: Instant;
}

export interface Reading {
  id: string;
  /** A meter has one opening reading, and at most one monthly reading a period. */
  type: 'opening' | 'monthly';
  meterId: string;
  seriesId: string;
  complexId: string;
  apartmentId: string;
  address: Address;
  kind: MeterKind;
  serial: string;
  period: Period;
  /** As submitted. `getEffectiveValue` applies the adjustment. */
  valueThousandths: Thousandths;
  /** From the previous effective value to this one. */
  consumptionThousandths: Thousandths;
  photoUrl: string | null;
  thumbnail: string | null;
  submittedBy: string;
  submittedAt: Instant;
  flagged: boolean;
  /** True from the flag until staff accept or adjust the reading. */
  needsReview: boolean;
  /** For a flagged reading, the months that it was compared with, newest first. */
  earlierConsumptions: Pick<ReadingSummary, 'period' | 'consumptionThousandths'>[];
  /** The counter passed its highest value and restarted from zero. */
  isRollover: boolean;
  adjustment: Adjustment | null;
}

export const READINGS = defineCollection<Reading>('readings');

export const MAXIMUM_READING: Thousandths = 999_999_999_999;

export function getEffectiveValue({ adjustment, valueThousandths }: Reading): Thousandths {
  return adjustment?.valueThousandths ?? valueThousandths;
}

export function getReadingPhotos({ photoUrl, thumbnail }: Reading): PhotoReference[] {
  const photo = getPhotoReference(photoUrl, thumbnail);
  return photo ? [photo] : [];
}

const READING_PATTERN = /^(\d{1,9}|\d{1,3}(?: \d{3}){1,2})(?:[.,](\d{1,3}))?$/;

/** `119,5` and `119.5` are 119500. Null for a sign, a fourth decimal or any other text. */
export function parseReading(text: string): Thousandths | null {
  const [, integerDigits, decimals = ''] =
    READING_PATTERN.exec(text.replace(/\s+/g, ' ').trim()) ?? [];
  return integerDigits ? Number(integerDigits.replace(/ /g, '') + decimals.padEnd(3, '0')) : null;
}

/** `120,000` or `120.000`, without grouping, as on a meter's display. */
export function formatReading(value: Thousandths, language: Language): string {
  const digits = String(value).padStart(4, '0');
  return `${digits.slice(0, -3)}${language === 'ru' ? ',' : '.'}${digits.slice(-3)}`;
}
