import type { Topic } from '@/functions/src/core/operation';

export const passesTopic: Topic = { operations: [] };
