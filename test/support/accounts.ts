import { randomUUID } from 'node:crypto';

import { SENT_MESSAGES } from '@/dev/fakes/sentMessage';
import { parseCode } from '@/domain/operations/accounts';
import { requestCode } from '@/functions/src/accounts/requestCode';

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
