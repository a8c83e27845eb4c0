import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApartmentResidents, useRevokeMembership } from '@/api/memberships';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useDialogs } from '@/components/Dialogs';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatContact } from '@/domain/contact';
import type { Membership } from '@/domain/membership';

export function ApartmentResidents({ apartmentId }: { apartmentId: string }): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation, showError, showToast } = useDialogs();
  const residents = useApartmentResidents(apartmentId);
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

  return (
    <Card>
      <Text variant="section">{t('apartments.residents.title')}</Text>
      {!residents.data &&
        (residents.error ? (
          <ErrorNotice error={residents.error} />
        ) : (
          <Text isSecondary>{t('common.loading')}…</Text>
        ))}
      {residents.data?.length === 0 && <Text isSecondary>{t('apartments.residents.empty')}</Text>}
      {residents.data?.map((membership) => (
        <ListRow
          key={membership.id}
          title={membership.userName}
          subtitle={formatContact(membership.userContact)}
          trailing={
            <Button
              isCompact
              variant="tonal"
              label={t('apartments.residents.moveOut')}
              isLoading={
                revokeMembership.isPending &&
                revokeMembership.variables.membershipId === membership.id
              }
              onPress={() => confirmMoveOut(membership)}
            />
          }
        />
      ))}
    </Card>
  );
}
