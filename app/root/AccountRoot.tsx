import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/api/session';
import { useCacheEviction, useSessionValidation, useSignOut } from '@/api/sessionLifecycle';
import { WorkspaceNavigator } from '@/app/navigation/WorkspaceNavigator';
import { Button } from '@/components/Button';
import { MissingData } from '@/components/RemoteStates';
import {
  AccountStorageContext,
  createAccountStorage,
  useAccountStorage,
} from '@/lib/accountStorage';
import { useDependencies } from '@/lib/dependencies';
import { createPersistOptions } from '@/lib/queryCache';
import { resolveWorkspace, type Selection, type Session, SessionContext } from '@/lib/session';
import { useOwnQueryClient } from '@/lib/useOwnQueryClient';
import { useStoredValue } from '@/lib/useStoredValue';

import { AppFrame } from './AppFrame';
import { DraftQueueProvider } from './DraftQueueProvider';
import { StandalonePage } from './StandalonePage';

/** Everything that belongs to one signed-in account: its storage, its cache and its session. */
export function AccountRoot({ userId }: { userId: string }): ReactElement {
  const dependencies = useDependencies();
  const [storage] = useState(() => createAccountStorage(dependencies, userId));
  const [persistOptions] = useState(() => createPersistOptions(storage.values));
  return (
    <AccountStorageContext value={storage}>
      <PersistQueryClientProvider client={useOwnQueryClient()} persistOptions={persistOptions}>
        <SessionRoot userId={userId} />
      </PersistQueryClientProvider>
    </AccountStorageContext>
  );
}

function SessionRoot({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isRestoring = useIsRestoring();
  const account = useAccount(userId);
  const signOut = useSignOut();
  const [selection, storeSelection] = useStoredValue<Selection>(
    useAccountStorage().values,
    'selection',
  );
  useSessionValidation(account);
  useCacheEviction(account.data);

  const session = useMemo<Session | undefined>(
    () =>
      account.data && {
        ...account.data,
        ...resolveWorkspace(account.data, selection ?? {}),
        changeSelection: (change) => storeSelection({ ...selection, ...change }),
      },
    [account.data, selection, storeSelection],
  );

  if (isRestoring || selection === undefined) return null;
  if (!session || (session.mode !== 'resident' && !session.complex)) {
    return (
      <StandalonePage>
        <MissingData remote={account} />
        {account.error && <Button variant="text" label={t('common.signOut')} onPress={signOut} />}
      </StandalonePage>
    );
  }
  return (
    <SessionContext value={session}>
      <AppFrame role={session.mode} timezone={session.complex?.timezone}>
        <DraftQueueProvider>
          <WorkspaceNavigator />
        </DraftQueueProvider>
      </AppFrame>
    </SessionContext>
  );
}
