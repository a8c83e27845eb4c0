import type { Topic } from '@/functions/src/core/operation';

export const teamTopic: Topic = { operations: [] };
