import { logger } from 'firebase-functions/logger';

import { AppError } from '@/domain/errors';
import { MINUTE_MS } from '@/domain/time';
import { createRandomPhone } from '@/test/factories/core';
import { receiveCode, repeatAttempt } from '@/test/support/accounts';
import { createTestServer } from '@/test/support/server';

import { requestCode } from './requestCode';

const REGISTRATION = { purpose: 'register', contact: '+79000001122' };

let server;

beforeEach(async () => {
  server = await createTestServer();
});

test('the sixth code in an hour is refused', async () => {
  await repeatAttempt(5, () => receiveCode(server, REGISTRATION));

  await expect(receiveCode(server, REGISTRATION)).rejects.toMatchObject({
    reason: 'rateLimited',
  });
});

test('the eleventh code in a day is refused', async () => {
  await repeatAttempt(10, () => {
    server.clock.time += 61 * MINUTE_MS;
    return receiveCode(server, REGISTRATION);
  });

  await expect(receiveCode(server, REGISTRATION)).rejects.toMatchObject({
    reason: 'rateLimited',
  });
});

test('one address gets 200 codes an hour', async () => {
  const requestForNewPhone = () =>
    requestCode(
      server.dependencies,
      { identity: null, address: '127.0.0.1' },
      { purpose: 'register', contact: createRandomPhone(), language: 'en' },
    );
  await repeatAttempt(200, requestForNewPhone);

  await expect(requestForNewPhone()).rejects.toMatchObject({ reason: 'rateLimited' });
});

test.each([
  ['smsGateway', 'sendMessage', '+79000001122'],
  ['mailer', 'sendEmail', 'ivan@kalitka.example'],
])('a failing %s gives a clear reason', async (gateway, method, contact) => {
  server.dependencies[gateway][method] = () =>
    Promise.reject(new AppError('unavailable', 'The gateway is down.'));

  await expect(receiveCode(server, { purpose: 'register', contact })).rejects.toMatchObject({
    reason: 'codeNotSent',
  });
});

test('a code that was not sent is logged for the operator', async () => {
  const logSpy = jest.spyOn(logger, 'error').mockImplementation(() => undefined);
  jest
    .spyOn(server.dependencies.smsGateway, 'sendMessage')
    .mockRejectedValue(new Error('The gateway is down.'));
  await receiveCode(server, REGISTRATION).catch(() => undefined);

  expect(logSpy).toHaveBeenCalledTimes(1);
});
