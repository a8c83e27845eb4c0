import { getBuildingKeyRange } from '@/domain/apartment';
import { BUILDING_PAGE_SIZE, listBuildingsContract } from '@/domain/operations/apartments';
import { requireStaff } from '@/functions/src/core/access';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { defineOperation } from '@/functions/src/core/operation';
import { listRecords } from '@/functions/src/core/records';

import { queryApartments } from './apartmentRecords';

/** The building that sorts after `building`, or the first one. It takes one read, however large they are. */
export async function findNextBuilding(
  dependencies: ServerDependencies,
  complexId: string,
  building: string | null,
): Promise<string | null> {
  const startKey = building === null ? '' : getBuildingKeyRange(building).end;
  const [apartment] = await listRecords(
    queryApartments(dependencies, complexId).orderBy('sortKey').startAt(startKey).limit(1),
  );
  return apartment?.building ?? null;
}

export const listBuildings = defineOperation(listBuildingsContract, {
  access: requireStaff,
  async handle(dependencies, _caller, { complexId, lastBuilding }) {
    const buildings: string[] = [];
    while (buildings.length < BUILDING_PAGE_SIZE) {
      const building = await findNextBuilding(
        dependencies,
        complexId,
        buildings.at(-1) ?? lastBuilding,
      );
      if (building === null) break;
      buildings.push(building);
    }
    return buildings;
  },
});
