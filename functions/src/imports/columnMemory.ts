import { defineCollection } from '@/domain/collection';
import type { ColumnRole, ImportColumn, ImportKind } from '@/domain/import';

import { normalizeLabel } from './parsing/cells';

interface Correction {
  columnKey: string;
  role: ColumnRole;
}

/** Where staff overruled the detected roles. Only corrections are kept, so a new column is still detected. */
export interface ColumnMemory {
  id: string;
  complexId: string;
  corrections: Correction[];
}

export const COLUMN_MEMORIES = defineCollection<ColumnMemory>('columnMemories');

const MAXIMUM_CORRECTION_COUNT = 400;

export function getColumnMemoryId(complexId: string, kind: ImportKind): string {
  return `${complexId}_${kind}`;
}

/** A column is recognised by its header or, without one, by its position in a file of the same width. */
function getColumnKeys(columns: ImportColumn[]): string[] {
  const labels = columns.map(({ header }) => normalizeLabel(header));
  return labels.map((label, index) =>
    label
      ? `${label}|${labels.slice(0, index).filter((earlierLabel) => earlierLabel === label).length}`
      : `|${index}|${columns.length}`,
  );
}

export function applyCorrections(
  columns: ImportColumn[],
  corrections: Correction[],
): ImportColumn[] {
  const keys = getColumnKeys(columns);
  return columns.map((column, index) => ({
    ...column,
    role: corrections.find(({ columnKey }) => columnKey === keys[index])?.role ?? column.role,
  }));
}

export function mergeCorrections(
  earlierCorrections: Correction[],
  columns: ImportColumn[],
  detectedRoles: ColumnRole[],
): Correction[] {
  const keys = getColumnKeys(columns);
  const corrections = keys.flatMap((columnKey, index) => {
    const role = columns[index]?.role;
    return role && role !== (detectedRoles[index] ?? 'ignored') ? [{ columnKey, role }] : [];
  });
  const otherCorrections = earlierCorrections.filter(({ columnKey }) => !keys.includes(columnKey));
  return [...corrections, ...otherCorrections].slice(0, MAXIMUM_CORRECTION_COUNT);
}
