import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingPassCount, usePendingPasses, useReviewPass } from '@/api/passes';
import { GuestRow } from '@/app/shared/passes/GuestRow';
import { PassSummary } from '@/app/shared/passes/PassSummary';
import { ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { useDialogs } from '@/components/Dialogs';
import { useFormats } from '@/components/formats';
import { ReasonSheet } from '@/components/ReasonSheet';
import { RecordList } from '@/components/RecordList';
import type { TopTab } from '@/components/TopTabs';
import { getPassStatus, type Pass } from '@/domain/pass';
import { useCurrentTime } from '@/lib/useCurrentTime';

export function usePassQueueTab(): TopTab {
  const { t } = useTranslation();
  return {
    name: 'PassQueue',
    label: t('passes.title'),
    count: usePendingPassCount(),
    content: <PassQueue />,
  };
}

function PassQueue(): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const passes = usePendingPasses();
  return (
    <RecordList
      list={{
        ...passes,
        data: passes.data?.filter((pass) => getPassStatus(pass, now) === 'pending'),
      }}
      renderItem={(pass) => <PendingPassCard pass={pass} />}
      empty={{
        icon: 'car-outline',
        title: t('passes.queue.empty'),
        message: t('passes.queue.emptyHint'),
      }}
    />
  );
}

function PendingPassCard({ pass }: { pass: Pass }): ReactElement {
  const { t } = useTranslation();
  const { showError, showToast } = useDialogs();
  const { formatAddress } = useFormats();
  const mutation = useReviewPass();
  const [isRejecting, setIsRejecting] = useState(false);

  async function reviewPass(rejectionReason: string | null): Promise<void> {
    await mutation.mutateAsync({ complexId: pass.complexId, passId: pass.id, rejectionReason });
    showToast(t(rejectionReason === null ? 'passes.queue.approved' : 'passes.queue.rejected'));
  }

  return (
    <Card>
      <GuestRow
        guest={pass}
        subtitle={`${formatAddress(pass.address)} · ${t(pass.multiUse ? 'passes.multiUse' : 'passes.singleUse')}`}
      />
      <PassSummary pass={pass} />
      <ButtonRow
        buttons={[
          { label: t('common.reject'), variant: 'tonal', onPress: () => setIsRejecting(true) },
          {
            label: t('common.approve'),
            isLoading: mutation.isPending && !isRejecting,
            onPress: () => reviewPass(null).catch(showError),
          },
        ]}
      />
      {isRejecting && (
        <ReasonSheet
          title={t('passes.queue.rejectTitle')}
          presetReasons={Object.values(t('passes.queue.reasons', { returnObjects: true }))}
          submitLabel={t('common.reject')}
          onSubmit={reviewPass}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Card>
  );
}
