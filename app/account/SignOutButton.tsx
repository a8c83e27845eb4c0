import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsentDraftCount } from '@/api/drafts';
import { useSignOut } from '@/api/sessionLifecycle';
import { Button } from '@/components/Button';
import { useDialogs } from '@/components/Dialogs';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation, showError } = useDialogs();
  const signOut = useSignOut();
  const draftCount = useUnsentDraftCount();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const message =
      draftCount > 0
        ? t('accounts.more.signOutDrafts', { count: draftCount })
        : t('accounts.more.signOutMessage');
    const isConfirmed = await askConfirmation({
      title: t('accounts.more.signOutTitle'),
      message,
      confirmLabel: t('common.signOut'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsSigningOut(true);
    await signOut().catch(showError);
    setIsSigningOut(false);
  }

  return (
    <Button
      variant="danger"
      icon="logout"
      label={t('common.signOut')}
      isLoading={isSigningOut}
      onPress={confirmSignOut}
    />
  );
}
