import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { DueDatePicker } from '@/app/staff/bills/DueDatePicker';
import { PeriodPicker } from '@/app/staff/bills/PeriodPicker';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { SwitchRow } from '@/components/form/SwitchField';
import { useFormats } from '@/components/formats';
import { Notice } from '@/components/Notice';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getDefaultDueDate } from '@/domain/billIssuing';
import { type ColumnRole, IMPORT_OUTCOMES, type ImportKind } from '@/domain/import';
import type { ImportSummary } from '@/domain/operations/imports';
import { spacing } from '@/styles/tokens';

import { RowErrorList } from './RowErrorList';
import { StepScreen } from './StepScreen';
import type { ImportDraft, ImportFlow } from './useImportFlow';

interface PreviewStepProps {
  draft: ImportDraft & { summary: ImportSummary };
  flow: ImportFlow;
}

export function PreviewStep({ draft, flow }: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { input, columns, summary } = draft;
  const [skipsErrors, setSkipsErrors] = useState(false);
  const hasWork = summary.counts.created + summary.counts.changed > 0 || summary.isInterrupted;
  const hasErrors = summary.errorCount > 0;
  const lacksColumn = (role: ColumnRole): boolean =>
    input.kind === 'bills' && !columns.some((column) => column.role === role);

  return (
    <StepScreen
      kind={input.kind}
      step="preview"
      error={flow.error}
      footer={
        <>
          {hasErrors && hasWork && (
            <SwitchRow
              label={t('imports.preview.skipErrors')}
              hint={t('imports.preview.errors', { errorCount: summary.errorCount })}
              value={skipsErrors}
              onChange={setSkipsErrors}
            />
          )}
          <Button
            label={t('imports.preview.confirm')}
            isDisabled={!hasWork || (hasErrors && !skipsErrors)}
            isLoading={flow.isBusy}
            onPress={() => flow.confirmImport(draft, skipsErrors)}
          />
        </>
      }
    >
      {summary.isInterrupted && (
        <Notice tone="warning" message={t('imports.preview.interrupted')} />
      )}
      {!hasWork && !hasErrors && <Notice tone="info" message={t('imports.preview.nothingToDo')} />}
      <SummaryCard kind={input.kind} fileName={input.file.name} summary={summary} />
      {hasErrors && <RowErrorList summary={summary} onPickFile={flow.pickFile} />}
      {lacksColumn('period') && (
        <PeriodPicker
          value={input.period}
          onChange={(period) => flow.showPreview(draft, { period })}
        />
      )}
      {lacksColumn('dueDate') && (
        <DueDatePicker
          value={input.dueDate ?? getDefaultDueDate(summary.periods[0] ?? input.period)}
          text={
            !input.dueDate && summary.periods.length > 1
              ? t('imports.preview.defaultDueDate')
              : undefined
          }
          onChange={(dueDate) => flow.showPreview(draft, { dueDate })}
        />
      )}
    </StepScreen>
  );
}

interface SummaryCardProps {
  kind: ImportKind;
  fileName: string;
  summary: ImportSummary;
}

function SummaryCard({ kind, fileName, summary }: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useFormats();
  const { counts, controlTotal, periods, differences } = summary;
  const count = Object.values(counts).reduce((sum, outcomeCount) => sum + outcomeCount, 0);
  const countText = t(`imports.preview.recordCounts.${kind}`, { count });
  return (
    <Card>
      <Text variant="label">{fileName}</Text>
      {kind === 'bills' ? (
        <Column gap={2}>
          <Text variant="caption" isSecondary>
            {t('imports.preview.controlTotal')}
          </Text>
          <Amount value={controlTotal} />
          <Text isSecondary>{[countText, ...periods.map(formatPeriod)].join(' · ')}</Text>
        </Column>
      ) : (
        <Text variant="heading">{countText}</Text>
      )}
      {IMPORT_OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => {
        const examples = differences.filter((difference) => difference.outcome === outcome);
        const remainingCount = examples.length > 0 ? counts[outcome] - examples.length : 0;
        return (
          <Fragment key={outcome}>
            <Divider />
            <Column gap={spacing.tiny}>
              <DetailRow
                isTotal
                label={t(`imports.preview.outcomes.${outcome}`)}
                value={String(counts[outcome])}
              />
              {examples.map((difference, index) => (
                <Text key={index} variant="caption" isSecondary>
                  {t(
                    outcome === 'changed' ? 'imports.preview.change' : 'imports.preview.keptRecord',
                    { ...difference },
                  )}
                </Text>
              ))}
              {remainingCount > 0 && (
                <Text variant="caption" isSecondary>
                  {t('imports.preview.more', { remainingCount })}
                </Text>
              )}
            </Column>
          </Fragment>
        );
      })}
    </Card>
  );
}
