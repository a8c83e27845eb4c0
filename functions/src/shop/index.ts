import type { Topic } from '@/functions/src/core/operation';

export const shopTopic: Topic = { operations: [] };
