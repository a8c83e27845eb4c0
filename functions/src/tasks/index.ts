import type { Topic } from '@/functions/src/core/operation';

import { runPendingTasks } from './runTask';

export const tasksTopic: Topic = { operations: [], frequentJobs: [runPendingTasks] };
