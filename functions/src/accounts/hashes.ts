import { createHmac, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

import type { ServerDependencies } from '@/functions/src/core/dependencies';

/** One of OWASP's minimum settings for scrypt. It takes 16 MB, so many checks fit in one instance. */
const SCRYPT_OPTIONS = { N: 2 ** 14, r: 8, p: 5 };
const KEY_LENGTH = 32;

/** Stands for a code, a login or a client address without revealing it. */
export function computeKeyedHash({ hashSecret }: ServerDependencies, ...parts: string[]): string {
  return createHmac('sha256', hashSecret).update(JSON.stringify(parts)).digest('hex');
}

function deriveKey(password: string, salt: string): Promise<Buffer> {
  return new Promise((resolve, reject) =>
    scrypt(password, salt, KEY_LENGTH, SCRYPT_OPTIONS, (error, key) =>
      error ? reject(error) : resolve(key),
    ),
  );
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('hex');
  return `scrypt:${salt}:${(await deriveKey(password, salt)).toString('hex')}`;
}

/** Takes as long without a `passwordHash` as with one, so that timing does not reveal an account. */
export async function matchesPasswordHash(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  const [, salt = '', expectedKey] = passwordHash?.split(':') ?? [];
  const key = await deriveKey(password, salt);
  return expectedKey !== undefined && timingSafeEqual(key, Buffer.from(expectedKey, 'hex'));
}
