import type { Topic } from '@/functions/src/core/operation';

import { getSetupStatus } from './getSetupStatus';
import { saveComplexSettings } from './saveComplexSettings';

export const complexTopic: Topic = { operations: [saveComplexSettings, getSetupStatus] };
