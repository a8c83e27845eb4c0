import { where } from 'firebase/firestore';

import { type Complex, COMPLEXES } from '@/domain/complex';
import { type Membership, MEMBERSHIPS } from '@/domain/membership';
import {
  approveMembershipsContract,
  leaveApartmentContract,
  linkApartmentContract,
  type LinkApartmentInput,
  type MembershipTarget,
  rejectMembershipContract,
  revokeMembershipContract,
} from '@/domain/operations/memberships';
import type { RemoteData, RemoteList } from '@/domain/remoteData';
import { useComplex } from '@/lib/session';

import { APARTMENTS_KEY } from './apartments';
import { createLiveQuery, createPagedQuery, type ListDefinition, usePagedList } from './core/lists';
import { type Mutation, useOperation } from './core/operations';
import { type QueryDefinition, useRemoteData } from './core/queries';
import { createCountQuery, useCountedList } from './counts';

const MEMBERSHIPS_KEY = 'memberships';
const COUNT_KEY = [MEMBERSHIPS_KEY, 'count'];

/** Complexes by name, from `namePrefix` on. */
export function createComplexList(namePrefix: string): ListDefinition<Complex> {
  const prefix = namePrefix.charAt(0).toUpperCase() + namePrefix.slice(1);
  return {
    queryKey: ['complexes', prefix],
    collection: COMPLEXES,
    filters: [where('name', '>=', prefix), where('name', '<', `${prefix}\uFFFF`)],
    order: [['name', 'asc']],
  };
}

export function useComplexSearch(namePrefix: string): RemoteList<Complex> {
  return usePagedList(createPagedQuery(createComplexList(namePrefix.trim())));
}

export function createPendingMembershipList(complexId: string): ListDefinition<Membership> {
  return {
    queryKey: [MEMBERSHIPS_KEY, complexId, 'pending'],
    collection: MEMBERSHIPS,
    filters: [where('complexId', '==', complexId), where('status', '==', 'pending')],
    order: [['createdAt', 'asc']],
  };
}

/** An apartment's approved members, for staff. */
export function createApartmentResidentsQuery(
  complexId: string,
  apartmentId: string,
): QueryDefinition<Membership[]> {
  return createLiveQuery({
    queryKey: [MEMBERSHIPS_KEY, apartmentId, 'residents'],
    collection: MEMBERSHIPS,
    filters: [
      where('complexId', '==', complexId),
      where('apartmentId', '==', apartmentId),
      where('status', '==', 'approved'),
    ],
    order: [],
  });
}

export function usePendingMemberships(): RemoteList<Membership> {
  return useCountedList(COUNT_KEY, createPendingMembershipList(useComplex().id));
}

export function usePendingMembershipCount(): number | undefined {
  const complexId = useComplex().id;
  return useRemoteData(
    createCountQuery([...COUNT_KEY, complexId], () => createPendingMembershipList(complexId)),
  ).data;
}

export function useApartmentResidents(apartmentId: string): RemoteData<Membership[]> {
  return useRemoteData(createApartmentResidentsQuery(useComplex().id, apartmentId));
}

export function useLinkApartment(): Mutation<LinkApartmentInput, { apartmentId: string }> {
  return useOperation(linkApartmentContract);
}

export function useLeaveApartment(): Mutation<{ apartmentId: string }> {
  return useOperation(leaveApartmentContract);
}

export function useApproveMemberships(): Mutation<
  { complexId: string; membershipIds: string[] },
  { approvedCount: number }
> {
  return useOperation(approveMembershipsContract, [[APARTMENTS_KEY]]);
}

export function useRejectMembership(): Mutation<MembershipTarget & { reason: string }> {
  return useOperation(rejectMembershipContract, [[APARTMENTS_KEY]]);
}

export function useRevokeMembership(): Mutation<MembershipTarget> {
  return useOperation(revokeMembershipContract, [[APARTMENTS_KEY]]);
}
