import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAmountDue, useOutstandingBills } from '@/api/bills';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMembership } from '@/lib/session';
import { createStyles, usePalette } from '@/styles/theme';

import { PaymentSheet } from './PaymentSheet';
import { getBillTarget, type PaymentTarget } from './paymentTarget';

/** The sum of the outstanding bills, for an app bar's band. */
export function AmountDueFigure(): ReactElement {
  const { t } = useTranslation();
  const { onBand } = usePalette();
  const amountDue = useAmountDue(useMembership().apartmentId);
  return (
    <Column gap={0}>
      <Text variant="caption" color={onBand} maxFontSizeMultiplier={1.3}>
        {t(amountDue === 0 ? 'payments.nothingToPay' : 'payments.amountDue')}
      </Text>
      <Amount value={amountDue} color={onBand} />
    </Column>
  );
}

/** Home's band: the figure opens the bills, and Pay opens the payment sheet. */
export function AmountDue(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const bills = useOutstandingBills().data ?? [];
  const [targets, setTargets] = useState<PaymentTarget[] | null>(null);
  return (
    <Row isWrapping>
      <Touchable
        label={null}
        onPress={() => navigation.navigate('Tabs', { screen: 'Payments' })}
        style={styles.figure}
      >
        <AmountDueFigure />
      </Touchable>
      {bills.length > 0 && (
        <Button
          label={t('payments.pay')}
          variant="onBand"
          maximumFontScale={1.3}
          isCompact
          onPress={() => setTargets(bills.map(getBillTarget))}
          style={styles.payButton}
        />
      )}
      {targets && <PaymentSheet targets={targets} onClose={() => setTargets(null)} />}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  // The figure takes the free space of a shared line, and the button fills a line of its own.
  figure: { flexGrow: 1000, maxWidth: '100%' },
  payButton: { flexGrow: 1, minWidth: 68 },
}));
