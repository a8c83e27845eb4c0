import type { EncodedFile } from '@/domain/operations/imports';
import {
  exportMonthlyReportContract,
  exportVoteResultsContract,
  type MonthlyReportInput,
} from '@/domain/operations/reports';

import { type Mutation, useOperation } from './core/operations';

export function useMonthlyReport(): Mutation<MonthlyReportInput, EncodedFile> {
  return useOperation(exportMonthlyReportContract);
}

export function useVoteReport(): Mutation<{ complexId: string; voteId: string }, EncodedFile> {
  return useOperation(exportVoteResultsContract);
}
