import type { Topic } from '@/functions/src/core/operation';

import { exportMonthlyReport } from './exportMonthlyReport';
import { exportVoteResults } from './exportVoteResults';

export const reportsTopic: Topic = { operations: [exportMonthlyReport, exportVoteResults] };
