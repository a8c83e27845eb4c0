import { type ReactElement, useEffect } from 'react';

import { useDraftQueue } from '@/api/drafts';
import type { RouteProps } from '@/app/navigation/types';
import { useDialogs } from '@/components/Dialogs';

import { RequestForm, useRequestForm } from './RequestForm';

/** A refused draft, which its edited copy replaces. */
export function EditRequestDraftScreen({ route }: RouteProps<'EditRequestDraft'>): ReactElement {
  const { id, request } = route.params.draft;
  const queue = useDraftQueue();
  const { showError } = useDialogs();
  const form = useRequestForm({ ...request, photos: [] });
  useEffect(() => {
    queue
      .readPhotos(id)
      .then((photos) => form.resetField('photos', { defaultValue: photos }), showError);
  }, [form, id, queue, showError]);

  return (
    <RequestForm
      form={form}
      confirmsDiscard
      onQueued={() => queue.removeDraft(id).catch(showError)}
    />
  );
}
