import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { hasReason } from '@/domain/errors';
import type { RemoteData } from '@/domain/remoteData';
import { usePalette } from '@/styles/theme';

import { describeError } from './describeError';
import { EmptyState } from './EmptyState';
import { useFormats } from './formats';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

/** What stands in for data that is not there: a skeleton while it loads, or the error with Retry. */
export function MissingData({ remote }: { remote: RemoteData<unknown> }): ReactElement {
  const { t } = useTranslation();
  if (!remote.error) return <Skeleton />;
  return (
    <EmptyState
      icon={hasReason(remote.error, 'offline') ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="neutral"
      title={t('common.loadFailed')}
      message={describeError(remote.error, t)}
      action={{ label: t('common.retry'), onPress: remote.refresh }}
    />
  );
}

/** "No connection · last updated 09:41", above cached data that could not be refreshed. */
export function StaleDataNote({ remote }: { remote: RemoteData<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatTime } = useFormats();
  if (!remote.error || remote.data === undefined) return null;
  const cause = hasReason(remote.error, 'offline') ? t('errors.offline') : t('common.notRefreshed');
  const { updatedAt } = remote;
  const time =
    formatDate(updatedAt) === t('common.today') ? formatTime(updatedAt) : formatDateTime(updatedAt);
  // `updatedAt` is 0 for a tapped row whose own query has never been answered.
  const detail = updatedAt === 0 ? undefined : t('common.lastUpdated', { time });
  return <Notice tone="neutral" icon="cloud-off-outline" message={cause} detail={detail} />;
}

export function useRefreshControl(
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  function handleRefresh(): void {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[palette.band]}
      tintColor={palette.secondaryText}
    />
  );
}
