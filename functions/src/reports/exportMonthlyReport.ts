import { COMPLEXES } from '@/domain/complex';
import { exportMonthlyReportContract } from '@/domain/operations/reports';
import { listApartments } from '@/functions/src/apartments/apartmentRecords';
import { requireStaff } from '@/functions/src/core/access';
import { defineOperation } from '@/functions/src/core/operation';
import { getRecord } from '@/functions/src/core/records';
import { getTranslate } from '@/functions/src/core/translators';

import { buildDebtorsReport } from './buildDebtorsReport';
import { buildPaymentsReport } from './buildPaymentsReport';
import { buildReadingsReport } from './buildReadingsReport';
import { buildRequestsReport } from './buildRequestsReport';
import { createWorkbook } from './createWorkbook';

const REPORT_BUILDERS = {
  readings: buildReadingsReport,
  payments: buildPaymentsReport,
  debtors: buildDebtorsReport,
  requests: buildRequestsReport,
};

export const exportMonthlyReport = defineOperation(exportMonthlyReportContract, {
  access: requireStaff,
  async handle(dependencies, { user }, { complexId, report, period }) {
    const t = getTranslate(user.language);
    const [complex, apartments] = await Promise.all([
      getRecord(dependencies, COMPLEXES, complexId),
      listApartments(dependencies, complexId),
    ]);
    const sheets = await REPORT_BUILDERS[report]({
      dependencies,
      t,
      complex,
      period,
      apartments: new Map(apartments.map((apartment) => [apartment.id, apartment])),
    });
    return createWorkbook(`${t(`reports.sheets.${report}`)} ${period}`, sheets);
  },
});
