import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { useBill } from '@/api/bills';
import { usePayment } from '@/api/payments';
import type { RouteProps } from '@/app/navigation/types';
import { useResidenceLabel } from '@/app/shared/useResidenceLabel';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { useFormats } from '@/components/formats';
import { MenuGroup } from '@/components/MenuGroup';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { RemoteContent } from '@/components/ScrollContent';
import { type Bill, isOutstanding } from '@/domain/bill';
import { hasReason } from '@/domain/errors';
import { useMembership } from '@/lib/session';

import { BillHeading, BillLines, PayBillButton } from './BillParts';
import { PaymentSheet } from './PaymentSheet';
import { getBillTarget, type PaymentTarget } from './paymentTarget';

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

export function ReceiptLink({ paymentId }: { paymentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: payment, error } = usePayment(paymentId);
  if (hasReason(error, 'permissionDenied')) {
    return <Notice tone="info" message={t('payments.paidByAnotherResident')} />;
  }
  return (
    <MenuGroup
      items={[
        {
          icon: 'receipt-text-check-outline',
          title: t('payments.receipt.title'),
          subtitle: payment?.reference,
          onPress: () => navigation.navigate('Receipt', { paymentId, listedPayment: payment }),
        },
      ]}
    />
  );
}
