import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '@/api/push';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useDependencies } from '@/lib/dependencies';

/** Shown while notifications are refused. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useDependencies();
  if (useNotificationPermission() !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t('inbox.refusedTitle')}
      message={t('inbox.refusedMessage')}
    >
      <Button isCompact label={t('inbox.openSettings')} onPress={links.openSettings} />
    </Notice>
  );
}
