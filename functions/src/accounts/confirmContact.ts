import { isEmail } from '@/domain/contact';
import { AppError } from '@/domain/errors';
import { confirmContactContract } from '@/domain/operations/accounts';
import { USERS } from '@/domain/user';
import { allowAnyUser, assertAccess } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { findRecord, getRecord, getReference } from '@/functions/src/core/records';
import { updateProfile } from '@/functions/src/memberships/updateProfile';

import { consumeCode } from './codes';
import { claimAuthEmail, getContactId, VERIFIED_CONTACTS } from './contacts';
import { sendSecurityNotice } from './sendSecurityNotice';

export const confirmContact = defineOperation(confirmContactContract, {
  access: allowAnyUser,
  async handle(dependencies, caller, { contact, code }) {
    const userId = caller.user.id;
    const requesterId = await consumeCode(dependencies, {
      purpose: 'changeContact',
      contact,
      code,
      idempotencyKey: String(caller.resultId),
    });
    assertAccess(requesterId === userId, 'the user who requested the code');

    await commitTransaction(dependencies, caller, async (transaction) => {
      const id = getContactId(contact);
      const [user, verifiedContact] = await Promise.all([
        getRecord(dependencies, USERS, userId, transaction),
        findRecord(dependencies, VERIFIED_CONTACTS, id, transaction),
      ]);
      if (verifiedContact)
        throw new AppError('contactTaken', 'The contact already belongs to an account.');
      const field = isEmail(contact) ? 'email' : 'phone';
      await updateProfile(transaction, dependencies, user, { [field]: contact });
      transaction.create(getReference(dependencies, VERIFIED_CONTACTS, id), { id, userId });
      if (user[field])
        transaction.delete(
          getReference(dependencies, VERIFIED_CONTACTS, getContactId(user[field])),
        );
    });
    if (isEmail(contact)) await claimAuthEmail(dependencies, userId, contact);
    await sendSecurityNotice(dependencies, caller.user, 'contactChanged');
    return { customToken: await dependencies.auth.createCustomToken(userId) };
  },
});
