import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelInvitation, useRemoveMember, useTeam } from '@/api/team';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useDialogs } from '@/components/Dialogs';
import { Fab } from '@/components/Fab';
import { useFormats } from '@/components/formats';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { formatContact } from '@/domain/contact';
import type { ListedInvitation, TeamMember } from '@/domain/operations/team';
import { getDay } from '@/domain/time';
import { useComplex, useSession } from '@/lib/session';

import { describeRole, ROLE_ICONS } from './roleText';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const team = useTeam();
  const staffCount = team.data?.members.filter(({ role }) => role === 'staff').length;
  return (
    <Screen title={t('team.title')} subtitle={useComplex().name}>
      <RecordList<TeamMember | ListedInvitation>
        hasFab
        list={{ ...team, data: team.data && [...team.data.invitations, ...team.data.members] }}
        getSectionTitle={(item) =>
          t('name' in item ? `team.sections.${item.role}` : 'team.sections.invited')
        }
        renderItem={(item) =>
          'name' in item ? (
            <MemberCard member={item} isRemovable={item.role !== 'staff' || staffCount !== 1} />
          ) : (
            <InvitationCard invitation={item} />
          )
        }
        empty={{
          icon: 'account-group-outline',
          title: t('team.empty'),
          message: t('team.emptyHint'),
        }}
      />
      <Fab label={t('team.invite')} onPress={() => navigate('Invite')} />
    </Screen>
  );
}

function MemberCard({
  member,
  isRemovable,
}: {
  member: TeamMember;
  isRemovable: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation, showError, showToast } = useDialogs();
  const complexId = useComplex().id;
  const isCaller = useSession().user.id === member.id;
  const removeMember = useRemoveMember();
  const { id: userId, name, role, contact, partnerName } = member;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('team.removeTitle'),
      message: isCaller ? t('team.removeSelfMessage') : t('team.removeMessage', { name }),
      confirmLabel: t('team.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember
      .mutateAsync({ complexId, userId })
      .then(() => showToast(t('team.removed')), showError);
  }

  return (
    <Card>
      <Row gap={0}>
        <Column isExpanded>
          <ListRow
            icon={ROLE_ICONS[role]}
            title={isCaller ? t('team.you', { name }) : name}
            subtitle={[partnerName, formatContact(contact)].filter(Boolean).join('\n')}
          />
        </Column>
        {isRemovable && (
          <IconButton
            icon="account-remove-outline"
            label={`${t('team.remove')}: ${name}`}
            isDisabled={removeMember.isPending}
            onPress={confirmRemoval}
          />
        )}
      </Row>
    </Card>
  );
}

function InvitationCard({ invitation }: { invitation: ListedInvitation }): ReactElement {
  const { t } = useTranslation();
  const { showError, showToast } = useDialogs();
  const { formatDay, timezone } = useFormats();
  const cancelInvitation = useCancelInvitation();
  const { id: invitationId, complexId, contact, expiresAt, isDelivered } = invitation;
  return (
    <Card
      actions={
        <Button
          isCompact
          variant="tonal"
          label={t('team.cancelInvitation')}
          isLoading={cancelInvitation.isPending}
          onPress={() =>
            cancelInvitation
              .mutateAsync({ complexId, invitationId })
              .then(() => showToast(t('team.invitationCancelled')), showError)
          }
        />
      }
    >
      <ListRow
        icon="email-fast-outline"
        tone="warning"
        title={describeRole(invitation, t)}
        subtitle={`${formatContact(contact)}\n${t('team.validUntil', { day: formatDay(getDay(expiresAt, timezone)) })}`}
      />
      {!isDelivered && <Notice tone="warning" message={t('team.notDelivered')} />}
    </Card>
  );
}
