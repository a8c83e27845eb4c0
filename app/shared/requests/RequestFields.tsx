import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/app/shared/DateTimeField';
import { ChoiceField } from '@/components/form/ChoiceField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import type { RequestContent } from '@/domain/operations/requests';
import { REQUEST_CATEGORIES, type RequestCategory } from '@/domain/request';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { CATEGORY_ICONS } from './appearance';

export type RequestFormValues = Omit<RequestContent, 'category'> & {
  category: RequestCategory | null;
};

export const EMPTY_REQUEST_FORM: RequestFormValues = {
  category: null,
  description: '',
  preferredTime: null,
  isEmergency: false,
};

interface RequestFieldsProps<Values extends RequestFormValues, Output> {
  control: Control<Values, unknown, Output>;
  photoField?: ReactElement;
}

/** The fields that a resident's form and a dispatcher's form share. */
export function RequestFields<Values extends RequestFormValues, Output>(
  props: RequestFieldsProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  // `Control` is invariant in its values, although these fields exist in every `Values`.
  const control = props.control as unknown as Control<RequestFormValues>;
  return (
    <>
      <ChoiceField
        control={control}
        name="category"
        label={t('requests.form.category')}
        choices={REQUEST_CATEGORIES.map((category) => ({
          value: category,
          label: t(`requests.categories.${category}`),
          icon: CATEGORY_ICONS[category],
        }))}
      />
      <TextField
        control={control}
        name="description"
        label={t('requests.form.description')}
        placeholder={t('requests.form.descriptionPlaceholder')}
        multiline
      />
      {props.photoField}
      <DateTimeField
        control={control}
        name="preferredTime"
        label={t('requests.form.preferredTime')}
        emptyText={t('requests.form.anyTime')}
        minimum={useCurrentTime()}
      />
      <SwitchField
        control={control}
        name="isEmergency"
        label={t('requests.emergency')}
        hint={t('requests.form.isEmergencyHint')}
      />
    </>
  );
}
