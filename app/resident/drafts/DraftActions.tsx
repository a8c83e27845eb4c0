import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftQueue } from '@/api/drafts';
import { type ButtonProps, ButtonRow } from '@/components/Button';
import { useDialogs } from '@/components/Dialogs';
import { ErrorNotice } from '@/components/Notice';
import type { Draft } from '@/domain/draft';
import { AppError } from '@/domain/errors';

interface DraftActionsProps {
  draft: Draft;
  /** Omitted when editing cannot make the server accept the draft. */
  onEdit?(): void;
}

/** Why a draft was refused, with Discard and Edit. Draws nothing while the draft waits to be sent. */
export function DraftActions({
  draft: { id, refusal },
  onEdit,
}: DraftActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const queue = useDraftQueue();
  const { askConfirmation, showError } = useDialogs();
  if (!refusal) return null;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('drafts.discardTitle'),
      message: t('drafts.discardMessage'),
      confirmLabel: t('drafts.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await queue.removeDraft(id).catch(showError);
  }

  const buttons: ButtonProps[] = [
    { label: t('drafts.discard'), variant: 'tonal', onPress: confirmDiscard },
  ];
  if (onEdit) buttons.push({ label: t('common.edit'), onPress: onEdit });
  return (
    <>
      <ErrorNotice
        error={new AppError(refusal.reason, `Draft ${id} was refused.`, refusal.params)}
      />
      <ButtonRow buttons={buttons} />
    </>
  );
}
