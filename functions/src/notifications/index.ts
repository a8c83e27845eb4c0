import type { Topic } from '@/functions/src/core/operation';

export const notificationsTopic: Topic = { operations: [] };
