import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApartmentResidents } from '@/api/memberships';
import { useFileRequest } from '@/api/requestQueue';
import type { RouteProps } from '@/app/navigation/types';
import {
  EMPTY_REQUEST_FORM,
  RequestFields,
  type RequestFormValues,
} from '@/app/shared/requests/RequestFields';
import { ChoiceChips } from '@/components/ChoiceChips';
import { useDialogs } from '@/components/Dialogs';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { useFormats } from '@/components/formats';
import { formatContact, isEmail } from '@/domain/contact';
import { type CallerRequest, callerRequestSchema } from '@/domain/operations/requests';
import { useDependencies } from '@/lib/dependencies';
import { useComplex } from '@/lib/session';

type CallerValues = RequestFormValues & {
  userId: string | null;
  contactName: string;
  contactPhone: string;
};

export function FileRequestScreen({ route: { params } }: RouteProps<'FileRequest'>): ReactElement {
  const { apartmentId } = params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playHaptic } = useDependencies();
  const { showToast } = useDialogs();
  const complexId = useComplex().id;
  const fileRequest = useFileRequest();
  const residents = useApartmentResidents(apartmentId).data ?? [];
  const form = useSchemaForm<CallerValues, CallerRequest>(callerRequestSchema, {
    ...EMPTY_REQUEST_FORM,
    userId: null,
    contactName: '',
    contactPhone: '',
  });
  const selectedUserId = useWatch({ control: form.control, name: 'userId' });

  const submission = useSubmission(form, async (request) => {
    const { number } = await fileRequest.mutateAsync({ ...request, complexId, apartmentId });
    playHaptic('success');
    showToast(t('requests.caller.filed', { number }));
    navigation.goBack();
  });

  function selectCaller(userId: string | null): void {
    const { userName = '', userContact = '' } =
      residents.find((resident) => resident.userId === userId) ?? {};
    form.setValue('userId', userId);
    form.setValue('contactName', userName, { shouldValidate: userId !== null });
    form.setValue('contactPhone', isEmail(userContact) ? '' : formatContact(userContact));
  }

  return (
    <FormScreen
      title={t('requests.caller.title')}
      subtitle={useFormats().formatAddress(params)}
      submission={submission}
      submitLabel={t('requests.caller.submit')}
    >
      {residents.length > 0 && (
        <FieldFrame label={t('requests.caller.caller')} hint={t('requests.caller.residentHint')}>
          <ChoiceChips<string | null>
            isWrapping
            choices={[
              ...residents.map(({ userId, userName }) => ({ value: userId, label: userName })),
              { value: null, label: t('requests.caller.someoneElse') },
            ]}
            value={selectedUserId}
            onChange={selectCaller}
          />
        </FieldFrame>
      )}
      <TextField
        control={form.control}
        name="contactName"
        label={t('requests.caller.name')}
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="contactPhone"
        label={t('requests.caller.phone')}
        keyboardType="phone-pad"
      />
      <RequestFields control={form.control} />
    </FormScreen>
  );
}
