import Joi from 'joi';

import {
  type Complex,
  COMPLEXES,
  DEFAULT_REQUEST_DUE_DAYS,
  getComplexNameKey,
} from '@/domain/complex';
import { contactSchema } from '@/domain/contact';
import { type Invitation, INVITATIONS } from '@/domain/invitation';
import { complexNameSchema } from '@/domain/operations/complex';
import { VALIDATION_OPTIONS } from '@/domain/schemas';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getCollection, getReference } from '@/functions/src/core/records';
import { COMPLEXES_BY_NAME } from '@/functions/src/lookups/definitions';
import { migrateDatabase } from '@/functions/src/lookups/migrateDatabase';
import { readLookup } from '@/functions/src/lookups/readLookup';
import { updateLookups } from '@/functions/src/lookups/updateLookups';
import { buildInvitation, queryTeam } from '@/functions/src/team/teamRecords';

interface NewComplex {
  name: string;
  timezone: string;
  /** The first staff member's e-mail address or phone number. */
  contact: string;
}

const newComplexSchema = Joi.object<NewComplex>({
  name: complexNameSchema,
  timezone: Joi.string()
    .pattern(/^[A-Za-z]/)
    .custom(
      (timeZone: string) => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone,
    )
    .error(new Error('timezone must be an IANA name, such as Europe/Moscow.')),
  contact: contactSchema.error(new Error('contact must be an e-mail address or a phone number.')),
});

/**
 * Creates a complex and invites its first staff member. Until someone accepts, calling it again with
 * the same name replaces the invitation, which corrects a mistyped contact or renews an expired one.
 */
export async function createComplex(
  dependencies: Pick<ServerDependencies, 'firestore' | 'clock'>,
  input: Partial<NewComplex>,
): Promise<{ complex: Complex; invitation: Invitation }> {
  const { value, error } = newComplexSchema.validate(input, VALIDATION_OPTIONS);
  if (error) throw new Error(error.message);
  const { name, timezone, contact } = value;
  // A new database has no format version yet.
  if ((await getCollection(dependencies, COMPLEXES).limit(1).get()).empty)
    await migrateDatabase(dependencies);

  return dependencies.firestore.runTransaction(async (transaction) => {
    const [namesake] = await readLookup(
      dependencies,
      COMPLEXES_BY_NAME,
      [getComplexNameKey(name)],
      transaction,
    );
    const reference = getReference(dependencies, COMPLEXES, namesake?.id);
    const [members, earlierInvitations] = await Promise.all([
      transaction.get(queryTeam(dependencies, reference.id).limit(1)),
      transaction.get(
        getCollection(dependencies, INVITATIONS).where('complexId', '==', reference.id),
      ),
    ]);
    if (!members.empty)
      throw new Error(
        `A complex with name "${name}" exists and has staff. Residents choose by name, so use another.`,
      );

    const complex: Complex = {
      id: reference.id,
      name,
      timezone,
      requestDueDays: DEFAULT_REQUEST_DUE_DAYS,
      phone: null,
      emergencyPhone: null,
      email: null,
      address: '',
      officeHours: '',
    };
    const invitation = buildInvitation(
      complex,
      { contact, role: 'staff', partnerId: null, partnerName: null, invitedBy: null },
      dependencies.clock.getTime(),
    );
    for (const { ref } of earlierInvitations.docs) transaction.delete(ref);
    transaction.set(reference, complex);
    updateLookups(transaction, dependencies, COMPLEXES, { before: null, after: complex });
    transaction.set(getReference(dependencies, INVITATIONS, invitation.id), invitation);
    return { complex, invitation };
  });
}
