import { useEffect } from 'react';

import {
  type ApartmentTile,
  BUILDING_PAGE_SIZE,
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
interface GridSection {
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

export function createBuildingsQuery(complexId: string): PagedQuery<string> {
  return {
    queryKey: [APARTMENTS_KEY, complexId, 'buildings'],
    async fetchPage(backend, cursor) {
      const lastBuilding = cursor && String(cursor[0]);
      const items = await callOperation(backend, listBuildingsContract, {
        complexId,
        lastBuilding,
      });
      return { items, nextCursor: items.length === BUILDING_PAGE_SIZE ? items.slice(-1) : null };
    },
  };
}

export function useApartmentGrid(selection: GridSelection): RemoteList<GridSection> {
  return usePagedList(createGridQuery(selection));
}

export function useMonthSummary(selection: MonthSelection): RemoteData<MonthSummary> {
  return useRemoteData(createMonthSummaryQuery(selection));
}

/** Loads page after page, so the first buildings appear without waiting for the rest. */
export function useBuildings(complexId: string): RemoteList<string> {
  const buildings = usePagedList(createBuildingsQuery(complexId));
  useEffect(() => {
    if (!buildings.error) buildings.loadMore?.();
  });
  return buildings;
}
