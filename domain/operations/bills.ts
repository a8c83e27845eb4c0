import Joi from 'joi';

import { BILL_CATEGORIES, WITHDRAWAL_REASONS, type WithdrawalReason } from '@/domain/bill';
import { type BillContent, MAXIMUM_LINE_COUNT, MAXIMUM_SERVICE_LENGTH } from '@/domain/billIssuing';
import { createTextSchema, daySchema, idSchema, periodSchema } from '@/domain/schemas';

import { defineMutation } from './contract';

/** The most that `parseMoney` reads. */
const MAXIMUM_AMOUNT = 99_999_999_999;

/** The form holds amounts as text and the operation as kopecks, so each gives its own `amountSchema`. */
export function createBillSchema(amountSchema: Joi.Schema): Joi.ObjectSchema {
  return Joi.object({
    apartmentId: idSchema,
    period: periodSchema,
    category: Joi.valid(...BILL_CATEGORIES),
    dueDate: daySchema,
    lines: Joi.array()
      .items(
        Joi.object({ service: createTextSchema(MAXIMUM_SERVICE_LENGTH), amount: amountSchema }),
      )
      .min(1)
      .max(MAXIMUM_LINE_COUNT),
  });
}

export interface SaveBillInput extends Omit<BillContent, 'total'> {
  complexId: string;
  apartmentId: string;
  /** Allows replacing the open bill of this apartment, period and category. */
  isCorrection: boolean;
}

export const saveBillContract = defineMutation<SaveBillInput, { billId: string }>(
  'saveBill',
  createBillSchema(Joi.number().integer().min(-MAXIMUM_AMOUNT).max(MAXIMUM_AMOUNT)).keys({
    complexId: idSchema,
    isCorrection: Joi.boolean(),
  }),
);

interface Withdrawal {
  complexId: string;
  reason: WithdrawalReason;
}

const withdrawalSchema = Joi.object({
  complexId: idSchema,
  reason: Joi.valid(...WITHDRAWAL_REASONS),
});

export type WithdrawBillInput = Withdrawal & { billId: string };

export const withdrawBillContract = defineMutation<WithdrawBillInput>(
  'withdrawBill',
  withdrawalSchema.keys({ billId: idSchema }),
);

export type WithdrawImportInput = Withdrawal & { importId: string };

export interface ImportWithdrawal {
  withdrawnCount: number;
  /** Paid and processing bills, which stay. */
  keptCount: number;
}

export const withdrawImportContract = defineMutation<WithdrawImportInput, ImportWithdrawal>(
  'withdrawImport',
  withdrawalSchema.keys({ importId: idSchema }),
  { isBulk: true },
);
