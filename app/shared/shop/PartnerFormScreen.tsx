import { useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type PartnerDraft, useSavePartner } from '@/api/partners';
import type { RouteProps } from '@/app/navigation/types';
import { PhotoField } from '@/app/shared/PhotoField';
import { useDialogs } from '@/components/Dialogs';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { Notice } from '@/components/Notice';
import { partnerContentSchema } from '@/domain/operations/shop';
import { getPartnerLogo } from '@/domain/partner';
import { useComplex } from '@/lib/session';

const formSchema = partnerContentSchema.keys({ photos: Joi.array() });

export function PartnerFormScreen({ route }: RouteProps<'PartnerForm'>): ReactElement {
  const { partner } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const savePartner = useSavePartner(partner?.id ?? null);
  const logo = partner && getPartnerLogo(partner);
  const form = useSchemaForm<PartnerDraft>(formSchema, {
    name: partner?.name ?? '',
    description: partner?.description ?? '',
    photos: logo ? [logo] : [],
  });
  const { control } = form;
  const submission = useSubmission(form, async (draft) => {
    await savePartner.mutateAsync(draft);
    showToast(t('common.saved'));
    navigation.goBack();
  });

  return (
    <FormScreen
      title={t(partner ? 'shop.partners.editTitle' : 'shop.partners.createTitle')}
      subtitle={useComplex().name}
      submission={submission}
      submitLabel={t('common.save')}
    >
      <TextField control={control} name="name" label={t('shop.partners.name')} />
      <TextField
        control={control}
        name="description"
        label={t('shop.partners.description')}
        hint={t('shop.partners.descriptionHint')}
      />
      <PhotoField
        control={control}
        name="photos"
        label={t('shop.partners.logo')}
        maximumCount={1}
      />
      {!partner && <Notice tone="info" message={t('shop.partners.inviteHint')} />}
    </FormScreen>
  );
}
