import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBills } from '@/api/bills';
import { BillHeading, BillLines, PayBillButton } from '@/app/shared/payments/BillParts';
import { useResidenceLabel } from '@/app/shared/useResidenceLabel';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { useFormats } from '@/components/formats';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { type Bill, type BillLine, isOutstanding } from '@/domain/bill';
import { sumAmounts } from '@/domain/money';
import { useMembership, useSession } from '@/lib/session';

import { AmountDueFigure } from './AmountDue';
import { OtherApartmentDue } from './OtherApartmentDue';
import { PaymentSheet } from './PaymentSheet';
import { getBillTarget, type PaymentTarget } from './paymentTarget';

const MAXIMUM_CARD_LINE_COUNT = 4;

export function PaymentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = useFormats();
  const currentMembership = useMembership();
  const otherMemberships = useSession().memberships.filter(
    ({ id, status }) => status === 'approved' && id !== currentMembership.id,
  );
  const [target, setTarget] = useState<PaymentTarget | null>(null);
  return (
    <Screen
      title={t('common.tabs.payments')}
      subtitle={useResidenceLabel()}
      actions={[
        {
          icon: 'history',
          label: t('payments.history.title'),
          onPress: () => navigation.navigate('PaymentHistory'),
        },
      ]}
      band={<AmountDueFigure />}
    >
      <RecordList
        list={useBills()}
        header={
          otherMemberships.length > 0 &&
          otherMemberships.map((membership) => (
            <OtherApartmentDue key={membership.id} membership={membership} />
          ))
        }
        getSectionTitle={(bill) => formatPeriod(bill.period)}
        renderItem={(bill) => <BillCard bill={bill} onPay={() => setTarget(getBillTarget(bill))} />}
        empty={{
          icon: 'wallet-outline',
          title: t('payments.empty'),
          message: t('payments.emptyHint'),
        }}
      />
      {target && <PaymentSheet targets={[target]} onClose={() => setTarget(null)} />}
    </Screen>
  );
}

function BillCard({ bill, onPay }: { bill: Bill; onPay(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormats();

  /** A long bill keeps its first lines; the others become one. */
  function shortenLines(lines: BillLine[]): BillLine[] {
    if (lines.length <= MAXIMUM_CARD_LINE_COUNT) return lines;
    const hiddenLines = lines.slice(MAXIMUM_CARD_LINE_COUNT - 1);
    return [
      ...lines.slice(0, MAXIMUM_CARD_LINE_COUNT - 1),
      {
        service: t('payments.moreLines', { count: hiddenLines.length }),
        amount: sumAmounts(hiddenLines.map((line) => line.amount)),
      },
    ];
  }

  return (
    <Card
      onPress={() => navigation.navigate('BillDetail', { listedBill: bill })}
      actions={isOutstanding(bill) && <PayBillButton bill={bill} isCompact onPress={onPay} />}
    >
      <BillHeading bill={bill} />
      {!isOutstanding(bill) && (
        <DetailRow label={t('payments.total')} value={formatMoney(bill.total)} />
      )}
      {isOutstanding(bill) && bill.lines.length > 1 && (
        <BillLines lines={shortenLines(bill.lines)} />
      )}
    </Card>
  );
}
