import { type QueryConstraint, where } from 'firebase/firestore';

import { type Meter, METERS } from '@/domain/meter';
import {
  acceptReadingContract,
  addMeterContract,
  type AddMeterInput,
  adjustReadingContract,
  type AdjustReadingInput,
  recordReadingContract,
  type RecordReadingInput,
  replaceMeterContract,
  type ReplaceMeterInput,
} from '@/domain/operations/meters';
import { type Reading, READINGS } from '@/domain/reading';
import type { RemoteData, RemoteList } from '@/domain/remoteData';
import type { Period } from '@/domain/time';
import { useComplex } from '@/lib/session';

import { type ListDefinition, useLiveList } from './core/lists';
import { type Mutation, useOperation } from './core/operations';
import { type QueryDefinition, useRemoteData } from './core/queries';
import { createCountQuery, useCountedList } from './counts';
import { METERS_KEY } from './meters';

/** Lists and meters are live; only the counts need refetching after a change. */
const COUNT_KEY = [METERS_KEY, 'count'];

interface SubmissionProgress {
  submittedCount: number;
  missingCount: number;
}

function createMeterFilters(
  complexId: string,
  comparison: '<' | '==',
  period: Period,
): QueryConstraint[] {
  return [
    where('complexId', '==', complexId),
    where('isActive', '==', true),
    where('lastPeriod', comparison, period),
  ];
}

export function createFlaggedReadingList(complexId: string): ListDefinition<Reading> {
  return {
    queryKey: [METERS_KEY, complexId, 'flagged'],
    collection: READINGS,
    filters: [where('complexId', '==', complexId), where('needsReview', '==', true)],
    order: [['submittedAt', 'asc']],
  };
}

/** Meters without a reading for `period`, those silent for longest first. */
export function createMissingMeterList(complexId: string, period: Period): ListDefinition<Meter> {
  return {
    queryKey: [METERS_KEY, complexId, 'missing', period],
    collection: METERS,
    filters: createMeterFilters(complexId, '<', period),
    order: [
      ['lastPeriod', 'asc'],
      ['apartmentId', 'asc'],
    ],
  };
}

export function createSubmissionProgressQuery(
  complexId: string,
  period: Period,
): QueryDefinition<SubmissionProgress> {
  return {
    queryKey: [...COUNT_KEY, complexId, period],
    async fetchData(backend) {
      const [submittedCount, missingCount] = await Promise.all([
        backend.countRecords(METERS, createMeterFilters(complexId, '==', period)),
        backend.countRecords(METERS, createMeterFilters(complexId, '<', period)),
      ]);
      return { submittedCount, missingCount };
    },
  };
}

export function useFlaggedReadings(): RemoteList<Reading> {
  return useCountedList(COUNT_KEY, createFlaggedReadingList(useComplex().id));
}

export function useFlaggedReadingCount(): number | undefined {
  const complexId = useComplex().id;
  return useRemoteData(
    createCountQuery([...COUNT_KEY, complexId, 'flagged'], () =>
      createFlaggedReadingList(complexId),
    ),
  ).data;
}

export function useMissingMeters(period: Period): RemoteList<Meter> {
  return useLiveList(createMissingMeterList(useComplex().id, period));
}

export function useSubmissionProgress(period: Period): RemoteData<SubmissionProgress> {
  return useRemoteData(createSubmissionProgressQuery(useComplex().id, period));
}

export function useAddMeter(): Mutation<AddMeterInput, { meterId: string }> {
  return useOperation(addMeterContract, [COUNT_KEY]);
}

export function useRecordReading(): Mutation<RecordReadingInput> {
  return useOperation(recordReadingContract, [COUNT_KEY]);
}

export function useAcceptReading(): Mutation<{ complexId: string; readingId: string }> {
  return useOperation(acceptReadingContract, [COUNT_KEY]);
}

export function useAdjustReading(): Mutation<AdjustReadingInput> {
  return useOperation(adjustReadingContract, [COUNT_KEY]);
}

export function useReplaceMeter(): Mutation<ReplaceMeterInput, { meterId: string }> {
  return useOperation(replaceMeterContract, [COUNT_KEY]);
}
