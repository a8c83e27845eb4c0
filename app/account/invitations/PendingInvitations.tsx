import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnswerInvitation, useOwnInvitations } from '@/api/team';
import { describeRole, ROLE_ICONS } from '@/app/staff/team/roleText';
import { ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { useDialogs } from '@/components/Dialogs';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { canTakeRole } from '@/domain/invitation';
import type { ListedInvitation } from '@/domain/operations/team';
import { useSession } from '@/lib/session';

/** A card for each invitation to one of the user's confirmed contacts. Without any, nothing is drawn. */
export function PendingInvitations(): ReactElement {
  const invitations = useOwnInvitations().data ?? [];
  return (
    <>
      {invitations.map((invitation) => (
        <InvitationOffer key={invitation.id} invitation={invitation} />
      ))}
    </>
  );
}

function InvitationOffer({ invitation }: { invitation: ListedInvitation }): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation, showError } = useDialogs();
  const { user, changeSelection } = useSession();
  const answerInvitation = useAnswerInvitation();
  const { id: invitationId, complexId, complexName, role } = invitation;
  const canAccept = canTakeRole(user, invitation);

  // The promise, unlike a mutation's callback, also settles after the new role has replaced this screen.
  function acceptInvitation(): void {
    answerInvitation
      .mutateAsync({ invitationId, isAccepted: true })
      .then(() => changeSelection({ mode: role, complexId }), showError);
  }

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('team.offer.declineTitle'),
      message: t('team.offer.declineMessage'),
      confirmLabel: t('team.offer.decline'),
      isDestructive: true,
    });
    if (isConfirmed)
      answerInvitation.mutate({ invitationId, isAccepted: false }, { onError: showError });
  }

  return (
    <Card
      actions={
        <ButtonRow
          buttons={[
            {
              label: t('team.offer.decline'),
              variant: 'tonal',
              isDisabled: answerInvitation.isPending,
              onPress: confirmDecline,
            },
            {
              label: t('team.offer.accept'),
              isDisabled: !canAccept,
              isLoading: answerInvitation.isPending,
              onPress: acceptInvitation,
            },
          ]}
        />
      }
    >
      <ListRow
        icon={ROLE_ICONS[role]}
        title={t('team.offer.title', { complexName })}
        subtitle={describeRole(invitation, t)}
      />
      {!canAccept && <Notice tone="warning" message={t('errors.roleConflict')} />}
    </Card>
  );
}
