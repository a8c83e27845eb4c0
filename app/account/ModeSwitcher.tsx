import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { MenuGroup, type MenuItem } from '@/components/MenuGroup';
import { Text } from '@/components/Text';
import type { Role } from '@/domain/user';
import { useSession } from '@/lib/session';

const ROLE_ICONS: Record<Role, IconName> = {
  resident: 'home-outline',
  staff: 'briefcase-outline',
  guard: 'shield-account-outline',
  partner: 'storefront-outline',
};

/** For a user with a role: one row for each complex where it holds, and one for being a resident. */
export function ModeSwitcher(): ReactElement | null {
  const { t } = useTranslation();
  const { user, mode, complex, complexes, changeSelection } = useSession();
  if (user.role === 'resident') return null;

  const roleItems = complexes
    .filter(({ id }) => user.roleComplexIds.includes(id))
    .map<MenuItem>(({ id, name }) => ({
      icon: ROLE_ICONS[user.role],
      title: t(`common.roles.${user.role}`),
      subtitle: name,
      isSelected: mode === user.role && complex?.id === id,
      onPress: () => changeSelection({ mode: user.role, complexId: id }),
    }));
  return (
    <>
      <Text variant="section">{t('accounts.more.mode')}</Text>
      <MenuGroup
        items={[
          ...roleItems,
          {
            icon: ROLE_ICONS.resident,
            title: t('common.roles.resident'),
            isSelected: mode === 'resident',
            onPress: () => changeSelection({ mode: 'resident' }),
          },
        ]}
      />
    </>
  );
}
