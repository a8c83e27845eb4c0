import { readFileSync } from 'node:fs';

import { TEST_START_TIME } from '@/dev/services/environment';
import type { Complex } from '@/domain/complex';
import type { ImportKind, ImportRun } from '@/domain/import';
import type { EncodedFile, RunImportInput } from '@/domain/operations/imports';

import { createRandomId } from './core';

export function readSampleFile(name: string): EncodedFile {
  return { name, base64: readFileSync(`test/fixtures/import/${name}`, 'base64') };
}

export function buildTextFile(lines: string[], name = 'import.csv'): EncodedFile {
  return { name, base64: Buffer.from(lines.join('\n')).toString('base64') };
}

export function buildImportInput(
  complex: Pick<Complex, 'id'>,
  kind: ImportKind,
  file: EncodedFile,
  fields: Partial<RunImportInput> = {},
): RunImportInput {
  return {
    complexId: complex.id,
    kind,
    file,
    roles: null,
    period: '2026-12',
    dueDate: null,
    skipsErrors: false,
    ...fields,
  };
}

export function buildImportRun(complex: Complex, fields: Partial<ImportRun> = {}): ImportRun {
  return {
    id: createRandomId(),
    complexId: complex.id,
    kind: 'bills',
    fileName: 'december.csv',
    status: 'finished',
    recordCount: 1,
    storedCount: 1,
    total: 671_216,
    period: '2026-12',
    startedAt: TEST_START_TIME,
    ...fields,
  };
}
