import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FormPhoto } from '@/api/photos';
import { useDialogs } from '@/components/Dialogs';
import { FieldFrame, type FieldProps } from '@/components/form/FieldFrame';
import { Icon } from '@/components/Icon';
import { JpegImage } from '@/components/JpegImage';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { AppError } from '@/domain/errors';
import { createStyles, usePalette } from '@/styles/theme';
import { radius, size, spacing } from '@/styles/tokens';

import { PhotoSourceSheet } from './PhotoSourceSheet';

/** Holds `FormPhoto[]`. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  maximumCount,
}: FieldProps<Values, Output> & { maximumCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { showError } = useDialogs();
  const { field, fieldState } = useController({ control, name });
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const photos: FormPhoto[] = field.value;

  function addPhotos(pickedPhotos: FormPhoto[]): void {
    const allPhotos = [...photos, ...pickedPhotos];
    field.onChange(allPhotos.slice(0, maximumCount));
    // Some Android galleries ignore the selection limit.
    if (allPhotos.length > maximumCount) {
      showError(
        new AppError('tooManyPhotos', `${allPhotos.length} photos exceed maximumCount.`, {
          limit: maximumCount,
        }),
      );
    }
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Row isWrapping gap={spacing.small}>
        {photos.map((photo, index) => (
          <View key={index}>
            <JpegImage base64={photo.thumbnail} style={styles.tile} />
            <Touchable
              label={t('common.photos.remove', { position: index + 1 })}
              onPress={() => field.onChange(photos.filter((other) => other !== photo))}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} color={palette.card} />
              </View>
            </Touchable>
          </View>
        ))}
        {photos.length < maximumCount && (
          <Touchable
            label={t('common.photos.add')}
            onPress={() => setIsChoosingSource(true)}
            style={[styles.tile, styles.addButton]}
          >
            <Icon name="camera-plus-outline" size={28} color={palette.primary} />
          </Touchable>
        )}
      </Row>
      {isChoosingSource && (
        <PhotoSourceSheet
          maximumCount={maximumCount - photos.length}
          onPick={addPhotos}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createStyles((palette) => ({
  tile: { width: 80, height: 80, borderRadius: radius.card, overflow: 'hidden' },
  addButton: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.container },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.tiny,
  },
  removeIcon: { padding: 3, borderRadius: radius.round, backgroundColor: palette.text },
}));
