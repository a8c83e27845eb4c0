import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/components/formats';
import { MenuGroup, type MenuItem } from '@/components/MenuGroup';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatContact } from '@/domain/contact';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/language';
import { useDependencies } from '@/lib/dependencies';
import { useSession } from '@/lib/session';

import { PermissionBanner } from './inbox/PermissionBanner';
import { useInboxAction } from './inbox/useInboxAction';
import { PendingInvitations } from './invitations/PendingInvitations';
import { ModeSwitcher } from './ModeSwitcher';
import { SignOutButton } from './SignOutButton';

export function MoreScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const { navigate } = useNavigation();
  const { device } = useDependencies();
  const { user, complex, membership } = useSession();
  const { language, formatAddress } = useFormats();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const contactItems: MenuItem[] = complex
    ? [
        {
          icon: 'phone-outline',
          title: t('accounts.more.contacts'),
          onPress: () => navigate('ComplexContacts'),
        },
      ]
    : [];

  return (
    <Screen title={t('common.tabs.more')} subtitle={complex?.name} actions={[useInboxAction()]}>
      <ScrollContent>
        <PermissionBanner />
        <PendingInvitations />
        <MenuGroup
          items={[
            {
              icon: 'account-outline',
              title: user.name,
              subtitle: formatContact(user.phone ?? user.email ?? ''),
              onPress: () => navigate('Profile'),
            },
            {
              icon: 'home-city-outline',
              title: t('accounts.more.apartments'),
              subtitle: membership ? formatAddress(membership) : undefined,
              onPress: () => navigate('OwnApartments'),
            },
          ]}
        />
        <ModeSwitcher />
        <MenuGroup
          items={[
            {
              icon: 'bell-cog-outline',
              title: t('accounts.more.notifications'),
              onPress: () => navigate('NotificationSettings'),
            },
            {
              icon: 'translate',
              title: t('accounts.more.language'),
              subtitle: LANGUAGE_NAMES[language],
              onPress: () => setIsChoosingLanguage(true),
            },
          ]}
        />
        <MenuGroup
          items={[
            ...contactItems,
            {
              icon: 'message-text-outline',
              title: t('accounts.more.feedback'),
              onPress: () => navigate('Feedback'),
            },
            {
              icon: 'shield-lock-outline',
              title: t('privacy.title'),
              onPress: () => navigate('Privacy'),
            },
          ]}
        />
        <SignOutButton />
        <Text variant="caption" isSecondary isCentered>
          {t('accounts.more.version', { version: device.appVersion })}
        </Text>
      </ScrollContent>
      {isChoosingLanguage && (
        <Sheet title={t('accounts.more.language')} onClose={() => setIsChoosingLanguage(false)}>
          <MenuGroup
            items={LANGUAGES.map((code) => ({
              title: LANGUAGE_NAMES[code],
              isSelected: code === language,
              onPress() {
                setIsChoosingLanguage(false);
                void i18n.changeLanguage(code);
              },
            }))}
          />
        </Sheet>
      )}
    </Screen>
  );
}
