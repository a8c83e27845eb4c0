import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RemoteData } from '@/domain/remoteData';

import { Button } from './Button';
import { Notice } from './Notice';

/** Stands in for a part of a screen whose query failed. Draws nothing while `remote` loads or has data. */
export function RetryNotice({
  remote,
  message,
}: {
  remote: RemoteData<unknown>;
  message: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!remote.error || remote.data !== undefined) return null;
  return (
    <Notice tone="neutral" message={message}>
      <Button isCompact variant="text" label={t('common.retry')} onPress={remote.refresh} />
    </Notice>
  );
}
