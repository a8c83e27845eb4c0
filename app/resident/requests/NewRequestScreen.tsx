import type { ReactElement } from 'react';

import { useStoredInput } from '@/app/resident/drafts/useStoredInput';
import { EMPTY_REQUEST_FORM, type RequestFormValues } from '@/app/shared/requests/RequestFields';
import type { PhotoContent } from '@/domain/photo';
import { MAXIMUM_REQUEST_PHOTO_COUNT } from '@/domain/request';
import { useDependencies } from '@/lib/dependencies';

import { RequestForm, useRequestForm } from './RequestForm';

/** Continues the half-typed request, with any photo that was being picked when Android killed the app. */
export function NewRequestScreen(): ReactElement {
  const { photoPicker } = useDependencies();
  const form = useRequestForm({ ...EMPTY_REQUEST_FORM, photos: [] });
  const removeStoredInput = useStoredInput(form, {
    kind: 'request',
    isPhotoField: (fieldName) => fieldName === 'photos',
    splitValues: ({ photos, ...fields }) => ({ fields, photos }),
    async restoreValues(fields: RequestFormValues | null, storedPhotos: PhotoContent[] | null) {
      const photos = [...(storedPhotos ?? []), ...(await photoPicker.recoverPhotos())];
      return {
        ...(fields ?? EMPTY_REQUEST_FORM),
        photos: photos.slice(0, MAXIMUM_REQUEST_PHOTO_COUNT),
      };
    },
  });
  return <RequestForm form={form} confirmsDiscard={false} onQueued={removeStoredInput} />;
}
