import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftQueue } from '@/api/drafts';
import type { RouteProps } from '@/app/navigation/types';
import { EMPTY_REQUEST_FORM } from '@/app/shared/requests/RequestFields';
import { useResidenceLabel } from '@/app/shared/useResidenceLabel';
import { useDialogs } from '@/components/Dialogs';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Skeleton } from '@/components/Skeleton';
import type { PhotoContent } from '@/domain/photo';
import { useAccountStorage } from '@/lib/accountStorage';
import { useDependencies } from '@/lib/dependencies';
import { useMembership } from '@/lib/session';

import { RequestForm, type ResidentRequestValues } from './RequestForm';
import { createUnfinishedRequestStore } from './unfinishedRequest';

/** Continues the half-typed request, with any photo that was being picked when Android killed the app. */
export function NewRequestScreen(): ReactElement {
  const { photoPicker, reportError } = useDependencies();
  const accountStorage = useAccountStorage();
  const { apartmentId } = useMembership();
  const store = useMemo(
    () => createUnfinishedRequestStore(accountStorage, apartmentId),
    [accountStorage, apartmentId],
  );
  const [defaultValues, setDefaultValues] = useState<ResidentRequestValues>();

  useEffect(() => {
    photoPicker
      .recoverPhotos()
      .then(store.readValues)
      .then(setDefaultValues, (error: unknown) => {
        reportError(error);
        setDefaultValues({ ...EMPTY_REQUEST_FORM, photos: [] });
      });
  }, [photoPicker, reportError, store]);

  if (!defaultValues) return <LoadingForm />;
  return (
    <RequestForm
      defaultValues={defaultValues}
      onChange={(values, fieldName) => store.writeValues(values, fieldName).catch(reportError)}
      onQueued={() => store.clearValues().catch(reportError)}
    />
  );
}

/** A refused draft, which its edited copy replaces. */
export function EditRequestDraftScreen({ route }: RouteProps<'EditRequestDraft'>): ReactElement {
  const { id, request } = route.params.draft;
  const queue = useDraftQueue();
  const { showError } = useDialogs();
  const [photos, setPhotos] = useState<PhotoContent[]>();
  useEffect(() => void queue.readPhotos(id).then(setPhotos, showError), [id, queue, showError]);

  if (!photos) return <LoadingForm />;
  return (
    <RequestForm
      defaultValues={{ ...request, photos }}
      onQueued={() => queue.removeDraft(id).catch(showError)}
    />
  );
}

function LoadingForm(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('requests.form.title')} subtitle={useResidenceLabel()}>
      <ScrollContent>
        <Skeleton />
      </ScrollContent>
    </Screen>
  );
}
