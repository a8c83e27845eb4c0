import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/form/FormScreen';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { codeSchema, type RequestCodeInput } from '@/domain/operations/accounts';

import { CODE_ERROR_FIELDS, CodeEntry } from './CodeEntry';

const formSchema = Joi.object({ code: codeSchema });

/** A screen that takes only a code, and sends it as soon as it is complete. */
export function CodeForm({
  codeRequest,
  onSubmit,
}: {
  codeRequest: RequestCodeInput;
  onSubmit(code: string): Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(formSchema, { code: '' });
  const submission = useSubmission(form, ({ code }) => onSubmit(code), CODE_ERROR_FIELDS);
  return (
    <FormScreen
      title={t('accounts.code.title')}
      submission={submission}
      submitLabel={t('accounts.code.confirm')}
      confirmsDiscard={false}
    >
      <CodeEntry
        control={form.control}
        codeRequest={codeRequest}
        onComplete={submission.submitForm}
      />
    </FormScreen>
  );
}
