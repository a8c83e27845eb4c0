import type { ImageProps } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type FormPhoto, usePhotoContent } from '@/api/photos';
import { IconButton } from '@/components/IconButton';
import { JpegImage } from '@/components/JpegImage';
import { useMotion } from '@/components/motion';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createStyles, usePalette } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

/** The full-size photo. Its thumbnail is shown while it loads, and offline. */
export function FullPhoto({
  photo,
  ...props
}: { photo: FormPhoto } & Omit<ImageProps, 'source'>): ReactElement {
  return <JpegImage base64={usePhotoContent(photo).data ?? photo.thumbnail} {...props} />;
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoStrip({ photos }: { photos: FormPhoto[] }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <Row isWrapping gap={spacing.small}>
      {photos.map((photo, index) => (
        <Touchable
          key={index}
          label={t('common.photos.open', { position: index + 1 })}
          onPress={() => setOpenIndex(index)}
        >
          <JpegImage base64={photo.thumbnail} style={styles.thumbnail} />
        </Touchable>
      ))}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </Row>
  );
}

interface PhotoViewerProps {
  photos: FormPhoto[];
  initialIndex: number;
  onClose(): void;
}

function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const { isReduced } = useMotion();
  return (
    <Modal
      animationType={isReduced ? 'none' : 'fade'}
      statusBarTranslucent
      onRequestClose={onClose}
    >
      <View style={styles.viewer}>
        <FlatList
          horizontal
          pagingEnabled
          data={photos}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
          onScroll={(event) =>
            setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item }) => (
            <ScrollView maximumZoomScale={4}>
              <FullPhoto photo={item} contentFit="contain" style={{ width, height }} />
            </ScrollView>
          )}
        />
        <Row isSpread style={[styles.viewerBar, { top: insets.top }]}>
          <Text variant="title" color={palette.white}>
            {t('common.photos.position', { position: currentIndex + 1, total: photos.length })}
          </Text>
          <IconButton
            icon="close"
            label={t('common.close')}
            color={palette.white}
            onPress={onClose}
          />
        </Row>
      </View>
    </Modal>
  );
}

const useStyles = createStyles((palette) => ({
  thumbnail: { width: 72, height: 72, borderRadius: radius.card },
  viewer: { flex: 1, backgroundColor: palette.black },
  viewerBar: { position: 'absolute', left: spacing.page, right: spacing.small },
}));
