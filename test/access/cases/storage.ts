import { LOOKUP_DOCUMENTS } from '@/functions/src/lookups/definitions';
import { STORED_FORMATS } from '@/functions/src/lookups/storedFormat';
import { TASKS } from '@/functions/src/tasks/enqueueTask';
import { createServerOnlyCase } from '@/test/access/commonCases';
import type { AccessCases } from '@/test/access/types';

export const cases: AccessCases = {
  collections: [LOOKUP_DOCUMENTS, STORED_FORMATS, TASKS].map(createServerOnlyCase),
  operations: [],
};
