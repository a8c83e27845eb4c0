import { defineCollection } from './collection';
import { createTextSchema } from './schemas';
import type { Instant } from './time';

export interface Feedback {
  id: string;
  userId: string;
  text: string;
  appVersion: string;
  device: string;
  at: Instant;
  /** Set by the server once the message is e-mailed to the developers. */
  emailedAt?: Instant;
}

export const FEEDBACK = defineCollection<Feedback>('feedback');

/** firestore.rules has the same limit. */
export const feedbackTextSchema = createTextSchema(4000);
