import { TEST_START_TIME } from '@/dev/services/environment';
import type { Apartment } from '@/domain/apartment';
import { type Bill, getBillId } from '@/domain/bill';

const DEFAULT_LINES = [
  { service: 'Maintenance', amount: 312_040 },
  { service: 'Heating', amount: 248_600 },
  { service: 'Water', amount: 110_576 },
];

/** December's utilities, 6,712.16 ₽, unless `fields` say otherwise. */
export function buildBill(apartment: Apartment, fields: Partial<Bill> = {}): Bill {
  const { period = '2026-12', category = 'utilities', lines = DEFAULT_LINES } = fields;
  return {
    id: getBillId({ apartmentId: apartment.id, period, category }),
    complexId: apartment.complexId,
    apartmentId: apartment.id,
    period,
    category,
    lines,
    total: lines.reduce((sum, line) => sum + line.amount, 0),
    dueDate: '2027-01-25',
    status: 'unpaid',
    paymentId: null,
    paidAt: null,
    withdrawalReason: null,
    importId: null,
    issuedAt: TEST_START_TIME,
    ...fields,
  };
}
