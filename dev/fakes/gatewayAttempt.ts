import { defineCollection } from '@/domain/collection';
import type { Kopecks } from '@/domain/money';
import type { Instant } from '@/domain/time';

/** A payment as the fake gateway records it. */
export interface GatewayAttempt {
  id: string;
  amount: Kopecks;
  status: 'pending' | 'succeeded' | 'failed' | 'refunded';
  createdAt: Instant;
}

export const GATEWAY_ATTEMPTS = defineCollection<GatewayAttempt>('devGatewayAttempts');
