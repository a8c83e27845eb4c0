import { createStableId } from '@/functions/src/core/createStableId';

/** A contact has one invitation in a complex, so inviting it again replaces the earlier one. */
export function getInvitationId(complexId: string, contact: string): string {
  return createStableId(complexId, contact);
}
