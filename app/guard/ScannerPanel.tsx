import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useDependencies } from '@/lib/dependencies';
import { createStyles, usePalette } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

interface ScannerPanelProps {
  isCameraAllowed: boolean;
  isTorchOn: boolean;
  onTorchChange(isTorchOn: boolean): void;
  onScan(text: string): void;
}

/** The camera runs only while its screen is in front. */
export function ScannerPanel({
  isCameraAllowed,
  isTorchOn,
  onTorchChange,
  onScan,
}: ScannerPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { white } = usePalette();
  const { scanner } = useDependencies();
  const isFocused = useIsFocused();
  return (
    <View style={styles.panel}>
      {isCameraAllowed && isFocused && <scanner.View isTorchOn={isTorchOn} onScan={onScan} />}
      <View style={styles.overlay}>
        <Text isCentered variant="title" color={white} maxFontSizeMultiplier={1.4}>
          {t('passes.check.aim')}
        </Text>
      </View>
      <View style={styles.frame} />
      <View style={[styles.overlay, styles.torch]}>
        <IconButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={t(isTorchOn ? 'passes.check.torchOff' : 'passes.check.torchOn')}
          color={white}
          onPress={() => onTorchChange(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.large,
    padding: spacing.page,
    backgroundColor: palette.black,
  },
  overlay: {
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.small,
    borderRadius: radius.sheet,
    backgroundColor: palette.band,
  },
  torch: { paddingHorizontal: spacing.small, borderRadius: radius.round },
  frame: {
    flexShrink: 1,
    width: 240,
    height: 240,
    borderWidth: 3,
    borderColor: palette.white,
    borderRadius: radius.sheet,
  },
}));
