import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { MenuGroup } from '@/components/MenuGroup';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { StatusChip } from '@/components/StatusChip';
import {
  type ColumnRole,
  findMappingProblem,
  IMPORT_FIELDS,
  type ImportColumn,
} from '@/domain/import';
import { describeMappingProblem } from '@/locales/importMessages';
import type { Tone } from '@/styles/palette';

import { StepScreen } from './StepScreen';
import type { ImportDraft, ImportFlow } from './useImportFlow';

const ROLE_TONES: Partial<Record<ColumnRole, Tone>> = {
  ignored: 'neutral',
  unknown: 'warning',
  charge: 'info',
};

export function ColumnsStep({
  draft,
  flow,
}: {
  draft: ImportDraft;
  flow: ImportFlow;
}): ReactElement {
  const { t } = useTranslation();
  const { columns, input } = draft;
  const [editedIndex, setEditedIndex] = useState(-1);
  const editedColumn = columns[editedIndex];
  const problem = findMappingProblem(input.kind, columns);
  const getTitle = ({ header, letter }: ImportColumn): string =>
    header || t('imports.columns.unnamed', { letter });
  const roles: ColumnRole[] = [...IMPORT_FIELDS[input.kind], 'ignored'];

  return (
    <StepScreen
      kind={input.kind}
      step="columns"
      error={flow.error}
      footer={
        <>
          {problem && <Notice tone="warning" message={describeMappingProblem(problem, t)} />}
          <Button
            label={t('common.continue')}
            isDisabled={problem !== null}
            isLoading={flow.isBusy}
            onPress={() => flow.showPreview(draft)}
          />
        </>
      }
    >
      <Card>
        <ListRow
          icon="file-table-outline"
          title={input.file.name}
          subtitle={t('imports.columns.hint')}
        />
      </Card>
      <MenuGroup
        items={columns.map((column, index) => ({
          title: getTitle(column),
          subtitle: column.sample,
          trailing: (
            <StatusChip
              tone={ROLE_TONES[column.role] ?? 'success'}
              label={t(`imports.roles.${column.role}`)}
            />
          ),
          onPress: () => setEditedIndex(index),
        }))}
      />
      {editedColumn && (
        <Sheet title={getTitle(editedColumn)} onClose={() => setEditedIndex(-1)}>
          <MenuGroup
            items={roles
              .filter((role) => role !== 'charge' || editedColumn.header)
              .map((role) => ({
                title: t(`imports.roles.${role}`),
                isSelected: role === editedColumn.role,
                onPress() {
                  flow.changeRole(draft, editedIndex, role);
                  setEditedIndex(-1);
                },
              }))}
          />
        </Sheet>
      )}
    </StepScreen>
  );
}
