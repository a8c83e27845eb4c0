import type { Topic } from '@/functions/src/core/operation';

export const membershipsTopic: Topic = { operations: [] };
