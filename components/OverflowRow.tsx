import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

import { createStyles, usePalette } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { IconButton } from './IconButton';
import { useMotion } from './motion';

/** The share of the row's width that one tap on the arrow scrolls. */
const SCROLL_STEP_RATIO = 0.6;

/** A row on the page that scrolls sideways. An arrow shows while there is more to the right. */
export function OverflowRow(props: Pick<ScrollViewProps, 'role' | 'children'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { isReduced } = useMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const hasHiddenContent = width > 0 && contentWidth - spacing.page > offset + width;

  function scrollForward(): void {
    scrollViewRef.current?.scrollTo({
      x: offset + width * SCROLL_STEP_RATIO,
      animated: !isReduced,
    });
  }

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        {...props}
      />
      {hasHiddenContent && (
        <LinearGradient
          colors={[`${palette.page}00`, palette.page]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          locations={[0, 0.35]}
          style={styles.arrow}
        >
          <IconButton
            icon="chevron-right"
            label={t('common.showRest')}
            color={palette.text}
            onPress={scrollForward}
          />
        </LinearGradient>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { marginHorizontal: -spacing.page },
  content: { gap: spacing.small, paddingHorizontal: spacing.page },
  arrow: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingLeft: spacing.small,
  },
}));
