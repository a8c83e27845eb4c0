import Joi from 'joi';

import {
  type ApartmentDetails,
  cleanAccountNumber,
  MAXIMUM_ACCOUNT_LENGTH,
  MAXIMUM_ADDRESS_PART_LENGTH,
  normalizeAddressPart,
} from '@/domain/apartment';
import type { Kopecks } from '@/domain/money';
import type { PaymentStanding } from '@/domain/paymentStanding';
import { createTextSchema, idSchema, periodSchema } from '@/domain/schemas';
import type { Period } from '@/domain/time';

import { defineMutation, defineQuery } from './contract';

const addressPartSchema = createTextSchema(MAXIMUM_ADDRESS_PART_LENGTH).custom(
  (text: string, helpers) => (normalizeAddressPart(text) ? text : helpers.error('string.empty')),
);

export const apartmentDetailsSchema = Joi.object({
  building: addressPartSchema,
  number: addressPartSchema,
  accountNumber: createTextSchema(MAXIMUM_ACCOUNT_LENGTH).custom(
    (text: string, helpers) => cleanAccountNumber(text) || helpers.error('string.empty'),
  ),
});

export interface SaveApartmentInput extends ApartmentDetails {
  complexId: string;
  /** Null adds an apartment. */
  apartmentId: string | null;
}

export const saveApartmentContract = defineMutation<SaveApartmentInput, { apartmentId: string }>(
  'saveApartment',
  apartmentDetailsSchema.keys({ complexId: idSchema, apartmentId: idSchema.allow(null) }),
);

export interface MonthSelection {
  complexId: string;
  /** Null is the newest finished month that has bills. */
  period: Period | null;
}

const monthSchema = Joi.object({ complexId: idSchema, period: periodSchema.allow(null) });

export interface MonthSummary {
  period: Period;
  /** Paid in the app or at the bank. */
  collected: Kopecks;
  outstanding: Kopecks;
}

export const getMonthSummaryContract = defineQuery<MonthSelection, MonthSummary>(
  'getMonthSummary',
  monthSchema,
);

/** Each building takes one sequential read, so a call returns only a few. */
export const BUILDING_PAGE_SIZE = 6;

export const listBuildingsContract = defineQuery<
  { complexId: string; lastBuilding: string | null },
  string[]
>(
  'listBuildings',
  Joi.object({ complexId: idSchema, lastBuilding: addressPartSchema.allow(null) }),
);

export interface ApartmentTile extends ApartmentDetails {
  id: string;
  standing: PaymentStanding;
}

export const GRID_PAGE_SIZE = 60;

export interface GridSelection extends MonthSelection {
  /** Null is the first building. */
  building: string | null;
}

export const getApartmentGridContract = defineQuery<
  GridSelection & { cursor: string | null },
  { tiles: ApartmentTile[]; nextCursor: string | null }
>(
  'getApartmentGrid',
  monthSchema.keys({
    building: addressPartSchema.allow(null),
    cursor: Joi.string().max(600).allow(null),
  }),
);
