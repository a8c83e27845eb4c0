import { StackActions, useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSendForm } from '@/app/resident/drafts/useSendForm';
import { PhotoField } from '@/app/shared/PhotoField';
import { RequestFields, type RequestFormValues } from '@/app/shared/requests/RequestFields';
import { useResidenceLabel } from '@/app/shared/useResidenceLabel';
import { FormScreen } from '@/components/form/FormScreen';
import { type SchemaForm, useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { type RequestContent, requestContentSchema } from '@/domain/operations/requests';
import type { PhotoContent } from '@/domain/photo';
import { MAXIMUM_REQUEST_PHOTO_COUNT } from '@/domain/request';
import { useMembership } from '@/lib/session';

import { EmergencyAdvice } from './EmergencyAdvice';

type Values = RequestFormValues & { photos: PhotoContent[] };
type Form = SchemaForm<Values, RequestContent & { photos: PhotoContent[] }>;

interface RequestFormProps {
  form: Form;
  confirmsDiscard: boolean;
  /** Called once the request is in the draft queue. */
  onQueued(): Promise<void>;
}

const formSchema = requestContentSchema.keys({ photos: Joi.array() });

export function useRequestForm(defaultValues: Values): Form {
  return useSchemaForm(formSchema, defaultValues);
}

export function RequestForm({ form, confirmsDiscard, onQueued }: RequestFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apartmentId } = useMembership();
  const sendForm = useSendForm();
  const isEmergency = useWatch({ control: form.control, name: 'isEmergency' });

  const submission = useSubmission(form, async ({ photos, ...request }) => {
    await sendForm({ kind: 'request', apartmentId, request }, photos);
    await onQueued();
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Requests', params: { screen: 'ManagementRequests' } }),
    );
  });

  return (
    <FormScreen
      title={t('requests.form.title')}
      subtitle={useResidenceLabel()}
      submission={submission}
      submitLabel={t('requests.form.submit')}
      confirmsDiscard={confirmsDiscard}
    >
      <RequestFields
        control={form.control}
        photoField={
          <PhotoField
            control={form.control}
            name="photos"
            label={t('requests.form.photos', { limit: MAXIMUM_REQUEST_PHOTO_COUNT })}
            maximumCount={MAXIMUM_REQUEST_PHOTO_COUNT}
          />
        }
      />
      {isEmergency && <EmergencyAdvice />}
    </FormScreen>
  );
}
