import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveMutedKinds } from '@/api/notifications';
import { Card } from '@/components/Card';
import { useDialogs } from '@/components/Dialogs';
import { SwitchRow } from '@/components/form/SwitchField';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { NOTIFICATION_KINDS, type NotificationKind } from '@/domain/notification';
import { useSession } from '@/lib/session';
import { useIsOnline } from '@/lib/useIsOnline';

import { PermissionBanner } from './PermissionBanner';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useDialogs();
  const isOnline = useIsOnline();
  const saveMutedKinds = useSaveMutedKinds();
  const [mutedKinds, setMutedKinds] = useState(useSession().user.mutedNotificationKinds);

  function changeKind(kind: NotificationKind, isEnabled: boolean): void {
    // An offline write would be lost if the app were closed before the connection returned.
    if (!isOnline) return showToast(t('errors.offline'));
    const nextKinds = isEnabled
      ? mutedKinds.filter((other) => other !== kind)
      : [...mutedKinds, kind];
    setMutedKinds(nextKinds);
    return saveMutedKinds(nextKinds);
  }

  return (
    <Screen title={t('accounts.more.notifications')}>
      <ScrollContent>
        <PermissionBanner />
        <Card>
          {NOTIFICATION_KINDS.map((kind) => (
            <SwitchRow
              key={kind}
              label={t(`inbox.kinds.${kind}`)}
              value={!mutedKinds.includes(kind)}
              onChange={(isEnabled) => changeKind(kind, isEnabled)}
            />
          ))}
        </Card>
        <Text variant="caption" isSecondary>
          {t('inbox.settingsHint')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
