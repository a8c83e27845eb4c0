import { useQueryClient } from '@tanstack/react-query';
import { signOut } from 'firebase/auth';
import { useEffect } from 'react';

import { hasReason } from '@/domain/errors';
import { isActiveMembership } from '@/domain/membership';
import type { RemoteData } from '@/domain/remoteData';
import { useAccountStorage } from '@/lib/accountStorage';
import { useDependencies } from '@/lib/dependencies';
import type { Account } from '@/lib/session';

/** Erases the account's cache and drafts from the phone, then ends the session. */
export function useSignOut(): () => Promise<void> {
  const { backend } = useDependencies();
  const storage = useAccountStorage();
  return async () => {
    await storage.erase();
    await signOut(backend.auth);
  };
}

/** Ends a session that the server no longer accepts, and drops the cache of apartments that the user has left. */
export function useSessionUpkeep({ data: account, error }: RemoteData<Account>): void {
  const { backend, reportError } = useDependencies();
  const queryClient = useQueryClient();

  const isRefused = hasReason(error, 'permissionDenied', 'notFound');
  useEffect(() => {
    if (isRefused) signOut(backend.auth).catch(reportError);
  }, [backend, isRefused, reportError]);

  const memberships = account?.memberships;
  useEffect(() => {
    const formerApartmentIds =
      memberships
        ?.filter((membership) => !isActiveMembership(membership))
        .map(({ apartmentId }) => apartmentId) ?? [];
    queryClient.removeQueries({
      type: 'inactive',
      predicate: ({ queryKey }) => formerApartmentIds.some((id) => queryKey.includes(id)),
    });
  }, [memberships, queryClient]);
}
