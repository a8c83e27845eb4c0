import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeName } from '@/api/accounts';
import { NameField } from '@/app/auth/fields';
import { useDialogs } from '@/components/Dialogs';
import { FormScreen } from '@/components/form/FormScreen';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { changeNameContract } from '@/domain/operations/accounts';
import { useSession } from '@/lib/session';

export function ChangeNameScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const changeName = useChangeName();
  const form = useSchemaForm(changeNameContract.schema, { name: useSession().user.name });
  const submission = useSubmission(form, async (input) => {
    await changeName.mutateAsync(input);
    showToast(t('common.saved'));
    navigation.goBack();
  });
  return (
    <FormScreen
      title={t('accounts.profile.changeName')}
      submission={submission}
      submitLabel={t('common.save')}
    >
      <NameField control={form.control} />
    </FormScreen>
  );
}
