import type { Topic } from '@/functions/src/core/operation';

export const complexTopic: Topic = { operations: [] };
