import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInbox, useMarkInboxRead } from '@/api/notifications';
import { Card } from '@/components/Card';
import { useFormats } from '@/components/formats';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { UnreadDot } from '@/components/UnreadDot';
import type { Notification, NotificationKind } from '@/domain/notification';
import { useSession } from '@/lib/session';
import { renderNotification } from '@/locales/renderNotification';

import { useOpenMessage } from './openMessage';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  alerts: 'alert-outline',
  bills: 'wallet-outline',
  requests: 'clipboard-text-outline',
  meters: 'gauge',
  votes: 'vote-outline',
  passes: 'qrcode',
  account: 'home-account',
};

/** An alert's message opens the whole post. */
const ALERT_LINE_COUNT = 3;

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  const { inboxReadAt } = useSession().user;
  const inbox = useInbox();
  const { mutate: markInboxRead } = useMarkInboxRead();
  // Messages keep their unread dot for this visit, although they are marked read at once.
  const [previousReadAt] = useState(inboxReadAt);
  const newestCreatedAt = inbox.data?.[0]?.createdAt ?? 0;
  useEffect(() => {
    if (newestCreatedAt > previousReadAt) markInboxRead({});
  }, [markInboxRead, newestCreatedAt, previousReadAt]);

  return (
    <Screen
      title={t('inbox.title')}
      actions={[
        {
          icon: 'cog-outline',
          label: t('accounts.more.notifications'),
          onPress: () => navigation.navigate('NotificationSettings'),
        },
      ]}
    >
      <RecordList
        list={inbox}
        getSectionTitle={({ createdAt }) => formatDate(createdAt)}
        renderItem={(notification) => (
          <MessageCard
            notification={notification}
            isNew={notification.createdAt > previousReadAt}
          />
        )}
        empty={{ icon: 'bell-outline', title: t('inbox.empty'), message: t('inbox.emptyHint') }}
      />
    </Screen>
  );
}

function MessageCard({
  notification,
  isNew,
}: {
  notification: Notification;
  isNew: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTime, timezone } = useFormats();
  const openMessage = useOpenMessage();
  const complex = useSession().complexes.find(({ id }) => id === notification.complexId);
  const isAlert = notification.kind === 'alerts';
  const { title, body } = renderNotification(notification, t, complex?.timezone ?? timezone);
  return (
    <Card onPress={() => openMessage(notification)}>
      <ListRow
        icon={KIND_ICONS[notification.kind]}
        tone={isAlert ? 'error' : undefined}
        title={title}
      />
      <Text numberOfLines={isAlert ? ALERT_LINE_COUNT : undefined}>{body}</Text>
      <Row gap={6}>
        {isNew && <UnreadDot label={t('inbox.new')} isAlert={isAlert} />}
        <Text variant="caption" isSecondary>
          {formatTime(notification.createdAt)}
        </Text>
      </Row>
    </Card>
  );
}
