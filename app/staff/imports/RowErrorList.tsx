import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { ImportSummary } from '@/domain/operations/imports';
import { describeRowError } from '@/locales/importMessages';

const ERRORS_PER_PAGE = 20;

export function RowErrorList({
  summary,
  onPickFile,
}: {
  summary: ImportSummary;
  onPickFile(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { errors, errorCount } = summary;
  const [shownCount, setShownCount] = useState(ERRORS_PER_PAGE);
  const hasMore = shownCount < errors.length;
  return (
    <Card
      actions={
        <>
          {hasMore && (
            <Button
              isCompact
              variant="text"
              label={t('imports.preview.showMore')}
              onPress={() => setShownCount(shownCount + ERRORS_PER_PAGE)}
            />
          )}
          <Button
            isCompact
            variant="tonal"
            label={t('imports.preview.otherFile')}
            onPress={onPickFile}
          />
        </>
      }
    >
      <ListRow
        icon="alert-circle-outline"
        tone="error"
        title={t('imports.preview.errors', { errorCount })}
        subtitle={t('imports.preview.errorsHint')}
      />
      {errors.slice(0, shownCount).map((error) => {
        const { rowNumber, column } = error;
        return (
          <Fragment key={rowNumber}>
            <Divider />
            <Column accessible gap={2}>
              <Text variant="label">
                {column
                  ? t('imports.preview.cell', { rowNumber, column })
                  : t('imports.preview.row', { rowNumber })}
              </Text>
              <Text isSecondary>{describeRowError(error, t)}</Text>
            </Column>
          </Fragment>
        );
      })}
      {!hasMore && errorCount > errors.length && (
        <Text isSecondary>
          {t('imports.preview.more', { remainingCount: errorCount - errors.length })}
        </Text>
      )}
    </Card>
  );
}
