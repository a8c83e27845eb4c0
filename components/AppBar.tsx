import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, usePalette } from '@/styles/theme';
import { size, spacing } from '@/styles/tokens';

import { Icon } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface AppBarProps {
  title: string;
  subtitle?: string;
  /** Makes the title a switcher. */
  onTitlePress?(): void;
  actions?: IconButtonProps[];
  /** The summary band, which continues the bar's colour. */
  band?: ReactNode;
}

/** The bar does not scroll, so its text grows less than the body's and leaves room for it. */
const MAXIMUM_FONT_SCALE = 1.4;

export function AppBar({
  title,
  subtitle,
  onTitlePress,
  actions = [],
  band,
}: AppBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onBand } = usePalette();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const hasBackButton = useNavigationState(
    (state) => state.type === 'stack' && state.routes[0]?.key !== route.key,
  );

  const titles = (
    <>
      <Row gap={spacing.tiny}>
        <Text
          role="heading"
          variant="appBar"
          color={onBand}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        >
          {title}
        </Text>
        {onTitlePress && <Icon name="chevron-down" size={20} color={onBand} />}
      </Row>
      {subtitle ? (
        <Text
          variant="caption"
          color={onBand}
          numberOfLines={2}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        >
          {subtitle}
        </Text>
      ) : null}
    </>
  );
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <Row
        gap={spacing.tiny}
        style={[
          styles.titleRow,
          hasBackButton && styles.titleRowWithBack,
          actions.length > 0 && styles.titleRowWithActions,
        ]}
      >
        {hasBackButton && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            color={onBand}
            onPress={navigation.goBack}
          />
        )}
        {onTitlePress ? (
          <Touchable label={null} onPress={onTitlePress} style={styles.titles}>
            {titles}
          </Touchable>
        ) : (
          <View style={styles.titles}>{titles}</View>
        )}
        {actions.map((action) => (
          <IconButton key={action.label} color={onBand} {...action} />
        ))}
      </Row>
      {band ? <Column style={styles.band}>{band}</Column> : null}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bar: { backgroundColor: palette.band },
  titleRow: {
    minHeight: 58,
    paddingVertical: 6,
    paddingLeft: spacing.page,
    paddingRight: spacing.page,
  },
  titleRowWithBack: { paddingLeft: 6 },
  titleRowWithActions: { paddingRight: 6 },
  titles: { flex: 1, minHeight: size.touchTarget, justifyContent: 'center' },
  band: { paddingHorizontal: spacing.page, paddingBottom: spacing.page },
}));
