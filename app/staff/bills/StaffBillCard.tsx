import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';

import type { ApartmentMatch } from '@/api/apartments';
import { useWithdrawBill } from '@/api/staffBills';
import { BillHeading, BillLines } from '@/app/shared/payments/BillParts';
import { ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { useDialogs } from '@/components/Dialogs';
import { useFormats } from '@/components/formats';
import { Icon } from '@/components/Icon';
import { useMotion } from '@/components/motion';
import { Column, Row } from '@/components/Stack';
import type { Bill } from '@/domain/bill';
import { isOpenBill } from '@/domain/billIssuing';
import { spacing } from '@/styles/tokens';

import { WithdrawalSheet } from './WithdrawalSheet';

/** A tap shows the lines. An open bill can be corrected or withdrawn. */
export function StaffBillCard({
  bill,
  apartment,
}: {
  bill: Bill;
  apartment: ApartmentMatch;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { showToast } = useDialogs();
  const { formatMoney } = useFormats();
  const { fadeIn } = useMotion();
  const withdrawBill = useWithdrawBill();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const hasLines = bill.lines.length > 0;
  return (
    <>
      <Card
        onPress={hasLines ? () => setIsExpanded(!isExpanded) : undefined}
        actions={
          isOpenBill(bill) && (
            <ButtonRow
              buttons={[
                {
                  label: t('bills.detail.withdraw'),
                  variant: 'tonal',
                  onPress: () => setIsWithdrawing(true),
                },
                {
                  label: t('bills.detail.correct'),
                  variant: 'tonal',
                  onPress: () => navigate('BillForm', { apartment, bill }),
                },
              ]}
            />
          )
        }
      >
        <BillHeading bill={bill} />
        {isExpanded && (
          <Animated.View entering={fadeIn}>
            <Column>
              <BillLines lines={bill.lines} />
            </Column>
          </Animated.View>
        )}
        <Row gap={spacing.tiny}>
          <Column isExpanded>
            <DetailRow isTotal label={t('bills.detail.total')} value={formatMoney(bill.total)} />
          </Column>
          {hasLines && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        </Row>
      </Card>
      {isWithdrawing && (
        <WithdrawalSheet
          title={t('bills.detail.withdrawTitle')}
          hint={t('bills.detail.withdrawHint')}
          onClose={() => setIsWithdrawing(false)}
          onSubmit={async (reason) => {
            await withdrawBill.mutateAsync({ complexId: bill.complexId, billId: bill.id, reason });
            showToast(t('bills.detail.withdrawn'));
          }}
        />
      )}
    </>
  );
}
