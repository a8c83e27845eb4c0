import type { Topic } from '@/functions/src/core/operation';

export const apartmentsTopic: Topic = { operations: [] };
