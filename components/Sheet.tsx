import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { Text } from './Text';

export const IsInSheetContext = createContext(false);

interface SheetProps {
  title?: string;
  /** Called on a swipe down, a tap outside and Android's back button. The parent then unmounts the sheet. */
  onClose(): void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`. Its children are drawn
 * in a portal, outside the screen's route: read route params in the parent and pass them down.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modal?.dismiss();
      return true;
    });
    return () => {
      isMountedRef.current = false;
      subscription.remove();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.page}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={() => isMountedRef.current && onClose()}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...styles.content, paddingBottom: spacing.page + insets.bottom }}
      >
        <IsInSheetContext value>
          {title ? <Text variant="section">{title}</Text> : null}
          {children}
        </IsInSheetContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

const useStyles = createStyles((palette) => ({
  background: {
    backgroundColor: palette.card,
    borderRadius: radius.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  handle: { width: 36, backgroundColor: palette.inputBorder },
  content: { gap: spacing.gap, paddingHorizontal: 20, paddingTop: spacing.small },
}));
