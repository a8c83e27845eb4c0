import {
  type ApartmentTile,
  getApartmentGridContract,
  getMonthSummaryContract,
  type GridSelection,
  listBuildingsContract,
  type MonthSelection,
  type MonthSummary,
} from '@/domain/operations/apartments';
import type { RemoteData, RemoteList } from '@/domain/remoteData';

import { APARTMENTS_KEY } from './apartments';
import { type PagedQuery, usePagedList } from './core/lists';
import { callOperation } from './core/operations';
import { type QueryDefinition, useRemoteData } from './core/queries';

/** One page of a building, shown as one card. */
export interface GridSection {
  id: string;
  tiles: ApartmentTile[];
}

export function createGridQuery(selection: GridSelection): PagedQuery<GridSection> {
  return {
    queryKey: [APARTMENTS_KEY, selection.complexId, 'grid', selection.building, selection.period],
    async fetchPage(backend, cursor) {
      const { tiles, nextCursor } = await callOperation(backend, getApartmentGridContract, {
        ...selection,
        cursor: cursor && String(cursor[0]),
      });
      return {
        items: tiles[0] ? [{ id: tiles[0].id, tiles }] : [],
        nextCursor: nextCursor ? [nextCursor] : null,
      };
    },
  };
}

export function createMonthSummaryQuery(selection: MonthSelection): QueryDefinition<MonthSummary> {
  return {
    queryKey: [APARTMENTS_KEY, selection.complexId, 'summary', selection.period],
    fetchData: (backend) => callOperation(backend, getMonthSummaryContract, selection),
  };
}

export function createBuildingsQuery(complexId: string): QueryDefinition<string[]> {
  return {
    queryKey: [APARTMENTS_KEY, complexId, 'buildings'],
    fetchData: (backend) => callOperation(backend, listBuildingsContract, { complexId }),
  };
}

export function useApartmentGrid(selection: GridSelection): RemoteList<GridSection> {
  return usePagedList(createGridQuery(selection));
}

export function useMonthSummary(selection: MonthSelection): RemoteData<MonthSummary> {
  return useRemoteData(createMonthSummaryQuery(selection));
}

export function useBuildings(complexId: string): RemoteData<string[]> {
  return useRemoteData(createBuildingsQuery(complexId));
}
