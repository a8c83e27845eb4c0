import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePinnedAlerts } from '@/api/news';
import { useOpenRequestCount } from '@/api/requests';
import { useActiveVoteCount } from '@/api/votes';
import { useInboxAction } from '@/app/account/inbox/useInboxAction';
import { NewsFeed } from '@/app/resident/news/NewsFeed';
import { AmountDue } from '@/app/resident/payments/AmountDue';
import { Card } from '@/components/Card';
import { IconGrid } from '@/components/IconGrid';
import { SummaryTiles } from '@/components/SummaryTiles';
import { useIsViewportShort } from '@/components/useIsViewportShort';

import { ApartmentScreen } from './ApartmentScreen';
import { useSharedShortcuts } from './useSharedShortcuts';

export function HomeScreen(): ReactElement {
  // A fixed summary would leave a short viewport little room for the news.
  const isSummaryScrolling = useIsViewportShort();
  return (
    <ApartmentScreen actions={[useInboxAction()]} band={!isSummaryScrolling && <HomeSummary />}>
      <NewsFeed band={isSummaryScrolling && <HomeSummary />} header={<HomeShortcuts />} />
    </ApartmentScreen>
  );
}

function HomeSummary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alerts = usePinnedAlerts().data;
  const unreadAlerts = alerts?.filter((alert) => !alert.isRead);
  const firstAlert = unreadAlerts?.[0] ?? alerts?.[0];
  const requestCount = useOpenRequestCount();
  const voteCount = useActiveVoteCount();
  return (
    <>
      <AmountDue />
      <SummaryTiles
        tiles={[
          {
            value: unreadAlerts?.length,
            label: t('home.unreadAlerts', { count: unreadAlerts?.length ?? 0 }),
            onPress:
              firstAlert &&
              (() =>
                navigation.navigate('PostDetail', {
                  postId: firstAlert.id,
                  listedPost: firstAlert,
                })),
          },
          {
            value: requestCount,
            label: t('home.openRequests', { count: requestCount ?? 0 }),
            onPress: () => navigation.navigate('Tabs', { screen: 'Requests' }),
          },
          {
            value: voteCount,
            label: t('home.activeVotes', { count: voteCount ?? 0 }),
            onPress: () => navigation.navigate('Votes'),
          },
        ]}
      />
    </>
  );
}

function HomeShortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shortcuts = useSharedShortcuts();
  return (
    <Card>
      <IconGrid
        items={[
          {
            icon: 'wrench-outline',
            label: t('home.newRequest'),
            onPress: () => navigation.navigate('NewRequest'),
          },
          shortcuts.meters,
          {
            icon: 'qrcode',
            label: t('home.newPass'),
            onPress: () => navigation.navigate('NewPass'),
          },
          shortcuts.votes,
        ]}
      />
    </Card>
  );
}
