import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRevokeMembership } from '@/api/memberships';
import { Card } from '@/components/Card';
import { useDialogs } from '@/components/Dialogs';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatContact, isEmail } from '@/domain/contact';
import type { Membership } from '@/domain/membership';
import type { RemoteData } from '@/domain/remoteData';
import { useDependencies } from '@/lib/dependencies';

export function ApartmentResidents({
  residents,
}: {
  residents: RemoteData<Membership[]>;
}): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation, showError, showToast } = useDialogs();
  const { links } = useDependencies();
  const revokeMembership = useRevokeMembership();

  async function confirmMoveOut({
    id: membershipId,
    complexId,
    userName: name,
  }: Membership): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('apartments.residents.moveOutTitle'),
      message: t('apartments.residents.moveOutMessage', { name }),
      confirmLabel: t('apartments.residents.moveOut'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeMembership
      .mutateAsync({ complexId, membershipId })
      .then(() => showToast(t('apartments.residents.movedOut')), showError);
  }

  if (!residents.data && !residents.error) return <Skeleton cardCount={1} />;
  return (
    <Card>
      <Text variant="section">{t('apartments.residents.title')}</Text>
      {!residents.data && <ErrorNotice error={residents.error} />}
      {residents.data?.length === 0 && <Text isSecondary>{t('apartments.residents.empty')}</Text>}
      {residents.data?.map((membership) => (
        <ListRow
          key={membership.id}
          title={membership.userName}
          subtitle={formatContact(membership.userContact)}
          trailing={
            <Row gap={0}>
              {!isEmail(membership.userContact) && (
                <IconButton
                  icon="phone-outline"
                  label={`${t('common.call')}: ${membership.userName}`}
                  onPress={() => links.callPhone(membership.userContact).catch(showError)}
                />
              )}
              <IconButton
                icon="account-remove-outline"
                label={`${t('apartments.residents.moveOut')}: ${membership.userName}`}
                isDisabled={revokeMembership.isPending}
                onPress={() => confirmMoveOut(membership)}
              />
            </Row>
          }
        />
      ))}
    </Card>
  );
}
