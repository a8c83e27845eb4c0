import { AppError } from '@/domain/errors';
import { MAXIMUM_COLUMN_COUNT, MAXIMUM_ROW_COUNT } from '@/domain/import';

import { FIRST_ROW_COUNT } from './cells';

/** Title and header rows do not count towards MAXIMUM_ROW_COUNT. */
export const MAXIMUM_SHEET_ROW_COUNT = MAXIMUM_ROW_COUNT + FIRST_ROW_COUNT;

export function assertRowCount(rowCount: number, maximumCount: number): void {
  if (rowCount <= maximumCount) return;
  throw new AppError('importTooManyRows', `rowCount ${rowCount} exceeds ${maximumCount}.`, {
    limit: MAXIMUM_ROW_COUNT,
  });
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount <= MAXIMUM_COLUMN_COUNT) return;
  throw new AppError('importTooManyColumns', `columnCount exceeds ${MAXIMUM_COLUMN_COUNT}.`, {
    limit: MAXIMUM_COLUMN_COUNT,
  });
}
