import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { RouteProps } from '@/app/navigation/types';

import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep, ResultStep } from './ResultSteps';
import { useImportFlow } from './useImportFlow';

export function ImportScreen({ route }: RouteProps<'Import'>): ReactElement {
  const { kind } = route.params;
  const flow = useImportFlow(kind);
  const { state } = flow;
  usePreventRemove(state.step === 'columns' || state.step === 'preview', flow.goToPreviousStep);

  switch (state.step) {
    case 'file':
      return <FileStep kind={kind} flow={flow} />;
    case 'columns':
      return <ColumnsStep draft={state} flow={flow} />;
    case 'preview':
      return <PreviewStep draft={state} flow={flow} />;
    case 'progress':
      return <ProgressStep kind={kind} importId={state.summary.importId} />;
    case 'result':
      return <ResultStep kind={kind} result={state.result} />;
  }
}
