import type { Topic } from '@/functions/src/core/operation';

export const importsTopic: Topic = { operations: [] };
