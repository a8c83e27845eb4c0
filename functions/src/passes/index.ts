import type { Topic } from '@/functions/src/core/operation';

import { checkPass } from './checkPass';
import { createPass } from './createPass';
import { listExpectedGuests } from './listExpectedGuests';
import { reviewPass } from './reviewPass';
import { revokePass } from './revokePass';

export const passesTopic: Topic = {
  operations: [createPass, reviewPass, revokePass, checkPass, listExpectedGuests],
};
