import type { Topic } from '@/functions/src/core/operation';

export const requestsTopic: Topic = { operations: [] };
