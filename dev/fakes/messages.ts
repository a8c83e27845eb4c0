import type { Firestore } from 'firebase-admin/firestore';

import { getReference } from '@/functions/src/core/records';
import { createPushGateway, type PushGateway } from '@/functions/src/gateways/pushGateway';
import type { SmsGateway } from '@/functions/src/gateways/smsGateway';

import { SENT_MESSAGES, type SentMessage } from './sentMessage';

export async function recordMessage(
  firestore: Firestore,
  message: Omit<SentMessage, 'id' | 'sentAt'>,
): Promise<void> {
  const reference = getReference({ firestore }, SENT_MESSAGES);
  await reference.create({ ...message, id: reference.id, sentAt: Date.now() });
}

export function createFakeSmsGateway(firestore: Firestore): SmsGateway {
  return {
    sendMessage: (recipient, title, body) =>
      recordMessage(firestore, { channel: 'sms', recipient, title, body, deepLink: null }),
  };
}

/** Reports a token that starts with `dead` as dead. */
export function createFakePushGateway(firestore: Firestore): PushGateway {
  return createPushGateway(firestore, async ({ userId, devices, title, body, deepLink }) => {
    await recordMessage(firestore, { channel: 'push', recipient: userId, title, body, deepLink });
    return {
      deadTokens: devices.map(({ token }) => token).filter((token) => token.startsWith('dead')),
    };
  });
}
