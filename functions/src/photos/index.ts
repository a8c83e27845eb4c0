import type { Topic } from '@/functions/src/core/operation';

import { uploadPhoto } from './uploadPhoto';

export const photosTopic: Topic = { operations: [uploadPhoto] };
