import type { TFunction } from 'i18next';

import type { Apartment } from '@/domain/apartment';
import { BILLS } from '@/domain/bill';
import { getDefaultDueDate } from '@/domain/billIssuing';
import { COMPLEXES } from '@/domain/complex';
import { getImportTemplateContract } from '@/domain/operations/imports';
import { getPeriod, shiftPeriod } from '@/domain/time';
import { listApartments } from '@/functions/src/apartments/apartmentRecords';
import { requireStaff } from '@/functions/src/core/access';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { defineOperation } from '@/functions/src/core/operation';
import { getCollection, getRecord, listRecords } from '@/functions/src/core/records';
import {
  createApartmentColumns,
  createMoneyColumn,
  createTextColumn,
} from '@/functions/src/reports/columns';
import {
  buildSheet,
  createWorkbook,
  type SheetColumn,
} from '@/functions/src/reports/createWorkbook';
import { getTranslate } from '@/functions/src/core/translators';

const DEFAULT_SERVICES = ['maintenance', 'heating', 'water'] as const;
const SAMPLED_BILL_COUNT = 20;

function createMeterColumns(t: TFunction): SheetColumn<Apartment>[] {
  return (['kind', 'serial', 'reading', 'nightReading'] as const).map((field) =>
    createTextColumn(t(`imports.roles.${field}`), 16, () => null),
  );
}

/** Last month's period, with a column for each service of the month before. */
async function createBillColumns(
  dependencies: ServerDependencies,
  complexId: string,
  t: TFunction,
): Promise<SheetColumn<Apartment>[]> {
  const { timezone } = await getRecord(dependencies, COMPLEXES, complexId);
  const period = shiftPeriod(getPeriod(dependencies.clock.getTime(), timezone), -1);
  const earlierBills = await listRecords(
    getCollection(dependencies, BILLS)
      .where('complexId', '==', complexId)
      .where('period', '==', shiftPeriod(period, -1))
      .where('category', '==', 'utilities')
      .limit(SAMPLED_BILL_COUNT),
  );
  const earlierServices = [
    ...new Set(earlierBills.flatMap(({ lines }) => lines.map((line) => line.service))),
  ];
  const services =
    earlierServices.length > 0
      ? earlierServices
      : DEFAULT_SERVICES.map((service) => t(`imports.template.services.${service}`));
  const formatDotted = (dayOrPeriod: string): string => dayOrPeriod.split('-').reverse().join('.');
  return [
    createTextColumn(t('imports.roles.period'), 10, () => formatDotted(period)),
    createTextColumn(t('imports.roles.category'), 14, () => t('payments.categories.utilities')),
    createTextColumn(t('imports.roles.dueDate'), 12, () => formatDotted(getDefaultDueDate(period))),
    ...services.map((service) => createMoneyColumn(service, () => null)),
  ];
}

export const getImportTemplate = defineOperation(getImportTemplateContract, {
  access: requireStaff,
  async handle(dependencies, { user }, { complexId, kind }) {
    const t = getTranslate(user.language);
    const columns = [
      ...createApartmentColumns(t, (apartment: Apartment) => apartment),
      ...(kind === 'meters' ? createMeterColumns(t) : []),
      ...(kind === 'bills' ? await createBillColumns(dependencies, complexId, t) : []),
    ];
    const name = t(`imports.template.names.${kind}`);
    return createWorkbook(name, [
      buildSheet(name, columns, await listApartments(dependencies, complexId)),
    ]);
  },
});
