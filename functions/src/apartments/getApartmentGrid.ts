import { getBuildingKeyRange } from '@/domain/apartment';
import { getApartmentGridContract, GRID_PAGE_SIZE } from '@/domain/operations/apartments';
import { getPaymentStanding } from '@/domain/paymentStanding';
import { requireStaff } from '@/functions/src/core/access';
import { defineOperation } from '@/functions/src/core/operation';
import { listRecords } from '@/functions/src/core/records';

import { listApartmentRecords, queryApartments } from './apartmentRecords';
import { findNextBuilding } from './listBuildings';
import { selectMonthBills } from './monthBills';

export const getApartmentGrid = defineOperation(getApartmentGridContract, {
  access: requireStaff,
  async handle(dependencies, _caller, { cursor, ...input }) {
    const [month, building] = await Promise.all([
      selectMonthBills(dependencies, input),
      input.building ?? findNextBuilding(dependencies, input.complexId, null),
    ]);
    if (building === null) return { tiles: [], nextCursor: null };

    const { start, end } = getBuildingKeyRange(building);
    // One more than a page: the extra apartment starts the next page.
    const apartments = await listRecords(
      queryApartments(dependencies, input.complexId)
        .orderBy('sortKey')
        .startAt(cursor ?? start)
        .endBefore(end)
        .limit(GRID_PAGE_SIZE + 1),
    );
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
