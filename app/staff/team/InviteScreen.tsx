import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useInviteMember, useTeam } from '@/api/team';
import { Button } from '@/components/Button';
import { useDialogs } from '@/components/Dialogs';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { Notice } from '@/components/Notice';
import { RetryNotice } from '@/components/RetryNotice';
import { Skeleton } from '@/components/Skeleton';
import { TEAM_ROLES } from '@/domain/invitation';
import { type InvitationDetails, invitationDetailsSchema } from '@/domain/operations/team';
import { useDependencies } from '@/lib/dependencies';
import { useComplex } from '@/lib/session';

import { ROLE_ICONS } from './roleText';

export function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playHaptic } = useDependencies();
  const { showToast } = useDialogs();
  const complex = useComplex();
  const remoteTeam = useTeam();
  const { data: team, error, refresh } = remoteTeam;
  const inviteMember = useInviteMember();
  // The role with the least access is the default.
  const form = useSchemaForm<InvitationDetails>(invitationDetailsSchema, {
    contact: '',
    role: 'guard',
    partnerId: null,
  });
  const role = useWatch({ control: form.control, name: 'role' });
  const submission = useSubmission(
    form,
    async (details) => {
      await inviteMember.mutateAsync({ ...details, complexId: complex.id });
      playHaptic('success');
      showToast(t('team.form.invited'));
      navigation.goBack();
    },
    { alreadyInTeam: 'contact' },
  );
  useEffect(() => form.setValue('partnerId', null), [form, role]);
  // A partner may have been added on the Partners screen.
  useEffect(() => navigation.addListener('focus', () => void refresh()), [navigation, refresh]);

  return (
    <FormScreen
      title={t('team.form.title')}
      subtitle={complex.name}
      submission={submission}
      submitLabel={t('team.form.send')}
    >
      <TextField
        control={form.control}
        name="contact"
        label={t('team.form.contact')}
        hint={t('team.form.contactHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChoiceField
        control={form.control}
        name="role"
        label={t('team.form.role')}
        hint={t(`team.form.roleHints.${role}`)}
        choices={TEAM_ROLES.map((value) => ({
          value,
          label: t(`common.roles.${value}`),
          icon: ROLE_ICONS[value],
        }))}
      />
      {role === 'partner' && (
        <>
          <ChoiceField
            control={form.control}
            name="partnerId"
            label={t('team.form.partner')}
            choices={team?.partners.map(({ id, name }) => ({ value: id, label: name })) ?? []}
          />
          {!team && !error && <Skeleton cardCount={1} />}
          <RetryNotice remote={remoteTeam} message={t('team.form.partnersMissing')} />
          {team?.partners.length === 0 && (
            <Notice tone="info" message={t('team.form.noPartners')}>
              <Button
                isCompact
                label={t('home.manage.partners')}
                onPress={() => navigation.navigate('StaffPartners')}
              />
            </Notice>
          )}
        </>
      )}
    </FormScreen>
  );
}
