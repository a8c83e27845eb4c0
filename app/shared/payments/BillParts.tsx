import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/Button';
import { DetailRow } from '@/components/DetailRow';
import { useFormats } from '@/components/formats';
import { ListRow } from '@/components/ListRow';
import { StatusChip } from '@/components/StatusChip';
import { type Bill, type BillLine, type BillStatus, countOverdueDays } from '@/domain/bill';
import { getBillSubject } from '@/domain/payment';
import { getDay } from '@/domain/time';
import { useCurrentTime } from '@/lib/useCurrentTime';
import type { Tone } from '@/styles/palette';

import { getSubjectIcon } from './paymentText';

const STATUS_TONES: Record<BillStatus, Tone> = {
  unpaid: 'warning',
  processing: 'info',
  paid: 'success',
  failed: 'error',
  withdrawn: 'neutral',
};

export function BillHeading({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, timezone } = useFormats();
  const overdueDayCount = countOverdueDays(bill, getDay(useCurrentTime(), timezone));
  const isEmpty = bill.total <= 0 && bill.status !== 'withdrawn';

  function describeState(): string | undefined {
    if (bill.withdrawalReason) return t(`payments.withdrawalReasons.${bill.withdrawalReason}`);
    if (bill.paidAt !== null)
      return t('payments.paidOn', { date: formatDay(getDay(bill.paidAt, timezone)) });
    if (isEmpty) return undefined;
    if (overdueDayCount > 0) return t('payments.overdueDays', { count: overdueDayCount });
    return t('payments.dueOn', { date: formatDay(bill.dueDate) });
  }

  return (
    <ListRow
      icon={getSubjectIcon(getBillSubject(bill))}
      tone={overdueDayCount > 0 ? 'error' : undefined}
      title={t(`payments.categories.${bill.category}`)}
      subtitle={describeState()}
      trailing={
        isEmpty ? (
          <StatusChip tone="neutral" label={t('payments.nothingToPay')} />
        ) : (
          <StatusChip
            tone={STATUS_TONES[bill.status]}
            label={t(`payments.statuses.${bill.status}`)}
          />
        )
      }
    />
  );
}

export function BillLines({ lines }: { lines: BillLine[] }): ReactElement {
  const { formatMoney } = useFormats();
  return (
    <>
      {lines.length > 0 && <Divider />}
      {lines.map(({ service, amount }, index) => (
        <DetailRow key={index} label={service} value={formatMoney(amount)} />
      ))}
    </>
  );
}

interface PayBillButtonProps {
  bill: Bill;
  isCompact?: boolean;
  onPress(): void;
}

export function PayBillButton({ bill, ...button }: PayBillButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  return bill.status === 'processing' ? (
    <Button label={t('payments.continuePayment')} variant="tonal" {...button} />
  ) : (
    <Button label={t('payments.payAmount', { amount: formatMoney(bill.total) })} {...button} />
  );
}
