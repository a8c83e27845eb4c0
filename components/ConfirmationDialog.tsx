import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';
import Animated from 'react-native-reanimated';

import { createStyles } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { ButtonRow } from './Button';
import { useMotion } from './motion';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationDialogProps {
  confirmation: Confirmation;
  onAnswer(isConfirmed: boolean): void;
}

const PADDING = 20;

/** Screens open it with `askConfirmation`. Long or large text scrolls, and the buttons stay in view. */
export function ConfirmationDialog({
  confirmation: { title, message, confirmLabel, cancelLabel, isDestructive },
  onAnswer,
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fadeIn } = useMotion();
  return (
    <Animated.View entering={fadeIn} style={StyleSheet.absoluteFill}>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.close')}
        onDismiss={() => onAnswer(false)}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView style={styles.scrollView} contentContainerStyle={styles.texts}>
          <Text variant="section" maxFontSizeMultiplier={1.7}>
            {title}
          </Text>
          <Text isSecondary>{message}</Text>
        </ScrollView>
        <ButtonRow
          buttons={[
            {
              label: cancelLabel ?? t('common.cancel'),
              variant: 'tonal',
              onPress: () => onAnswer(false),
            },
            {
              label: confirmLabel,
              variant: isDestructive ? 'danger' : 'primary',
              onPress: () => onAnswer(true),
            },
          ]}
        />
      </Modal>
    </Animated.View>
  );
}

const useStyles = createStyles((palette) => ({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: spacing.large,
    padding: PADDING,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  scrollView: { flexGrow: 0, marginHorizontal: -PADDING, marginBottom: PADDING },
  texts: { gap: spacing.gap, paddingHorizontal: PADDING },
}));
