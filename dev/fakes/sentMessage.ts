import { defineCollection } from '@/domain/collection';

export interface SentMessage {
  id: string;
  channel: 'sms' | 'email' | 'push';
  /** A phone number, an e-mail address or, for a push, a user id. */
  recipient: string;
  title: string;
  body: string;
  deepLink: string | null;
  sentAt: number;
}

/** Emulated functions run in separate processes, so the fakes keep their state in Firestore. */
export const SENT_MESSAGES = defineCollection<SentMessage>('devSentMessages');
