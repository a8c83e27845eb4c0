import type { Topic } from '@/functions/src/core/operation';

export const reportsTopic: Topic = { operations: [] };
