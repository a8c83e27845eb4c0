import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import QRCode from 'react-native-qrcode-svg';

import { GuestRow } from '@/app/shared/passes/GuestRow';
import { PassStatusChip } from '@/app/shared/passes/PassSummary';
import { PlateBadge } from '@/app/shared/passes/PlateBadge';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { useFormats } from '@/components/formats';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { getPassStatus, type Pass } from '@/domain/pass';
import { formatPassCode } from '@/domain/passRules';
import type { Instant } from '@/domain/time';
import { createStyles, usePalette } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

const QR_CODE_SIZE = 232;
/** The white margin that a scanner needs, in the dark theme too. */
const QUIET_ZONE = 20;

interface PassProps {
  pass: Pass;
  now: Instant;
}

export function PassHeading({ pass, now }: PassProps): ReactElement {
  const { t } = useTranslation();
  return (
    <GuestRow
      guest={pass}
      subtitle={t(pass.multiUse ? 'passes.multiUse' : 'passes.singleUse')}
      trailing={<PassStatusChip pass={pass} now={now} />}
    />
  );
}

/** The QR code and the digits are shown only while the pass is active. */
export function PassCard({ pass, now }: PassProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { formatDateTime } = useFormats();
  const status = getPassStatus(pass, now);
  const code = formatPassCode(pass.code);
  return (
    <Card>
      <PassHeading pass={pass} now={now} />
      {pass.plate && (
        <View style={styles.centered}>
          <PlateBadge isLarge plate={pass.plate} />
        </View>
      )}
      {status === 'active' && (
        <>
          <View
            accessible
            role="img"
            aria-label={t('passes.detail.qrCode')}
            style={[styles.centered, styles.qrCode]}
          >
            <QRCode
              value={pass.code}
              size={QR_CODE_SIZE}
              quietZone={QUIET_ZONE}
              color={palette.black}
              backgroundColor={palette.white}
            />
          </View>
          <View style={styles.codeBox}>
            <Text
              selectable
              isCentered
              variant="heading"
              role="none"
              color={palette.onContainer}
              style={styles.code}
            >
              {code}
            </Text>
          </View>
        </>
      )}
      {status === 'pending' && (
        <Notice tone="warning" icon="clock-outline" message={t('passes.detail.pending')} />
      )}
      {pass.rejectionReason !== null && <Notice tone="error" message={pass.rejectionReason} />}
      <Divider />
      <DetailRow label={t('passes.from')} value={formatDateTime(pass.validFrom)} />
      <DetailRow label={t('passes.until')} value={formatDateTime(pass.validTo)} />
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  centered: { alignSelf: 'center' },
  qrCode: { borderRadius: radius.card, overflow: 'hidden' },
  codeBox: {
    padding: spacing.small,
    borderRadius: radius.card,
    backgroundColor: palette.container,
  },
  code: { letterSpacing: 2 },
}));
