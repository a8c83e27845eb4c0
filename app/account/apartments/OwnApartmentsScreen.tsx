import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveApartment } from '@/api/memberships';
import { Button, type ButtonProps, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { useDialogs } from '@/components/Dialogs';
import { EmptyState } from '@/components/EmptyState';
import { useFormats } from '@/components/formats';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { isActiveMembership, type Membership } from '@/domain/membership';
import { useSession } from '@/lib/session';

const STATUS_TONES = {
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
  revoked: 'neutral',
} as const;

export function OwnApartmentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const memberships = useSession().memberships.filter(({ status }) => status !== 'revoked');
  return (
    <Screen
      title={t('accounts.more.apartments')}
      footer={
        <Button
          icon="plus"
          label={t('memberships.add')}
          onPress={() => navigation.navigate('LinkApartment', undefined, { pop: true })}
        />
      }
    >
      <ScrollContent>
        {memberships.map((membership) => (
          <MembershipCard key={membership.id} membership={membership} />
        ))}
        {memberships.length === 0 && (
          <EmptyState
            icon="home-city-outline"
            title={t('memberships.empty')}
            message={t('memberships.emptyHint')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function MembershipCard({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormats();
  const { askConfirmation, showError, showToast } = useDialogs();
  const session = useSession();
  const leaveApartment = useLeaveApartment();
  const { apartmentId, accountNumber, status, rejectionReason } = membership;
  const isCurrent = session.membership?.id === membership.id;
  const complexName = session.complexes.find(({ id }) => id === membership.complexId)?.name;

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('memberships.leaveTitle', { address: membership }),
      message: t('memberships.leaveMessage'),
      confirmLabel: t('memberships.leave'),
      isDestructive: true,
    });
    if (isConfirmed)
      await leaveApartment
        .mutateAsync({ apartmentId })
        .then(() => showToast(t('memberships.left')), showError);
  }

  const buttons: ButtonProps[] = [
    {
      label: t('memberships.leave'),
      variant: 'danger',
      isLoading: leaveApartment.isPending,
      onPress: confirmLeaving,
    },
  ];
  if (!isCurrent)
    buttons.push({
      label: t('memberships.switchTo'),
      onPress: () => session.changeSelection({ mode: 'resident', apartmentId }),
    });

  return (
    <Card actions={isActiveMembership(membership) && <ButtonRow buttons={buttons} />}>
      <ListRow
        icon="home-outline"
        title={formatAddress(membership)}
        subtitle={[complexName, t('memberships.account', { accountNumber })]
          .filter(Boolean)
          .join('\n')}
        trailing={
          isCurrent && status === 'approved' ? (
            <StatusChip tone="info" label={t('memberships.current')} />
          ) : (
            <StatusChip tone={STATUS_TONES[status]} label={t(`memberships.statuses.${status}`)} />
          )
        }
      />
      {rejectionReason !== null && (
        <Text>{t('memberships.rejectionReason', { reason: rejectionReason })}</Text>
      )}
    </Card>
  );
}
