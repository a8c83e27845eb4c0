import type { Query } from 'firebase-admin/firestore';

import { APARTMENTS } from '@/domain/apartment';
import { BILLS } from '@/domain/bill';
import { INVITATIONS } from '@/domain/invitation';
import { METERS } from '@/domain/meter';
import { getSetupStatusContract } from '@/domain/operations/complex';
import { requireStaff } from '@/functions/src/core/access';
import { defineOperation } from '@/functions/src/core/operation';
import { queryTeam } from '@/functions/src/team/teamRecords';

async function hasAtLeast(query: Query, documentCount: number): Promise<boolean> {
  return (await query.select().limit(documentCount).get()).size === documentCount;
}

export const getSetupStatus = defineOperation(getSetupStatusContract, {
  access: requireStaff,
  async handle(dependencies, _caller, { complexId }) {
    const hasRecords = ({ name }: { name: string }): Promise<boolean> =>
      hasAtLeast(dependencies.firestore.collection(name).where('complexId', '==', complexId), 1);
    const [apartments, meters, bills, hasInvitations, hasColleagues] = await Promise.all([
      hasRecords(APARTMENTS),
      hasRecords(METERS),
      hasRecords(BILLS),
      hasRecords(INVITATIONS),
      hasAtLeast(queryTeam(dependencies, complexId), 2),
    ]);
    return { apartments, meters, team: hasInvitations || hasColleagues, bills };
  },
});
