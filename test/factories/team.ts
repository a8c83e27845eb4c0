import { TEST_START_TIME } from '@/dev/services/environment';
import type { Complex } from '@/domain/complex';
import { type Invitation, INVITATION_LIFETIME_MS } from '@/domain/invitation';
import { getInvitationId } from '@/functions/src/team/getInvitationId';

export function buildInvitation(
  complex: Complex,
  contact: string,
  fields: Partial<Invitation> = {},
): Invitation {
  const { expiresAt = TEST_START_TIME + INVITATION_LIFETIME_MS } = fields;
  return {
    id: getInvitationId(complex.id, contact),
    complexId: complex.id,
    complexName: complex.name,
    contact,
    role: 'guard',
    partnerId: null,
    partnerName: null,
    invitedBy: null,
    isDelivered: true,
    expiresAt,
    deleteAt: new Date(expiresAt),
    ...fields,
  };
}
