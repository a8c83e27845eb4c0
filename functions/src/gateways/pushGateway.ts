import { createHash } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';
import Joi from 'joi';

import { defineCollection } from '@/domain/collection';
import { getCollection, getReference, listRecords } from '@/functions/src/core/records';

import { type GatewaySettings, postToGateway } from './httpsClient';

interface DeviceToken {
  userId: string;
  token: string;
  platform: 'ios' | 'android';
}

export interface PushGateway {
  /** A token belongs to one user: registering it again moves it. */
  registerToken(deviceToken: DeviceToken): Promise<void>;
  /** Sends to every device of the user whose id is `recipient`. */
  sendMessage(recipient: string, title: string, body: string, deepLink?: string): Promise<void>;
}

export const PUSH_TOKENS = defineCollection<DeviceToken & { id: string }>('pushTokens');

interface PushMessage {
  userId: string;
  devices: Omit<DeviceToken, 'userId'>[];
  title: string;
  body: string;
  deepLink: string | null;
}

/** Delivers a message and returns the tokens that the push service reports dead. */
type PushTransport = (message: PushMessage) => Promise<{ deadTokens: string[] }>;

export function getPushTokenId(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function createPushGateway(firestore: Firestore, sendPush: PushTransport): PushGateway {
  return {
    async registerToken(deviceToken) {
      const id = getPushTokenId(deviceToken.token);
      await getReference({ firestore }, PUSH_TOKENS, id).set({ ...deviceToken, id });
    },
    async sendMessage(userId, title, body, deepLink) {
      const deviceTokens = await listRecords(
        getCollection({ firestore }, PUSH_TOKENS).where('userId', '==', userId),
      );
      if (deviceTokens.length === 0) return;
      const devices = deviceTokens.map(({ token, platform }) => ({ token, platform }));
      const { deadTokens } = await sendPush({
        userId,
        devices,
        title,
        body,
        deepLink: deepLink ?? null,
      });
      await Promise.all(
        deadTokens.map((token) =>
          getReference({ firestore }, PUSH_TOKENS, getPushTokenId(token)).delete(),
        ),
      );
    },
  };
}

export function createHttpsPushTransport(settings: GatewaySettings): PushTransport {
  const replySchema = Joi.object<{ deadTokens: string[] }>({
    deadTokens: Joi.array().items(Joi.string().optional()).max(100),
  });
  return ({ devices, title, body, deepLink }) =>
    postToGateway(settings, '/push/send', { devices, title, body, deepLink }, replySchema);
}
