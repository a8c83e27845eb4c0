import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { SchemaForm } from '@/components/form/useSchemaForm';
import type { Draft } from '@/domain/draft';
import { useAccountStorage } from '@/lib/accountStorage';
import { useDependencies } from '@/lib/dependencies';
import { createDraftInputStorage } from '@/lib/draftInputStorage';
import { useMembership } from '@/lib/session';

/** Converts between a form's values and the `Fields` and `Photos` that the phone stores. */
export interface InputFormat<Values, Fields, Photos> {
  kind: Draft['kind'];
  isPhotoField(fieldName: string): boolean;
  splitValues(values: Values): { fields: Fields; photos: Photos };
  /** Null stands for a part that is not stored. */
  restoreValues(fields: Fields | null, photos: Photos | null): Values | Promise<Values>;
}

/**
 * Restores the current apartment's unsent input into `form`, and stores each change, so that the
 * input outlasts the screen and the process. Returns the function that removes the stored input.
 */
export function useStoredInput<Values extends FieldValues, Output, Fields, Photos>(
  form: SchemaForm<Values, Output>,
  format: InputFormat<Values, Fields, Photos>,
): () => Promise<void> {
  const { reportError } = useDependencies();
  const accountStorage = useAccountStorage();
  const { apartmentId } = useMembership();
  const [storage] = useState(() =>
    createDraftInputStorage<Fields, Photos>(accountStorage, format.kind, apartmentId),
  );

  const restoreInput = useEffectEvent(async () => {
    const { fields, photos } = await storage.readInput();
    const values = await format.restoreValues(fields, photos);
    form.reset(values, { keepDefaultValues: true, keepDirtyValues: true });
  });

  /** `fieldName` is undefined after a reset, which can change every field. */
  const storeChange = useEffectEvent(async (fieldName: string | undefined) => {
    const { fields, photos } = format.splitValues(form.getValues());
    await Promise.all([
      storage.writeFields(fields),
      (fieldName === undefined || format.isPhotoField(fieldName)) && storage.writePhotos(photos),
    ]);
  });

  useEffect(() => {
    restoreInput().catch(reportError);
    return form.subscribe({
      formState: { values: true },
      callback: ({ name }) => void storeChange(name).catch(reportError),
    });
  }, [form, reportError]);

  return () => storage.removeInput().catch(reportError);
}
