import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmContact } from '@/api/accounts';
import { CodeForm } from '@/app/auth/CodeForm';
import type { RouteProps } from '@/app/navigation/types';
import { useDialogs } from '@/components/Dialogs';

export function ContactCodeScreen({ route }: RouteProps<'ContactCode'>): ReactElement {
  const { codeRequest } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const confirmContact = useConfirmContact();

  async function confirmCode(code: string): Promise<void> {
    await confirmContact.mutateAsync({ contact: codeRequest.contact, code });
    showToast(t('accounts.profile.contactSaved'));
    navigation.navigate('Profile', undefined, { pop: true });
  }

  return <CodeForm codeRequest={codeRequest} onSubmit={confirmCode} />;
}
