import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import { MEMBERSHIPS } from '@/domain/membership';
import { deleteAccountContract } from '@/domain/operations/accounts';
import { ORDERS } from '@/domain/order';
import { OPEN_PAYMENT_STATUSES, PAYMENTS } from '@/domain/payment';
import { isOpenRequest, REQUESTS } from '@/domain/request';
import { listContacts, USERS } from '@/domain/user';
import { allowAnyUser } from '@/functions/src/core/access';
import { commitBatch } from '@/functions/src/core/commit';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { defineOperation } from '@/functions/src/core/operation';
import { getCollection, getRecord, getReference, listRecords } from '@/functions/src/core/records';
import { updateLookups } from '@/functions/src/lookups/updateLookups';
import { applyStatusChange } from '@/functions/src/requests/events';
import { applyOrderStatus } from '@/functions/src/shop/orderRecords';
import { isLastStaffMember } from '@/functions/src/team/teamRecords';
import { NO_ROLE, updateRole } from '@/functions/src/team/updateRole';

import { getContactId, ignoreAuthError, VERIFIED_CONTACTS } from './contacts';
import { assertCurrentPassword, CREDENTIALS } from './credentials';
import { erasePersonalData } from './erasePersonalData';

/** The profile and the password go last, so an interrupted deletion is finished by asking again. */
export const deleteAccount = defineOperation(deleteAccountContract, {
  access: allowAnyUser,
  async handle(dependencies, caller, { password }) {
    const { user } = caller;
    await assertCurrentPassword(dependencies, user, password);
    await dependencies.firestore.runTransaction((transaction) =>
      endAccess(transaction, dependencies, user.id),
    );
    await erasePersonalData(dependencies, user);
    await commitBatch(dependencies, caller, (batch) => {
      for (const contact of listContacts(user))
        batch.delete(getReference(dependencies, VERIFIED_CONTACTS, getContactId(contact)));
      batch.delete(getReference(dependencies, CREDENTIALS, user.id));
      batch.delete(getReference(dependencies, USERS, user.id));
    });
    await dependencies.auth.deleteUser(user.id).catch(ignoreAuthError('auth/user-not-found'));
    return null;
  },
});

/** Checks and ends in one transaction, so that no payment starts, and no colleague leaves, in between. */
async function endAccess(
  transaction: Transaction,
  dependencies: ServerDependencies,
  userId: string,
): Promise<void> {
  const user = await getRecord(dependencies, USERS, userId, transaction);
  const [openPayments, orders, newRequests, memberships, lastStaffFlags] = await Promise.all([
    listRecords(
      getCollection(dependencies, PAYMENTS)
        .where('userId', '==', user.id)
        .where('status', 'in', OPEN_PAYMENT_STATUSES)
        .limit(1),
      transaction,
    ),
    listRecords(getCollection(dependencies, ORDERS).where('userId', '==', user.id), transaction),
    listRecords(
      getCollection(dependencies, REQUESTS)
        .where('userId', '==', user.id)
        .where('status', '==', 'new'),
      transaction,
    ),
    listRecords(
      getCollection(dependencies, MEMBERSHIPS).where('userId', '==', user.id),
      transaction,
    ),
    Promise.all(
      user.roleComplexIds.map((complexId) =>
        isLastStaffMember(dependencies, user.id, complexId, transaction),
      ),
    ),
  ]);
  const openOrders = orders.filter(isOpenRequest);
  if (openPayments.length > 0 || openOrders.some(({ isPaid }) => isPaid)) {
    throw new AppError(
      'deletionHasOpenPayment',
      `User ${user.id} has an open payment, refund or paid order.`,
    );
  }
  if (lastStaffFlags.includes(true))
    throw new AppError(
      'deletionByLastStaff',
      `User ${user.id} is the last staff member of a complex.`,
    );

  for (const request of newRequests)
    applyStatusChange(transaction, dependencies, request, {
      actorId: user.id,
      party: 'author',
      status: 'cancelled',
      reason: null,
    });
  for (const order of openOrders)
    applyOrderStatus(transaction, dependencies, order, { status: 'cancelled', refundReason: null });
  for (const membership of memberships) {
    transaction.delete(getReference(dependencies, MEMBERSHIPS, membership.id));
    updateLookups(transaction, dependencies, MEMBERSHIPS, { before: membership, after: null });
  }
  updateRole(transaction, dependencies, user, NO_ROLE);
  transaction.update(getReference(dependencies, USERS, user.id), {
    residentComplexIds: [],
    approvedComplexIds: [],
  });
}
