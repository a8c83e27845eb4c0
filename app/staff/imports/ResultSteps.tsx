import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useImportProgress } from '@/api/imports';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { IMPORT_OUTCOMES, type ImportKind } from '@/domain/import';
import type { ImportResult } from '@/domain/operations/imports';
import { createStyles } from '@/styles/theme';
import { radius } from '@/styles/tokens';

export function ProgressStep({
  kind,
  importId,
}: {
  kind: ImportKind;
  importId: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const run = useImportProgress(importId);
  return (
    <Screen title={t(`imports.titles.${kind}`)}>
      <ScrollContent>
        <Column style={styles.centered}>
          <EmptyState
            icon="tray-arrow-up"
            title={t('imports.progress.title')}
            message={t('imports.progress.hint')}
          />
          <Card>
            <Text variant="title" aria-live="polite">
              {run
                ? t('imports.progress.count', {
                    storedCount: run.storedCount,
                    recordCount: run.recordCount,
                  })
                : t('imports.progress.sending')}
            </Text>
            <View style={styles.bar}>
              <ProgressBar
                animatedValue={run ? run.storedCount / Math.max(run.recordCount, 1) : 0}
                style={styles.bar}
              />
            </View>
          </Card>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

export function ResultStep({
  kind,
  result,
}: {
  kind: ImportKind;
  result: ImportResult;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { counts, skippedRowCount } = result;
  return (
    <Screen
      title={t(`imports.titles.${kind}`)}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ScrollContent>
        <Column style={styles.centered}>
          <EmptyState
            icon="check"
            tone="success"
            title={t('imports.result.title')}
            message={t(`imports.result.hints.${kind}`)}
          />
          <Card>
            {IMPORT_OUTCOMES.filter((outcome) => outcome === 'created' || counts[outcome] > 0).map(
              (outcome) => (
                <DetailRow
                  key={outcome}
                  label={t(`imports.result.outcomes.${outcome}`)}
                  value={String(counts[outcome])}
                />
              ),
            )}
            {skippedRowCount > 0 && (
              <DetailRow label={t('imports.result.skipped')} value={String(skippedRowCount)} />
            )}
          </Card>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  centered: { marginVertical: 'auto' },
  bar: { height: 8, borderRadius: radius.round },
}));
