import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { useBill } from '@/api/bills';
import type { RouteProps } from '@/app/navigation/types';
import { BillHeading, BillLines, PayBillButton } from '@/app/shared/payments/BillParts';
import { useResidenceLabel } from '@/app/shared/useResidenceLabel';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { useFormats } from '@/components/formats';
import { Screen } from '@/components/Screen';
import { RemoteContent } from '@/components/ScrollContent';
import { type Bill, isOutstanding } from '@/domain/bill';
import { useMembership } from '@/lib/session';

import { PaymentSheet } from './PaymentSheet';
import { getBillTarget, type PaymentTarget } from './paymentTarget';
import { ReceiptLink } from './ReceiptLink';

export function BillDetailScreen({ route }: RouteProps<'BillDetail'>): ReactElement {
  const { formatPeriod } = useFormats();
  const remote = useBill(route.params.listedBill);
  const bill = remote.data;
  const [target, setTarget] = useState<PaymentTarget | null>(null);
  return (
    <Screen
      title={formatPeriod(route.params.listedBill.period)}
      subtitle={useResidenceLabel()}
      footer={
        bill &&
        isOutstanding(bill) && (
          <PayBillButton bill={bill} onPress={() => setTarget(getBillTarget(bill))} />
        )
      }
    >
      <RemoteContent remote={remote}>{(data) => <BillDetails bill={data} />}</RemoteContent>
      {target && <PaymentSheet targets={[target]} onClose={() => setTarget(null)} />}
    </Screen>
  );
}

function BillDetails({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormats();
  const { accountNumber } = useMembership();
  return (
    <>
      <Card>
        <BillHeading bill={bill} />
        <BillLines lines={bill.lines} />
        <Divider />
        <DetailRow isTotal label={t('payments.total')} value={formatMoney(bill.total)} />
      </Card>
      <Card>
        <DetailRow label={t('payments.receipt.account')} value={accountNumber} />
        <DetailRow label={t('payments.dueDate')} value={formatDay(bill.dueDate)} />
      </Card>
      {bill.status === 'paid' && bill.paymentId && <ReceiptLink paymentId={bill.paymentId} />}
    </>
  );
}
