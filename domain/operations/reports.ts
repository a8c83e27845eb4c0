import Joi from 'joi';

import { idSchema, periodSchema } from '@/domain/schemas';
import type { Period } from '@/domain/time';

import { defineQuery } from './contract';
import type { EncodedFile } from './imports';

export const MONTHLY_REPORTS = ['readings', 'payments', 'debtors', 'requests'] as const;
export type MonthlyReport = (typeof MONTHLY_REPORTS)[number];

export interface MonthlyReportInput {
  complexId: string;
  report: MonthlyReport;
  period: Period;
}

export const exportMonthlyReportContract = defineQuery<MonthlyReportInput, EncodedFile>(
  'exportMonthlyReport',
  Joi.object({ complexId: idSchema, report: Joi.valid(...MONTHLY_REPORTS), period: periodSchema }),
  { isBulk: true },
);

export const exportVoteResultsContract = defineQuery<
  { complexId: string; voteId: string },
  EncodedFile
>('exportVoteResults', Joi.object({ complexId: idSchema, voteId: idSchema }), { isBulk: true });
