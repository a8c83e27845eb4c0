import { where } from 'firebase/firestore';

import { type ImportKind, type ImportRun, IMPORTS } from '@/domain/import';
import {
  type EncodedFile,
  getImportTemplateContract,
  type ImportInput,
  type ImportPreview,
  type ImportResult,
  previewImportContract,
  runImportContract,
  type RunImportInput,
} from '@/domain/operations/imports';
import type { RemoteList } from '@/domain/remoteData';
import { useComplex } from '@/lib/session';

import { createLiveQuery, type ListDefinition, useLiveList } from './core/lists';
import { type Mutation, useOperation } from './core/operations';
import { type QueryDefinition, useRemoteData } from './core/queries';

const IMPORTS_KEY = 'imports';

export function createBillImportList(complexId: string): ListDefinition<ImportRun> {
  return {
    queryKey: [IMPORTS_KEY, complexId, 'bills'],
    collection: IMPORTS,
    filters: [where('complexId', '==', complexId), where('kind', '==', 'bills')],
    order: [['startedAt', 'desc']],
  };
}

/** A query, not a document read: the rules refuse a document that does not exist yet. */
function createImportProgressQuery(
  complexId: string,
  importId: string,
): QueryDefinition<ImportRun[]> {
  return {
    ...createLiveQuery({
      queryKey: [IMPORTS_KEY, complexId, 'progress', importId],
      collection: IMPORTS,
      filters: [where('complexId', '==', complexId), where('id', '==', importId)],
      order: [],
    }),
    meta: { isPersisted: false },
  };
}

export function useBillImports(): RemoteList<ImportRun> {
  return useLiveList(createBillImportList(useComplex().id));
}

/** Undefined until the server has started the run. */
export function useImportProgress(importId: string): ImportRun | undefined {
  const runs = useRemoteData(createImportProgressQuery(useComplex().id, importId));
  return runs.data?.find(({ status }) => status === 'running');
}

export function usePreviewImport(): Mutation<ImportInput, ImportPreview> {
  return useOperation(previewImportContract);
}

/** Invalidates every query: an import can change what any staff screen shows. */
export function useRunImport(): Mutation<RunImportInput, ImportResult> {
  return useOperation(runImportContract, [[]]);
}

export function useImportTemplate(): Mutation<
  { complexId: string; kind: ImportKind },
  EncodedFile
> {
  return useOperation(getImportTemplateContract);
}
