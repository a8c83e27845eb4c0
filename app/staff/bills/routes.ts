import type { ApartmentMatch } from '@/api/apartments';
import type { ScreenMap } from '@/app/navigation/types';
import type { Bill } from '@/domain/bill';

import { BillFormScreen } from './BillFormScreen';
import { StaffBillsScreen } from './StaffBillsScreen';

export type StaffBillsRoutes = {
  StaffBills: undefined;
  /** With `bill`, the form corrects it. */
  BillForm: { apartment?: ApartmentMatch; bill?: Bill };
};

export const staffBillsScreens: ScreenMap<StaffBillsRoutes> = {
  StaffBills: StaffBillsScreen,
  BillForm: BillFormScreen,
};
