import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/Dialogs';
import { MenuGroup } from '@/components/MenuGroup';
import { Sheet } from '@/components/Sheet';
import type { PhotoContent } from '@/domain/photo';
import { useDependencies } from '@/lib/dependencies';

interface PhotoSourceSheetProps {
  maximumCount: number;
  onPick(photos: PhotoContent[]): void;
  onClose(): void;
}

/** Offers the camera and the gallery. `onPick` is called after the sheet has closed. */
export function PhotoSourceSheet({
  maximumCount,
  onPick,
  onClose,
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { photoPicker } = useDependencies();
  const { showError } = useDialogs();

  function pickPhotos(source: 'camera' | 'gallery'): void {
    onClose();
    photoPicker.pickPhotos(source, maximumCount).then(onPick, showError);
  }

  return (
    <Sheet title={t('common.photos.add')} onClose={onClose}>
      <MenuGroup
        items={[
          {
            icon: 'camera-outline',
            title: t('common.photos.takePhoto'),
            onPress: () => pickPhotos('camera'),
          },
          {
            icon: 'image-multiple-outline',
            title: t('common.photos.chooseFromGallery'),
            onPress: () => pickPhotos('gallery'),
          },
        ]}
      />
    </Sheet>
  );
}
