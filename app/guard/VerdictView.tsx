import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { PassChecker } from '@/api/gate';
import { PlateBadge } from '@/app/shared/passes/PlateBadge';
import { Button } from '@/components/Button';
import { describeError } from '@/components/describeError';
import { DetailRow } from '@/components/DetailRow';
import { useFormats } from '@/components/formats';
import { Icon, type IconName } from '@/components/Icon';
import { useMotion } from '@/components/motion';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsViewportShort } from '@/components/useIsViewportShort';
import type { PassCheck } from '@/domain/operations/passes';
import type { GuardPass, Verdict } from '@/domain/passRules';
import { useDependencies } from '@/lib/dependencies';
import { createStyles, usePalette } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

interface Appearance {
  /** Also the kind of haptic feedback, where neutral is a warning. */
  tone: 'success' | 'warning' | 'error' | 'neutral';
  icon: IconName;
}

export const VERDICT_APPEARANCES: Record<Verdict, Appearance> = {
  valid: { tone: 'success', icon: 'check-circle' },
  used: { tone: 'error', icon: 'repeat-off' },
  expired: { tone: 'error', icon: 'clock-remove' },
  revoked: { tone: 'error', icon: 'cancel' },
  unknown: { tone: 'error', icon: 'help-circle' },
  notYetValid: { tone: 'warning', icon: 'clock-start' },
  pending: { tone: 'warning', icon: 'timer-sand' },
};

/** The state of an active check: its progress, its failure or its verdict. */
export function VerdictView({
  checker: { result, error, retryCheck },
}: {
  checker: PassChecker;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  if (result) return <CheckResult {...result} />;
  if (error) {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          title={t('passes.check.failed')}
          message={describeError(error, t)}
        >
          <Button
            variant="onBand"
            icon="refresh"
            label={t('common.retry')}
            onPress={retryCheck}
            style={styles.retryButton}
          />
        </Banner>
      </ScrollView>
    );
  }
  return (
    <Column style={styles.banner}>
      <ActivityIndicator size="large" aria-label={t('common.loading')} color={palette.primary} />
      <Text isSecondary>{t('passes.check.checking')}</Text>
    </Column>
  );
}

function CheckResult({ verdict, usedAt, pass }: PassCheck): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatInlineDateTime } = useFormats();

  function explainVerdict(): string {
    if (verdict === 'valid')
      return t(pass?.multiUse ? 'passes.check.entryRecorded' : 'passes.check.markedUsed');
    const instant = verdict === 'notYetValid' ? pass?.validFrom : (usedAt ?? pass?.validTo);
    return t(`passes.check.explanations.${verdict}`, {
      time: instant && formatInlineDateTime(instant),
    });
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Banner
        {...VERDICT_APPEARANCES[verdict]}
        title={t(`passes.check.verdicts.${verdict}`)}
        message={explainVerdict()}
      />
      {pass && <GuestDetails pass={pass} />}
    </ScrollView>
  );
}

function Banner({
  tone,
  icon,
  title,
  message,
  children,
}: Appearance & { title: string; message: string; children?: ReactElement }): ReactElement {
  const styles = useStyles();
  const { solidTones, white } = usePalette();
  const iconSize = useIsViewportShort() ? 64 : 104;
  const { fadeIn } = useMotion();
  const { playHaptic } = useDependencies();
  useEffect(() => {
    playHaptic(tone === 'neutral' ? 'warning' : tone);
    AccessibilityInfo.announceForAccessibility(title);
  }, [playHaptic, title, tone]);
  return (
    <Column style={[styles.banner, { backgroundColor: solidTones[tone] }]}>
      <Animated.View entering={fadeIn}>
        <Icon name={icon} size={iconSize} color={white} />
      </Animated.View>
      <Text
        variant="amount"
        role="heading"
        isCentered
        color={white}
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {title}
      </Text>
      <Text isCentered color={white} maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </Text>
      {children}
    </Column>
  );
}

function GuestDetails({ pass }: { pass: GuardPass }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAddress, formatDateTime } = useFormats();
  return (
    <View style={styles.details}>
      {pass.plate && (
        <Row>
          <PlateBadge isLarge plate={pass.plate} />
        </Row>
      )}
      <Text variant={pass.plate ? 'title' : 'section'} role="none">
        {pass.guestName}
      </Text>
      <DetailRow label={t('passes.check.destination')} value={formatAddress(pass.address)} />
      <DetailRow label={t('passes.until')} value={formatDateTime(pass.validTo)} />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  content: { flexGrow: 1 },
  banner: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.page },
  title: { fontSize: 34, lineHeight: 42 },
  message: { fontSize: 17, lineHeight: 23 },
  retryButton: { marginTop: spacing.gap },
  details: { gap: 10, padding: spacing.page, backgroundColor: palette.card },
}));
