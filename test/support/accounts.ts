import { randomUUID } from 'node:crypto';

import { SENT_MESSAGES } from '@/dev/fakes/sentMessage';
import { parseCode, type SessionGrant } from '@/domain/operations/accounts';
import type { User } from '@/domain/user';
import { createAccount } from '@/functions/src/accounts/createAccount';
import { requestCode } from '@/functions/src/accounts/requestCode';
import { verifyCode } from '@/functions/src/accounts/verifyCode';
import { buildUser } from '@/test/factories/core';

import type { TestServer } from './server';

export const PASSWORD = 'correct horse';

/** The Auth emulator keeps its accounts between tests, so each test takes a new address. */
export function createRandomEmail(): string {
  return `${randomUUID()}@kalitka.example`;
}

/** Calls `requestCode` and returns the code that reached the contact. */
export async function receiveCode(
  server: TestServer,
  input: object,
  userId?: string,
): Promise<string> {
  const identity = userId ? { uid: userId, authTime: Date.now() / 1000 } : null;
  await requestCode(
    server.dependencies,
    { identity, address: '127.0.0.1' },
    { language: 'en', ...input },
  );
  const messages = await server.database.listRecords(SENT_MESSAGES);
  return parseCode(messages.sort((left, right) => left.sentAt - right.sentAt).at(-1).body);
}

/** Calls `verifyCode`. A registration gets a name and PASSWORD unless `input` has them. */
export function submitCode(server: TestServer, input: object): Promise<SessionGrant> {
  return verifyCode(server.dependencies, {
    idempotencyKey: randomUUID(),
    name: 'Ivan Petrov',
    language: 'en',
    password: PASSWORD,
    ...input,
  });
}

/** A user with an Auth account, confirmed contacts and PASSWORD. */
export async function createAccountHolder(
  server: TestServer,
  fields: Partial<User> = {},
): Promise<User> {
  const user = buildUser(fields);
  await createAccount(server.dependencies, user, PASSWORD);
  return user;
}

/** Runs `runAttempt` `count` times in sequence, and ignores its failures. */
export async function repeatAttempt(
  count: number,
  runAttempt: () => Promise<unknown>,
): Promise<void> {
  for (let index = 0; index < count; index += 1) await runAttempt().catch(() => undefined);
}
