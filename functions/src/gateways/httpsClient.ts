import type Joi from 'joi';

import { AppError } from '@/domain/errors';
import { SECOND_MS } from '@/domain/time';

export interface GatewaySettings {
  url: string;
  secret: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

/** Throws `unavailable` on a timeout, a status other than 2xx, or a reply that fails `replySchema`. */
export async function postToGateway<Reply>(
  { url, secret, timeoutMs = DEFAULT_TIMEOUT_MS }: GatewaySettings,
  path: string,
  body: object,
  replySchema: Joi.ObjectSchema<Reply>,
): Promise<Reply> {
  try {
    const response = await fetch(url.replace(/\/$/, '') + path, {
      method: 'POST',
      headers: { authorization: `Bearer ${secret}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok)
      throw new AppError('unavailable', `POST ${path} returned status ${response.status}.`);
    return await replySchema.validateAsync(await response.json(), {
      presence: 'required',
      stripUnknown: true,
    });
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError('unavailable', `POST ${path} failed with ${(error as Error).name}.`);
  }
}
