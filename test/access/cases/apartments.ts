import {
  getApartmentGridContract,
  getMonthSummaryContract,
  listBuildingsContract,
  saveApartmentContract,
} from '@/domain/operations/apartments';
import { getSetupStatusContract, saveComplexSettingsContract } from '@/domain/operations/complex';
import type { AccessCases } from '@/test/access/types';

function createStaffCase(contract, getFields = () => ({})) {
  return {
    contract,
    callers: ['staff'],
    createInput: (fixture) => ({ complexId: fixture.complex.id, ...getFields(fixture) }),
  };
}

export const cases: AccessCases = {
  collections: [],
  operations: [
    createStaffCase(saveApartmentContract, ({ apartment }) => ({
      apartmentId: apartment.id,
      building: '9',
      number: '9',
      accountNumber: '9',
    })),
    createStaffCase(listBuildingsContract),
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
