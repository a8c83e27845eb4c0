import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewsFeed } from '@/app/resident/news/NewsFeed';
import { Notice } from '@/components/Notice';

import { ApartmentScreen } from './ApartmentScreen';

export function PendingHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ApartmentScreen
      actions={[
        {
          icon: 'account-circle-outline',
          label: t('common.tabs.more'),
          onPress: () => navigation.navigate('More'),
        },
      ]}
    >
      <NewsFeed
        header={
          <Notice
            tone="warning"
            icon="clock-outline"
            title={t('memberships.pendingTitle')}
            message={t('memberships.pendingMessage')}
          />
        }
      />
    </ApartmentScreen>
  );
}
