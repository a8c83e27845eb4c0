import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup } from '@/components/MenuGroup';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { formatContact } from '@/domain/contact';
import { useSession } from '@/lib/session';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { user } = useSession();
  return (
    <Screen title={t('accounts.more.profile')}>
      <ScrollContent>
        <MenuGroup
          items={[
            {
              icon: 'account-outline',
              title: t('accounts.name'),
              subtitle: user.name,
              onPress: () => navigate('ChangeName'),
            },
            {
              icon: 'phone-outline',
              title: t('accounts.profile.phone'),
              subtitle: formatContact(user.phone ?? t('common.notSet')),
              onPress: () => navigate('ChangeContact', { field: 'phone' }),
            },
            {
              icon: 'email-outline',
              title: t('accounts.profile.email'),
              subtitle: user.email ?? t('common.notSet'),
              onPress: () => navigate('ChangeContact', { field: 'email' }),
            },
            {
              icon: 'lock-outline',
              title: t('accounts.profile.changePassword'),
              onPress: () => navigate('ChangePassword'),
            },
          ]}
        />
        <MenuGroup
          items={[
            {
              icon: 'trash-can-outline',
              tone: 'error',
              title: t('accounts.deletion.title'),
              onPress: () => navigate('DeleteAccount'),
            },
          ]}
        />
      </ScrollContent>
    </Screen>
  );
}
