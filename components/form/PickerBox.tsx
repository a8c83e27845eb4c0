import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createStyles } from '@/styles/theme';
import { radius, size, spacing } from '@/styles/tokens';

interface PickerBoxProps {
  label: string;
  icon: IconName;
  /** Null shows `placeholder`. */
  text: string | null;
  placeholder?: string;
  hasError?: boolean;
  onPress(): void;
  onClear?(): void;
}

/** Looks like a text field and opens a picker. */
export function PickerBox({
  label,
  icon,
  text,
  placeholder,
  hasError,
  onPress,
  onClear,
}: PickerBoxProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const shownText = text ?? placeholder ?? t('common.notSet');
  return (
    <View style={[styles.box, hasError && styles.invalid]}>
      <Touchable label={`${label}: ${shownText}`} onPress={onPress} style={styles.button}>
        <Icon name={icon} />
        <Text isSecondary={text === null} style={styles.text}>
          {shownText}
        </Text>
      </Touchable>
      {onClear && text !== null && (
        <IconButton icon="close" label={`${t('common.clear')}: ${label}`} onPress={onClear} />
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.inputBorder,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  invalid: { borderColor: palette.tones.error.text },
  button: {
    flex: 1,
    minHeight: size.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.gap,
  },
  text: { fontSize: 16 },
}));
