import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useApproveMemberships,
  usePendingMembershipCount,
  usePendingMemberships,
  useRejectMembership,
} from '@/api/memberships';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { useDialogs } from '@/components/Dialogs';
import { useFormats } from '@/components/formats';
import { ListRow } from '@/components/ListRow';
import { ReasonSheet } from '@/components/ReasonSheet';
import { RecordList } from '@/components/RecordList';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { TopTab } from '@/components/TopTabs';
import { formatContact } from '@/domain/contact';
import { MAXIMUM_APPROVAL_COUNT } from '@/domain/operations/memberships';
import { useComplex } from '@/lib/session';

export function useMembershipQueueTab(): TopTab {
  const { t } = useTranslation();
  return {
    name: 'MembershipQueue',
    label: t('memberships.queue.tab'),
    count: usePendingMembershipCount(),
    content: <MembershipQueue />,
  };
}

function MembershipQueue(): ReactElement {
  const { t } = useTranslation();
  const list = usePendingMemberships();
  const pendingCount = usePendingMembershipCount() ?? 0;
  const complexId = useComplex().id;
  const { formatAddress, formatDateTime } = useFormats();
  const { askConfirmation, showError, showToast } = useDialogs();
  const approval = useApproveMemberships();
  const rejection = useRejectMembership();
  const [rejectedId, setRejectedId] = useState<string | null>(null);
  const listedIds = list.data?.slice(0, MAXIMUM_APPROVAL_COUNT).map(({ id }) => id) ?? [];
  const approvingIds = approval.isPending ? approval.variables.membershipIds : [];

  function approveMemberships(membershipIds: string[]): void {
    approval
      .mutateAsync({ complexId, membershipIds })
      .then(
        ({ approvedCount }) => showToast(t('memberships.queue.approved', { count: approvedCount })),
        showError,
      );
  }

  async function confirmApprovingAll(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('memberships.queue.approveAllTitle'),
      message: t('memberships.queue.approveAllMessage'),
      confirmLabel: t('common.approve'),
    });
    if (isConfirmed) approveMemberships(listedIds);
  }

  return (
    <>
      <RecordList
        list={list}
        header={
          listedIds.length > 1 && (
            <Button
              variant="tonal"
              isCompact
              icon="check-all"
              label={t(
                `memberships.queue.${pendingCount > listedIds.length ? 'approveFirst' : 'approveAll'}`,
                { count: listedIds.length },
              )}
              isLoading={approvingIds.length > 1}
              onPress={confirmApprovingAll}
            />
          )
        }
        renderItem={(membership) => (
          <Card
            actions={
              <ButtonRow
                buttons={[
                  {
                    label: t('common.reject'),
                    variant: 'tonal',
                    onPress: () => setRejectedId(membership.id),
                  },
                  {
                    label: t('common.approve'),
                    isLoading: approvingIds.includes(membership.id),
                    onPress: () => approveMemberships([membership.id]),
                  },
                ]}
              />
            }
          >
            <ListRow
              icon="account-outline"
              title={membership.userName}
              subtitle={`${formatContact(membership.userContact)}\n${formatDateTime(membership.createdAt)}`}
            />
            <Column gap={2}>
              <Text variant="bodyStrong">{formatAddress(membership)}</Text>
              <Text>{t('memberships.account', { accountNumber: membership.accountNumber })}</Text>
            </Column>
          </Card>
        )}
        empty={{
          icon: 'account-check-outline',
          title: t('memberships.queue.empty'),
          message: t('memberships.queue.emptyHint'),
        }}
      />
      {rejectedId !== null && (
        <ReasonSheet
          title={t('memberships.queue.rejectTitle')}
          presetReasons={Object.values(t('memberships.queue.reasons', { returnObjects: true }))}
          submitLabel={t('common.reject')}
          onSubmit={(reason) =>
            rejection
              .mutateAsync({ complexId, membershipId: rejectedId, reason })
              .then(() => showToast(t('memberships.queue.rejected')))
          }
          onClose={() => setRejectedId(null)}
        />
      )}
    </>
  );
}
