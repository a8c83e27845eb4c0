import type { Topic } from '@/functions/src/core/operation';

export const votesTopic: Topic = { operations: [] };
