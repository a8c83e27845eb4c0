import { type Request, REQUESTS } from '@/domain/request';
import { HOUR_MS } from '@/domain/time';

import { createApartmentColumns, createTextColumn, createTimeColumn } from './columns';
import { buildSheet, type SheetColumn, type SheetContent } from './createWorkbook';
import { listMonthRecords, type ReportContext } from './reportContext';

const TIME_FIELDS = ['createdAt', 'dueAt', 'acceptedAt', 'startedAt', 'closedAt'] as const;

function createHoursColumn(
  header: string,
  getEnd: (request: Request) => number | null,
): SheetColumn<Request> {
  return {
    header,
    width: 12,
    format: 'decimal',
    getValue(request) {
      const end = getEnd(request);
      return end === null ? null : Number(((end - request.createdAt) / HOUR_MS).toFixed(1));
    },
  };
}

/** The management company's own register: the requests that were filed in the month. */
export async function buildRequestsReport(context: ReportContext): Promise<SheetContent[]> {
  const { t, complex, apartments } = context;
  const requests = await listMonthRecords(context, REQUESTS, 'createdAt');
  return [
    buildSheet<Request>(
      t('reports.sheets.requests'),
      [
        createTextColumn('№', 9, ({ number }) => String(number)),
        ...createApartmentColumns(t, ({ apartmentId }: Request) => apartments.get(apartmentId)),
        createTextColumn(t('reports.columns.author'), 24, ({ contactName }) => contactName),
        createTextColumn(t('reports.columns.category'), 16, ({ category }) =>
          t(`requests.categories.${category}`),
        ),
        createTextColumn(t('reports.columns.description'), 48, ({ description }) => description),
        createTextColumn(t('reports.columns.status'), 14, ({ status }) =>
          t(`requests.statuses.${status}`),
        ),
        ...TIME_FIELDS.map((field) =>
          createTimeColumn(
            t(`reports.columns.${field}`),
            complex.timezone,
            (request: Request) => request[field],
          ),
        ),
        createHoursColumn(t('reports.columns.hoursToAccept'), ({ acceptedAt }) => acceptedAt),
        createHoursColumn(t('reports.columns.hoursToFinish'), ({ status, closedAt }) =>
          status === 'done' ? closedAt : null,
        ),
        {
          header: t('reports.columns.rating'),
          width: 8,
          format: 'integer',
          getValue: ({ rating }) => rating,
        },
      ],
      requests.filter(({ register, isPaid }) => register === 'management' && isPaid),
    ),
  ];
}
