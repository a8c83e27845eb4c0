import { COMPLEXES } from '@/domain/complex';
import { isEmail } from '@/domain/contact';
import { AppError } from '@/domain/errors';
import { type Invitation, INVITATION_LIFETIME_DAYS, INVITATIONS } from '@/domain/invitation';
import type { Language } from '@/domain/language';
import { inviteMemberContract } from '@/domain/operations/team';
import { PARTNERS } from '@/domain/partner';
import { DAY_MS } from '@/domain/time';
import { findContactOwnerId } from '@/functions/src/accounts/contacts';
import { requireStaff } from '@/functions/src/core/access';
import { logFailure } from '@/functions/src/core/callable';
import { commitBatch } from '@/functions/src/core/commit';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { findStoredOutput } from '@/functions/src/core/findStoredOutput';
import { defineOperation } from '@/functions/src/core/operation';
import { recordActivity } from '@/functions/src/core/recordActivity';
import { getComplexRecord, getRecord, getReference } from '@/functions/src/core/records';
import { getTranslate } from '@/functions/src/core/translators';
import { TEAM_BY_COMPLEX } from '@/functions/src/lookups/definitions';
import { readLookup } from '@/functions/src/lookups/readLookup';
import { sendToContact } from '@/functions/src/messaging/sendToContact';

import { buildInvitation } from './teamRecords';

/** Staff learn only whether the contact is in their own team, not whether it has an account. */
export const inviteMember = defineOperation(inviteMemberContract, {
  access: requireStaff,
  rateLimit: { maximumCount: 100, windowMs: DAY_MS },
  async handle(dependencies, caller, { complexId, ...details }) {
    const { contact, role, partnerId } = details;
    const [storedOutput, complex, partner, contactOwnerId, team] = await Promise.all([
      findStoredOutput<{ invitationId: string }>(dependencies, caller),
      getRecord(dependencies, COMPLEXES, complexId),
      partnerId ? getComplexRecord(dependencies, PARTNERS, { id: partnerId, complexId }) : null,
      findContactOwnerId(dependencies, contact),
      readLookup(dependencies, TEAM_BY_COMPLEX, [complexId]),
    ]);
    if (storedOutput) return storedOutput;
    if (team.some(({ id }) => id === contactOwnerId))
      throw new AppError(
        'alreadyInTeam',
        `The contact already has a role in complex ${complexId}.`,
      );

    const invitation = buildInvitation(
      complex,
      { ...details, partnerName: partner?.name ?? null, invitedBy: caller.user.id },
      dependencies.clock.getTime(),
    );
    const output = await commitBatch(dependencies, caller, (batch) => {
      batch.set(getReference(dependencies, INVITATIONS, invitation.id), invitation);
      recordActivity(batch, dependencies, caller.user, {
        complexId,
        subject: 'role',
        template: 'team.activity.invited',
        params: { role, contactEnd: maskContact(contact) },
      });
      return { invitationId: invitation.id };
    });
    await sendInvitation(dependencies, invitation, caller.user.language);
    return output;
  },
});

/** The log outlives the invitation, so it keeps only enough of the contact to recognise it. */
function maskContact(contact: string): string {
  return isEmail(contact) ? contact.replace(/^(.{1,2}).*@/, '$1…@') : `…${contact.slice(-4)}`;
}

/** A failed message leaves the invitation valid, and the team list shows that it was not delivered. */
async function sendInvitation(
  dependencies: ServerDependencies,
  { id, contact, complexName, role }: Invitation,
  language: Language,
): Promise<void> {
  const t = getTranslate(language);
  const params = {
    complexName,
    role: t(`common.roles.${role}`),
    dayCount: INVITATION_LIFETIME_DAYS,
  };
  try {
    await sendToContact(dependencies, contact, {
      title: t('team.message.title', params),
      body: t(isEmail(contact) ? 'team.message.emailBody' : 'team.message.smsBody', params),
    });
    await getReference(dependencies, INVITATIONS, id).update({ isDelivered: true });
  } catch (error) {
    logFailure('Sending an invitation', error);
  }
}
