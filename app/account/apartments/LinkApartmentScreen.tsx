import { useNavigation, useNavigationState } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useComplexSearch, useLinkApartment } from '@/api/memberships';
import { PendingInvitations } from '@/app/account/invitations/PendingInvitations';
import { useMoreAction } from '@/app/account/useMoreAction';
import type { RouteProps } from '@/app/navigation/types';
import { useDialogs } from '@/components/Dialogs';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerBox } from '@/components/form/PickerBox';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { linkApartmentContract } from '@/domain/operations/memberships';
import { useDependencies } from '@/lib/dependencies';
import { useSession } from '@/lib/session';

export function LinkApartmentScreen({ route }: RouteProps<'LinkApartment'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.name === 'LinkApartment');
  const { showToast } = useDialogs();
  const { playHaptic } = useDependencies();
  const session = useSession();
  const moreAction = useMoreAction();
  const linkApartment = useLinkApartment();
  const form = useSchemaForm(linkApartmentContract.schema, {
    complexId: '',
    building: '',
    number: '',
    accountNumber: '',
  });

  const complexes = useComplexSearch('').data;
  const complex =
    route.params?.complex ??
    session.complex ??
    (complexes?.length === 1 ? complexes[0] : undefined);
  useEffect(
    () => complex && form.setValue('complexId', complex.id, { shouldValidate: true }),
    [form, complex],
  );

  const submission = useSubmission(form, async (input) => {
    await linkApartment.mutateAsync(input);
    playHaptic('success');
    showToast(t('memberships.link.sent'));
    // As the first screen, it is replaced when the membership arrives.
    if (!isFirstScreen) navigation.goBack();
  });

  const [latestMembership] = session.memberships;
  const complexError = form.formState.errors.complexId?.message;
  return (
    <FormScreen
      title={t('memberships.link.title')}
      actions={isFirstScreen ? [moreAction] : []}
      submission={submission}
      submitLabel={t('memberships.link.submit')}
    >
      <PendingInvitations />
      {latestMembership?.status === 'rejected' && (
        <Notice
          tone="error"
          title={t('memberships.rejectedTitle', { address: latestMembership })}
          message={t('memberships.rejectionReason', { reason: latestMembership.rejectionReason })}
        />
      )}
      <Text isSecondary>{t('memberships.link.intro')}</Text>
      <FieldFrame label={t('memberships.link.complex')} error={complexError}>
        <PickerBox
          label={t('memberships.link.complex')}
          icon="home-city-outline"
          text={complex?.name ?? null}
          placeholder={t('memberships.link.chooseComplex')}
          hasError={Boolean(complexError)}
          onPress={() => navigation.navigate('ChooseComplex')}
        />
      </FieldFrame>
      <Row style={{ alignItems: 'flex-start' }}>
        <Column isExpanded>
          <TextField
            control={form.control}
            name="building"
            label={t('memberships.link.building')}
            autoCorrect={false}
            autoCapitalize="none"
          />
        </Column>
        <Column isExpanded>
          <TextField
            control={form.control}
            name="number"
            label={t('memberships.link.number')}
            autoCorrect={false}
            autoCapitalize="none"
          />
        </Column>
      </Row>
      <TextField
        control={form.control}
        name="accountNumber"
        label={t('memberships.link.accountNumber')}
        hint={t('memberships.link.accountHint')}
        autoCorrect={false}
        autoCapitalize="characters"
      />
    </FormScreen>
  );
}
