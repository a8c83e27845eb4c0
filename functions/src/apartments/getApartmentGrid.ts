import { type Apartment, getBuildingKeyRange } from '@/domain/apartment';
import { getApartmentGridContract, GRID_PAGE_SIZE } from '@/domain/operations/apartments';
import { getPaymentStanding } from '@/domain/paymentStanding';
import { requireStaff } from '@/functions/src/core/access';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { defineOperation } from '@/functions/src/core/operation';
import { listRecords } from '@/functions/src/core/records';

import { listApartmentRecords, queryApartments } from './apartmentRecords';
import { findNextBuilding } from './listBuildings';
import { selectMonthBills } from './monthBills';

/** One more than a page: the extra apartment starts the next page. Without `building`, of the first one. */
async function listPageApartments(
  dependencies: ServerDependencies,
  input: { complexId: string; building: string | null; cursor: string | null },
): Promise<Apartment[]> {
  const building = input.building ?? (await findNextBuilding(dependencies, input.complexId, null));
  if (building === null) return [];
  const { start, end } = getBuildingKeyRange(building);
  return listRecords(
    queryApartments(dependencies, input.complexId)
      .orderBy('sortKey')
      .startAt(input.cursor ?? start)
      .endBefore(end)
      .limit(GRID_PAGE_SIZE + 1),
  );
}

export const getApartmentGrid = defineOperation(getApartmentGridContract, {
  access: requireStaff,
  async handle(dependencies, _caller, input) {
    const [month, apartments] = await Promise.all([
      selectMonthBills(dependencies, input),
      listPageApartments(dependencies, input),
    ]);
    const [nextApartment] = apartments.splice(GRID_PAGE_SIZE);
    const bills = await listApartmentRecords(
      month.bills,
      apartments.map(({ id }) => id),
    );
    return {
      tiles: apartments.map((apartment) => ({
        id: apartment.id,
        building: apartment.building,
        number: apartment.number,
        accountNumber: apartment.accountNumber,
        standing: getPaymentStanding(
          bills.filter(({ apartmentId }) => apartmentId === apartment.id),
          month.today,
        ),
      })),
      nextCursor: nextApartment?.sortKey ?? null,
    };
  },
});
