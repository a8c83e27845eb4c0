import Joi from 'joi';

import {
  type ColumnRole,
  IMPORT_FIELDS,
  IMPORT_KINDS,
  type ImportColumn,
  type ImportKind,
  type ImportOutcome,
  MAXIMUM_COLUMN_COUNT,
  MAXIMUM_FILE_BYTES,
  type OutcomeCounts,
  type RowError,
} from '@/domain/import';
import type { Kopecks } from '@/domain/money';
import { getBase64Length } from '@/domain/photo';
import { createTextSchema, daySchema, idSchema, periodSchema } from '@/domain/schemas';
import type { Day, Period } from '@/domain/time';

import { defineMutation, defineQuery } from './contract';

export interface EncodedFile {
  name: string;
  base64: string;
}

export interface ImportInput {
  complexId: string;
  kind: ImportKind;
  file: EncodedFile;
  /** Each column's role by position. Null uses the detected roles and staff's earlier corrections. */
  roles: ColumnRole[] | null;
  /** For bills whose file has no period column. */
  period: Period;
  /** For bills whose file gives no due date. Null is the 15th of the month after the period. */
  dueDate: Day | null;
}

const kindSchema = Joi.valid(...IMPORT_KINDS);

function createRolesSchema(kind: ImportKind): Joi.ArraySchema {
  return Joi.array()
    .items(Joi.valid(...IMPORT_FIELDS[kind], 'ignored', 'unknown').optional())
    .max(MAXIMUM_COLUMN_COUNT)
    .allow(null);
}

const importSchema = Joi.object({
  complexId: idSchema,
  kind: kindSchema,
  file: Joi.object({
    name: createTextSchema(255),
    base64: Joi.string()
      .allow('')
      .custom((content: string, helpers) =>
        content.length > getBase64Length(MAXIMUM_FILE_BYTES)
          ? helpers.error('importFileTooLarge')
          : content,
      ),
  }),
  roles: Joi.when('kind', {
    switch: IMPORT_KINDS.map((kind) => ({ is: kind, then: createRolesSchema(kind) })),
  }),
  period: periodSchema,
  dueDate: daySchema.allow(null),
});

/** A stored record that differs from its row. The texts are in the caller's language. */
export interface Difference {
  rowNumber: number;
  accountNumber: string;
  outcome: ImportOutcome;
  storedText: string;
  fileText: string;
}

export interface ImportSummary {
  importId: string;
  counts: OutcomeCounts;
  /** The sum of the bills of every valid row, and their periods. */
  controlTotal: Kopecks;
  periods: Period[];
  /** The first few of each outcome. */
  differences: Difference[];
  /** The first few hundred of `errorCount`. */
  errors: RowError[];
  errorCount: number;
  /** An earlier run of this file did not finish. */
  isInterrupted: boolean;
}

export interface ImportPreview {
  columns: ImportColumn[];
  /** Null while the columns have a mapping problem. */
  summary: ImportSummary | null;
}

export const previewImportContract = defineQuery<ImportInput, ImportPreview>(
  'previewImport',
  importSchema,
  { isBulk: true },
);

export interface RunImportInput extends ImportInput {
  skipsErrors: boolean;
}

export interface ImportResult {
  importId: string;
  counts: OutcomeCounts;
  skippedRowCount: number;
}

export const runImportContract = defineMutation<RunImportInput, ImportResult>(
  'runImport',
  importSchema.keys({ skipsErrors: Joi.boolean() }),
  { isBulk: true },
);

export const getImportTemplateContract = defineQuery<
  { complexId: string; kind: ImportKind },
  EncodedFile
>('getImportTemplate', Joi.object({ complexId: idSchema, kind: kindSchema }), { isBulk: true });

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
