import type { Topic } from '@/functions/src/core/operation';

export const accountsTopic: Topic = { operations: [] };
