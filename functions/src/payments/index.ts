import type { Topic } from '@/functions/src/core/operation';

export const paymentsTopic: Topic = { operations: [] };
