import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportTemplate } from '@/api/imports';
import { useSpreadsheetSharing } from '@/app/staff/reports/useSpreadsheetSharing';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import type { ImportKind } from '@/domain/import';
import { useComplex } from '@/lib/session';

import { StepScreen } from './StepScreen';
import type { ImportFlow } from './useImportFlow';

const KIND_ICONS: Record<ImportKind, IconName> = {
  apartments: 'office-building-outline',
  meters: 'gauge',
  bills: 'receipt-text-outline',
};

export function FileStep({ kind, flow }: { kind: ImportKind; flow: ImportFlow }): ReactElement {
  const { t } = useTranslation();
  const complexId = useComplex().id;
  const template = useImportTemplate();
  const shareSpreadsheet = useSpreadsheetSharing();
  return (
    <StepScreen
      kind={kind}
      step="file"
      error={flow.error}
      footer={
        <Button
          icon="tray-arrow-up"
          label={t('imports.file.pick')}
          isLoading={flow.isBusy}
          onPress={flow.pickFile}
        />
      }
    >
      <EmptyState
        icon={KIND_ICONS[kind]}
        title={t(`imports.file.titles.${kind}`)}
        message={t(`imports.file.hints.${kind}`)}
      />
      <Notice tone="info" message={t('imports.file.formats')} />
      <Card
        actions={
          <Button
            isCompact
            variant="tonal"
            icon="tray-arrow-down"
            label={t('imports.file.template')}
            isLoading={template.isPending}
            onPress={() => shareSpreadsheet(template.mutateAsync({ complexId, kind }))}
          />
        }
      >
        <ListRow
          icon="file-table-outline"
          title={t('imports.file.templateTitle')}
          subtitle={t('imports.file.templateHint')}
        />
      </Card>
    </StepScreen>
  );
}
