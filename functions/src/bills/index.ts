import type { Topic } from '@/functions/src/core/operation';

export const billsTopic: Topic = { operations: [] };
