import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBillImports } from '@/api/imports';
import { useWithdrawImport } from '@/api/staffBills';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { useDialogs } from '@/components/Dialogs';
import { useFormats } from '@/components/formats';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { StatusChip } from '@/components/StatusChip';
import type { ImportRun } from '@/domain/import';
import { useComplex } from '@/lib/session';
import type { Tone } from '@/styles/palette';

import { WithdrawalSheet } from './WithdrawalSheet';

const STATUS_TONES: Record<ImportRun['status'], Tone> = {
  running: 'warning',
  finished: 'success',
  withdrawn: 'neutral',
};

export function StaffBillsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { showToast } = useDialogs();
  const withdrawImport = useWithdrawImport();
  const [withdrawnRun, setWithdrawnRun] = useState<ImportRun | null>(null);
  return (
    <Screen
      title={t('bills.title')}
      subtitle={useComplex().name}
      actions={[
        {
          icon: 'magnify',
          label: t('apartments.search.title'),
          onPress: () => navigate('ApartmentSearch'),
        },
      ]}
      footer={
        <ButtonRow
          buttons={[
            {
              label: t('bills.single'),
              icon: 'plus',
              variant: 'tonal',
              onPress: () => navigate('BillForm', {}),
            },
            {
              label: t('bills.import'),
              icon: 'tray-arrow-up',
              onPress: () => navigate('Import', { kind: 'bills' }),
            },
          ]}
        />
      }
    >
      <RecordList
        list={useBillImports()}
        getSectionTitle={() => t('bills.imports')}
        renderItem={(run) => <ImportRunCard run={run} onWithdraw={() => setWithdrawnRun(run)} />}
        empty={{
          icon: 'receipt-text-outline',
          title: t('bills.empty'),
          message: t('bills.emptyHint'),
        }}
      />
      {withdrawnRun && (
        <WithdrawalSheet
          title={t('bills.run.withdrawTitle')}
          hint={t('bills.run.withdrawHint', { fileName: withdrawnRun.fileName })}
          onClose={() => setWithdrawnRun(null)}
          onSubmit={async (reason) => {
            const { id: importId, complexId } = withdrawnRun;
            const counts = await withdrawImport.mutateAsync({ complexId, importId, reason });
            showToast(t('bills.run.withdrawn', { ...counts }));
          }}
        />
      )}
    </Screen>
  );
}

function ImportRunCard({ run, onWithdraw }: { run: ImportRun; onWithdraw(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatPeriod } = useFormats();
  return (
    <Card
      actions={
        run.status !== 'withdrawn' && (
          <Button isCompact variant="tonal" label={t('bills.run.withdraw')} onPress={onWithdraw} />
        )
      }
    >
      <ListRow
        icon="file-table-outline"
        title={run.period ? formatPeriod(run.period) : run.fileName}
        subtitle={`${run.fileName}\n${formatDate(run.startedAt)}`}
        trailing={
          <StatusChip
            tone={STATUS_TONES[run.status]}
            label={t(`bills.run.statuses.${run.status}`)}
          />
        }
      />
      <DetailRow
        label={t('imports.preview.recordCounts.bills', { count: run.recordCount })}
        value={formatMoney(run.total)}
      />
      {run.status === 'running' && (
        <Notice
          tone="warning"
          message={t('bills.run.unfinished', { storedCount: run.storedCount })}
        />
      )}
    </Card>
  );
}
