import { useQueryClient } from '@tanstack/react-query';
import { signOut } from 'firebase/auth';
import { useEffect, useRef } from 'react';

import { hasReason } from '@/domain/errors';
import { isActiveMembership } from '@/domain/membership';
import type { RemoteData } from '@/domain/remoteData';
import { useAccountStorage } from '@/lib/accountStorage';
import type { Backend } from '@/lib/backend';
import { useDependencies } from '@/lib/dependencies';
import { SESSION_KEY } from '@/lib/queryCache';
import type { Account } from '@/lib/session';

import { removePushToken } from './push';

/** Stops this phone's pushes, erases the account's cache and drafts, and ends the session. */
export function useSignOut(): () => Promise<void> {
  const dependencies = useDependencies();
  const storage = useAccountStorage();
  return async () => {
    await removePushToken(dependencies).catch(dependencies.reportError);
    await storage.erase();
    await signOut(dependencies.backend.auth);
  };
}

async function signOutIfOutdated({ auth }: Backend, sessionsValidAfter: number): Promise<void> {
  // Without a connection the token may not refresh; the check runs again at the next start.
  const token = await auth.currentUser?.getIdTokenResult().catch(() => undefined);
  if (token && Number(token.claims.auth_time) < sessionsValidAfter) await signOut(auth);
}

/** Ends a session that the server no longer accepts. */
export function useSessionValidation({ data: account, error }: RemoteData<Account>): void {
  const { backend, reportError } = useDependencies();
  const isRefused = hasReason(error, 'permissionDenied', 'notFound');
  const sessionsValidAfter = account?.user.sessionsValidAfter ?? 0;
  useEffect(() => {
    (isRefused ? signOut(backend.auth) : signOutIfOutdated(backend, sessionsValidAfter)).catch(
      reportError,
    );
  }, [backend, isRefused, reportError, sessionsValidAfter]);
}

/** Removes the cached queries of a role or an apartment that the user has lost. */
export function useCacheEviction(account: Account | undefined): void {
  const queryClient = useQueryClient();
  const roleJson =
    account &&
    JSON.stringify([account.user.role, account.user.roleComplexIds, account.user.partnerId]);
  const previousRoleJson = useRef(roleJson);
  useEffect(() => {
    if (previousRoleJson.current && previousRoleJson.current !== roleJson) {
      queryClient.removeQueries({
        type: 'inactive',
        predicate: ({ queryKey }) => queryKey[0] !== SESSION_KEY,
      });
    }
    previousRoleJson.current = roleJson;
  }, [queryClient, roleJson]);

  const memberships = account?.memberships;
  useEffect(() => {
    const formerApartmentIds =
      memberships
        ?.filter((membership) => !isActiveMembership(membership))
        .map(({ apartmentId }) => apartmentId) ?? [];
    if (formerApartmentIds.length === 0) return;
    // A record's own query, such as one request's, has the apartment in its data but not in its key.
    queryClient.removeQueries({
      type: 'inactive',
      predicate: ({ queryKey, state }) =>
        formerApartmentIds.some((id) => JSON.stringify([queryKey, state.data]).includes(`"${id}"`)),
    });
  }, [memberships, queryClient]);
}
