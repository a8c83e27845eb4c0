import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInboxAction } from '@/app/account/inbox/useInboxAction';
import { useMembershipQueueTab } from '@/app/staff/memberships/MembershipQueue';
import { useReadingQueueTab } from '@/app/staff/meters/ReadingQueue';
import { usePassQueueTab } from '@/app/staff/passes/PassQueue';
import { useRequestQueueTab } from '@/app/staff/requests/RequestQueue';
import { Screen } from '@/components/Screen';
import { TopTabs } from '@/components/TopTabs';
import { useComplex } from '@/lib/session';

export function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabs = [
    useRequestQueueTab(),
    usePassQueueTab(),
    useMembershipQueueTab(),
    useReadingQueueTab(),
  ];
  return (
    <Screen
      title={t('common.tabs.queue')}
      subtitle={useComplex().name}
      actions={[
        {
          icon: 'magnify',
          label: t('common.search'),
          onPress: () => navigation.navigate('RequestSearch'),
        },
        useInboxAction(),
      ]}
    >
      <TopTabs tabs={tabs} />
    </Screen>
  );
}
