import { BILLS } from '@/domain/bill';
import { IMPORTS } from '@/domain/import';
import {
  saveBillContract,
  withdrawBillContract,
  withdrawImportContract,
} from '@/domain/operations/bills';
import {
  getImportTemplateContract,
  previewImportContract,
  runImportContract,
} from '@/domain/operations/imports';
import { COLUMN_MEMORIES } from '@/functions/src/imports/columnMemory';
import { IMPORT_LOCKS } from '@/functions/src/imports/importLock';
import { createServerOnlyCase } from '@/test/access/commonCases';
import type { AccessCases } from '@/test/access/types';
import { buildBill } from '@/test/factories/bills';
import { buildImportInput, buildImportRun, buildTextFile } from '@/test/factories/imports';

function createImportRun({ server, complex }) {
  return server.database.putRecord(IMPORTS, buildImportRun(complex));
}

function createImportInput({ complex, apartment }) {
  const file = buildTextFile(['Account;Total', `${apartment.accountNumber};100`]);
  return buildImportInput(complex, 'bills', file, {
    roles: ['accountNumber', 'total'],
    dueDate: '2027-01-20',
  });
}

export const cases: AccessCases = {
  collections: [
    createServerOnlyCase(IMPORT_LOCKS),
    {
      collection: IMPORTS,
      readers: ['staff'],
      createRecord: createImportRun,
      listFields: ['complexId'],
    },
    createServerOnlyCase(COLUMN_MEMORIES),
  ],
  operations: [
    { contract: previewImportContract, callers: ['staff'], createInput: createImportInput },
    { contract: runImportContract, callers: ['staff'], createInput: createImportInput },
    {
      contract: getImportTemplateContract,
      callers: ['staff'],
      createInput: ({ complex }) => ({ complexId: complex.id, kind: 'bills' }),
    },
    {
      contract: saveBillContract,
      callers: ['staff'],
      createInput: ({ apartment }) => {
        const { complexId, apartmentId, period, category, dueDate, lines } = buildBill(apartment);
        return { complexId, apartmentId, period, category, dueDate, lines, isCorrection: false };
      },
    },
    {
      contract: withdrawBillContract,
      callers: ['staff'],
      async createInput({ server, complex, apartment }) {
        const bill = await server.database.putRecord(BILLS, buildBill(apartment));
        return { complexId: complex.id, billId: bill.id, reason: 'paid_at_bank' };
      },
    },
    {
      contract: withdrawImportContract,
      callers: ['staff'],
      async createInput(fixture) {
        const { id: importId } = await createImportRun(fixture);
        await fixture.server.database.putRecord(BILLS, buildBill(fixture.apartment, { importId }));
        return { complexId: fixture.complex.id, importId, reason: 'issued_in_error' };
      },
    },
  ],
};
