import { useState } from 'react';

import { usePreviewImport, useRunImport } from '@/api/imports';
import { useCurrentPeriod } from '@/app/staff/useCurrentPeriod';
import {
  type ColumnRole,
  type ImportColumn,
  type ImportKind,
  MAXIMUM_FILE_BYTES,
} from '@/domain/import';
import type { ImportInput, ImportResult, ImportSummary } from '@/domain/operations/imports';
import { shiftPeriod } from '@/domain/time';
import { useDependencies } from '@/lib/dependencies';
import { useComplex } from '@/lib/session';

/** `summary` is what the server made of `input` under `columns`. It is null after a role is changed. */
export interface ImportDraft {
  input: ImportInput;
  columns: ImportColumn[];
  summary: ImportSummary | null;
}

type ImportState =
  | { step: 'file' }
  | ({ step: 'columns' } & ImportDraft)
  | ({ step: 'preview' | 'progress'; summary: ImportSummary } & ImportDraft)
  | { step: 'result'; result: ImportResult };

export interface ImportFlow {
  state: ImportState;
  isBusy: boolean;
  error: unknown;
  pickFile(): void;
  changeRole(draft: ImportDraft, columnIndex: number, role: ColumnRole): void;
  showPreview(draft: ImportDraft, changes?: Partial<Pick<ImportInput, 'period' | 'dueDate'>>): void;
  confirmImport(draft: ImportDraft & { summary: ImportSummary }, skipsErrors: boolean): void;
  goToPreviousStep(): void;
}

function getMappedInput({ input, columns }: ImportDraft): ImportInput {
  return { ...input, roles: columns.map(({ role }) => role) };
}

export function useImportFlow(kind: ImportKind): ImportFlow {
  const { documents, playHaptic } = useDependencies();
  const complexId = useComplex().id;
  const lastPeriod = shiftPeriod(useCurrentPeriod(), -1);
  const previewImport = usePreviewImport();
  const runImport = useRunImport();
  const [state, setState] = useState<ImportState>({ step: 'file' });
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);

  /** A failure returns to the step that the action started from. */
  function runTransition(getNextState: () => Promise<ImportState>): void {
    if (isBusy) return;
    setError(null);
    setIsBusy(true);
    void getNextState()
      .then(setState, (failure) => {
        setError(failure);
        setState(state);
      })
      .finally(() => setIsBusy(false));
  }

  return {
    state,
    isBusy,
    error,
    pickFile: () =>
      runTransition(async () => {
        const file = await documents.pickFile(MAXIMUM_FILE_BYTES);
        if (!file) return state;
        const input = { complexId, kind, file, roles: null, period: lastPeriod, dueDate: null };
        return { step: 'columns', input, ...(await previewImport.mutateAsync(input)) };
      }),
    changeRole: ({ input, columns }, columnIndex, role) =>
      setState({
        step: 'columns',
        input,
        columns: columns.map((column, index) =>
          index === columnIndex ? { ...column, role } : column,
        ),
        summary: null,
      }),
    showPreview: (draft, changes) =>
      runTransition(async () => {
        const input = { ...getMappedInput(draft), ...changes };
        const { columns, summary } =
          draft.summary && !changes ? draft : await previewImport.mutateAsync(input);
        return summary
          ? { step: 'preview', input, columns, summary }
          : { step: 'columns', input, columns, summary };
      }),
    confirmImport: (draft, skipsErrors) =>
      runTransition(async () => {
        setState({ ...draft, step: 'progress' });
        const result = await runImport.mutateAsync({ ...getMappedInput(draft), skipsErrors });
        playHaptic('success');
        return { step: 'result', result };
      }),
    goToPreviousStep() {
      setError(null);
      setState(state.step === 'preview' ? { ...state, step: 'columns' } : { step: 'file' });
    },
  };
}
