import type { ScreenMap } from '@/app/navigation/types';
import type { Bill } from '@/domain/bill';
import type { Payment } from '@/domain/payment';

import { BillDetailScreen } from './BillDetailScreen';
import { PaymentHistoryScreen } from './PaymentHistoryScreen';
import { ReceiptScreen } from './ReceiptScreen';

export type ResidentPaymentsRoutes = {
  BillDetail: { listedBill: Bill };
  PaymentHistory: undefined;
  Receipt: { paymentId: string; listedPayment?: Payment };
};

export const residentPaymentsScreens: ScreenMap<ResidentPaymentsRoutes> = {
  BillDetail: BillDetailScreen,
  PaymentHistory: PaymentHistoryScreen,
  Receipt: ReceiptScreen,
};
