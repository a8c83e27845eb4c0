import type { Confirmation } from '@/components/ConfirmationDialog';
import { useDialogs } from '@/components/Dialogs';

/** Ends a submission without a message. The form's input still counts as unsaved. */
export class SubmissionCancelledError extends Error {}

/** For the `sendValues` of `useSubmission`: the returned function throws unless the user confirms. */
export function useRequiredConfirmation(): (confirmation: Confirmation) => Promise<void> {
  const { askConfirmation } = useDialogs();
  return async (confirmation) => {
    if (!(await askConfirmation(confirmation)))
      throw new SubmissionCancelledError(`The user declined "${confirmation.title}".`);
  };
}
