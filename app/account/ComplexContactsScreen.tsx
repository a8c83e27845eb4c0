import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { useDialogs } from '@/components/Dialogs';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { MenuGroup, type MenuItem } from '@/components/MenuGroup';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { formatContact } from '@/domain/contact';
import { useDependencies } from '@/lib/dependencies';
import { useComplex } from '@/lib/session';

export function ComplexContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const { showError } = useDialogs();
  const { name, emergencyPhone, phone, email, address, officeHours } = useComplex();

  const items: MenuItem[] = [];
  if (emergencyPhone)
    items.push({
      icon: 'phone-alert-outline',
      tone: 'error',
      title: formatContact(emergencyPhone),
      subtitle: t('accounts.contacts.emergency'),
      onPress: () => links.callPhone(emergencyPhone).catch(showError),
    });
  if (phone)
    items.push({
      icon: 'phone-outline',
      title: formatContact(phone),
      subtitle: t('accounts.contacts.office'),
      onPress: () => links.callPhone(phone).catch(showError),
    });
  if (email)
    items.push({
      icon: 'email-outline',
      title: t('accounts.profile.email'),
      subtitle: email,
      onPress: () => links.composeEmail(email).catch(showError),
    });
  const hasOffice = address !== '' || officeHours !== '';

  return (
    <Screen title={t('accounts.more.contacts')} subtitle={name}>
      <ScrollContent>
        {items.length > 0 && <MenuGroup items={items} />}
        {hasOffice && (
          <Card>
            {address !== '' && (
              <ListRow
                icon="map-marker-outline"
                title={address}
                subtitle={t('accounts.contacts.address')}
              />
            )}
            {officeHours !== '' && (
              <ListRow
                icon="clock-outline"
                title={officeHours}
                subtitle={t('accounts.contacts.officeHours')}
              />
            )}
          </Card>
        )}
        {items.length === 0 && !hasOffice && (
          <EmptyState
            icon="phone-outline"
            title={t('accounts.contacts.empty')}
            message={t('accounts.contacts.emptyHint')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
