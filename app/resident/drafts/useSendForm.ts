import { useTranslation } from 'react-i18next';

import { useDraftQueue } from '@/api/drafts';
import { useDialogs } from '@/components/Dialogs';
import type { DraftContent } from '@/domain/draft';
import type { PhotoContent } from '@/domain/photo';
import { useDependencies } from '@/lib/dependencies';
import { useIsOnline } from '@/lib/useIsOnline';

/** Puts a form into the draft queue, and offline says that it will be sent later. */
export function useSendForm(): (content: DraftContent, photos: PhotoContent[]) => Promise<void> {
  const { t } = useTranslation();
  const queue = useDraftQueue();
  const isOnline = useIsOnline();
  const { playHaptic } = useDependencies();
  const { showToast } = useDialogs();
  return async (content, photos) => {
    await queue.addDraft(content, photos);
    playHaptic('success');
    if (!isOnline) showToast(t('drafts.queued'));
  };
}
