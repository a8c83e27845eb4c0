import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/styles/palette';
import { createStyles, usePalette } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { describeError } from './describeError';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
};

interface NoticeProps {
  tone: Tone;
  message: string;
  /** Follows the message after a dot, or moves to the next line as a whole. */
  detail?: string;
  title?: string;
  icon?: IconName;
  /** A button below the text. */
  children?: ReactNode;
}

export function Notice({
  tone,
  message,
  detail,
  title,
  icon,
  children,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const colors = usePalette().tones[tone];
  return (
    <Column
      gap={spacing.small}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors.fill }]}
    >
      <Row gap={10} style={styles.texts}>
        <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={colors.text} />
        <Column isExpanded gap={2}>
          {title ? (
            <Text variant="bodyStrong" color={colors.text}>
              {title}
            </Text>
          ) : null}
          <Row isWrapping gap={spacing.tiny}>
            <Text
              role={tone === 'error' ? 'alert' : undefined}
              color={colors.text}
              style={styles.message}
            >
              {detail ? `${message}\u00A0·` : message}
            </Text>
            {detail ? (
              <Text color={colors.text} style={styles.message}>
                {detail}
              </Text>
            ) : null}
          </Row>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

/** Draws nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  return error ? <Notice tone="error" message={describeError(error, t)} /> : null;
}

const useStyles = createStyles(() => ({
  notice: { paddingHorizontal: spacing.gap, paddingVertical: 10, borderRadius: radius.card },
  texts: { alignItems: 'flex-start' },
  message: { fontSize: 14, lineHeight: 20 },
}));
