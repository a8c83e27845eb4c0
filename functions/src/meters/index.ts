import type { Topic } from '@/functions/src/core/operation';

export const metersTopic: Topic = { operations: [] };
