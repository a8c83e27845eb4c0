import type { Topic } from '@/functions/src/core/operation';

import { changeRequestStatus } from './changeRequestStatus';
import { commentOnRequest } from './commentOnRequest';
import { createRequest } from './createRequest';
import { fileRequest } from './fileRequest';
import { rateRequest } from './rateRequest';

export const requestsTopic: Topic = {
  operations: [createRequest, fileRequest, changeRequestStatus, commentOnRequest, rateRequest],
};
