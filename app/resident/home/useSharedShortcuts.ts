import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnsubmittedMeterCount } from '@/api/meters';
import { useUnansweredVoteCount } from '@/api/votes';
import type { IconGridItem } from '@/components/IconGrid';

/** The shortcuts that Home and Services share. A badge counts what the resident has yet to do. */
export function useSharedShortcuts(): Record<'meters' | 'votes', IconGridItem> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    meters: {
      icon: 'gauge',
      label: t('home.meters'),
      badgeCount: useUnsubmittedMeterCount(),
      onPress: () => navigation.navigate('Meters'),
    },
    votes: {
      icon: 'vote-outline',
      label: t('home.votes'),
      badgeCount: useUnansweredVoteCount(),
      onPress: () => navigation.navigate('Votes'),
    },
  };
}
