import type { Topic } from '@/functions/src/core/operation';

import { approveMemberships } from './approveMemberships';
import { leaveApartment } from './leaveApartment';
import { linkApartment } from './linkApartment';
import { rejectMembership } from './rejectMembership';
import { revokeMembership } from './revokeMembership';

export const membershipsTopic: Topic = {
  operations: [
    linkApartment,
    approveMemberships,
    rejectMembership,
    revokeMembership,
    leaveApartment,
  ],
};
