import { ACTIVITY_ENTRIES } from '@/domain/activity';
import { APARTMENTS } from '@/domain/apartment';
import {
  getApartmentGridContract,
  getMonthSummaryContract,
  listBuildingsContract,
  saveApartmentContract,
} from '@/domain/operations/apartments';
import { getSetupStatusContract, saveComplexSettingsContract } from '@/domain/operations/complex';
import { type AccessCases, MEMBERS } from '@/test/access/types';

function createStaffCase(contract, getFields = () => ({})) {
  return {
    contract,
    callers: ['staff'],
    createInput: (fixture) => ({ complexId: fixture.complex.id, ...getFields(fixture) }),
  };
}

export const cases: AccessCases = {
  collections: [
    {
      collection: APARTMENTS,
      readers: [...MEMBERS, 'staff'],
      createRecord: async ({ apartment }) => apartment,
      listFields: ['complexId'],
      listReaders: ['staff'],
    },
    {
      collection: ACTIVITY_ENTRIES,
      readers: ['staff'],
      createRecord: ({ server, complex }) =>
        server.database.putRecord(ACTIVITY_ENTRIES, { id: 'entry', complexId: complex.id }),
      listFields: ['complexId'],
    },
  ],
  operations: [
    createStaffCase(saveApartmentContract, ({ apartment }) => ({
      apartmentId: apartment.id,
      building: '9',
      number: '9',
      accountNumber: '9',
    })),
    createStaffCase(listBuildingsContract, () => ({ lastBuilding: null })),
    createStaffCase(getMonthSummaryContract, () => ({ period: null })),
    createStaffCase(getApartmentGridContract, () => ({
      period: null,
      building: null,
      cursor: null,
    })),
    createStaffCase(getSetupStatusContract),
    createStaffCase(saveComplexSettingsContract, ({ complex }) => complex),
  ],
};
