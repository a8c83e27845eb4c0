import type { Address, Apartment } from './apartment';
import { defineCollection } from './collection';
import { convertToLatinLookalikes } from './lookalikes';
import type { Reading, Thousandths } from './reading';
import { getPeriod, type Instant, type Period } from './time';

export const METER_KINDS = [
  'cold_water',
  'hot_water',
  'electricity_day',
  'electricity_night',
  'gas',
  'heat',
] as const;
export type MeterKind = (typeof METER_KINDS)[number];

/** A key of the `meters.units` translations. */
type MeterUnit = 'm3' | 'kwh' | 'gcal';

export const METER_UNITS: Record<MeterKind, MeterUnit> = {
  cold_water: 'm3',
  hot_water: 'm3',
  electricity_day: 'kwh',
  electricity_night: 'kwh',
  gas: 'm3',
  heat: 'gcal',
};

/** Of one apartment. */
export const MAXIMUM_METER_COUNT = 40;
export const MAXIMUM_SERIAL_LENGTH = 40;

/** A monthly reading as the rules need it, with its adjustment applied. */
export interface ReadingSummary {
  period: Period;
  valueThousandths: Thousandths;
  consumptionThousandths: Thousandths;
  /** Staff recorded an adjustment or a rollover, which a resident cannot overwrite. */
  isLocked: boolean;
}

export interface Meter {
  id: string;
  complexId: string;
  apartmentId: string;
  address: Address;
  /** Shared by a meter and its replacements, whose readings make one history. */
  seriesId: string;
  kind: MeterKind;
  serial: string;
  unit: MeterUnit;
  /** False once the meter is replaced. */
  isActive: boolean;
  openingThousandths: Thousandths;
  /** The last four monthly readings, newest first, so that a new one is checked without a query. */
  recentReadings: ReadingSummary[];
  /** The period of the newest monthly reading. Empty, which sorts before every period, without one. */
  lastPeriod: Period;
  createdAt: Instant;
}

export const METERS = defineCollection<Meter>('meters');

export interface MeterDetails {
  id: string;
  apartment: Pick<Apartment, 'id' | 'complexId' | 'building' | 'number'>;
  kind: MeterKind;
  serial: string;
  valueThousandths: Thousandths;
  /** The series of the meter that this one replaces. */
  seriesId?: string;
  staffId: string;
  now: Instant;
  timezone: string;
}

/** A new meter and its opening reading. Store both in one commit. */
export function buildMeterRecords(details: MeterDetails): { meter: Meter; reading: Reading } {
  const { id, apartment, kind, serial, valueThousandths, now } = details;
  const meter: Meter = {
    id,
    complexId: apartment.complexId,
    apartmentId: apartment.id,
    address: { building: apartment.building, number: apartment.number },
    seriesId: details.seriesId ?? id,
    kind,
    serial,
    unit: METER_UNITS[kind],
    isActive: true,
    openingThousandths: valueThousandths,
    recentReadings: [],
    lastPeriod: '',
    createdAt: now,
  };
  const reading = buildReading(meter, {
    period: getPeriod(now, details.timezone),
    valueThousandths,
    consumptionThousandths: 0,
    submittedBy: details.staffId,
    submittedAt: now,
  });
  return { meter, reading: { ...reading, id: `${id}_opening`, type: 'opening' } };
}

/** Identifies a meter within an apartment, whatever the case, alphabet and spaces of its serial number. */
export function getMeterKey({ kind, serial }: Pick<Meter, 'kind' | 'serial'>): string {
  return `${kind}|${convertToLatinLookalikes(serial.replace(/\s/g, ''))}`;
}

export function getReadingId(meterId: string, period: Period): string {
  return `${meterId}_${period}`;
}

/** An unflagged monthly reading without a photo. */
export function buildReading(
  { id: meterId, complexId, apartmentId, address, seriesId, kind, serial }: Meter,
  fields: Pick<
    Reading,
    'period' | 'valueThousandths' | 'consumptionThousandths' | 'submittedBy' | 'submittedAt'
  >,
): Reading {
  return {
    id: getReadingId(meterId, fields.period),
    type: 'monthly',
    meterId,
    complexId,
    apartmentId,
    address,
    seriesId,
    kind,
    serial,
    photoUrl: null,
    thumbnail: null,
    flagged: false,
    needsReview: false,
    earlierConsumptions: [],
    isRollover: false,
    adjustment: null,
    ...fields,
  };
}
