import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadCount } from '@/api/notifications';
import type { IconButtonProps } from '@/components/IconButton';

/** The bell of an app bar. */
export function useInboxAction(): IconButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    icon: 'bell-outline',
    label: t('inbox.title'),
    badgeCount: useUnreadCount(),
    onPress: () => navigation.navigate('Inbox'),
  };
}
