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
import type { RemoteList } from '@/domain/remoteData';
import { useComplex } from '@/lib/session';

import { createPagedQuery, type ListDefinition, useLiveList, usePagedList } from './core/lists';
import { type Mutation, useOperation } from './core/operations';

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
    queryKey: ['memberships', complexId, 'pending'],
    collection: MEMBERSHIPS,
    filters: [where('complexId', '==', complexId), where('status', '==', 'pending')],
    order: [['createdAt', 'asc']],
  };
}

export function usePendingMemberships(): RemoteList<Membership> {
  return useLiveList(createPendingMembershipList(useComplex().id));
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
  return useOperation(approveMembershipsContract, [['apartments']]);
}

export function useRejectMembership(): Mutation<MembershipTarget & { reason: string }> {
  return useOperation(rejectMembershipContract, [['apartments']]);
}

export function useRevokeMembership(): Mutation<MembershipTarget> {
  return useOperation(revokeMembershipContract, [['apartments']]);
}
