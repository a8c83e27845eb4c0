import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconButtonProps } from '@/components/IconButton';

/** Opens More from the app bar, in a navigator without tabs. */
export function useMoreAction(): IconButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    icon: 'account-circle-outline',
    label: t('common.tabs.more'),
    onPress: () => navigation.navigate('More'),
  };
}
