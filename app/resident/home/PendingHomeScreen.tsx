import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInboxAction } from '@/app/account/inbox/useInboxAction';
import { PendingInvitations } from '@/app/account/invitations/PendingInvitations';
import { useMoreAction } from '@/app/account/useMoreAction';
import { NewsFeed } from '@/app/resident/news/NewsFeed';
import { MenuGroup } from '@/components/MenuGroup';
import { Notice } from '@/components/Notice';

import { ApartmentScreen } from './ApartmentScreen';

export function PendingHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ApartmentScreen actions={[useInboxAction(), useMoreAction()]}>
      <NewsFeed
        header={
          <>
            <Notice
              tone="warning"
              icon="clock-outline"
              title={t('memberships.pendingTitle')}
              message={t('memberships.pendingMessage')}
            />
            <PendingInvitations />
            <MenuGroup
              items={[
                {
                  icon: 'phone-outline',
                  title: t('accounts.more.contacts'),
                  onPress: () => navigation.navigate('ComplexContacts'),
                },
              ]}
            />
          </>
        }
      />
    </ApartmentScreen>
  );
}
