import { AppError } from '@/domain/errors';
import { createTestServer } from '@/test/support/server';

import { requestCode } from './requestCode';
import { startSignIn } from './startSignIn';
import { verifyCode } from './verifyCode';

let server;

beforeEach(async () => {
  server = await createTestServer();
});

describe.each([
  [
    'requestCode',
    (input) => requestCode(server.dependencies, { identity: null, address: '127.0.0.1' }, input),
  ],
  ['verifyCode', (input) => verifyCode(server.dependencies, input)],
  ['startSignIn', (input) => startSignIn(server.dependencies, { contact: input })],
])('%s', (_name, callFunction) => {
  test.each([null, 'text', {}, { contact: 7 }, { purpose: 'other', contact: '+79000001122' }])(
    'refuses the input %j with a reason',
    async (input) => {
      await expect(callFunction(input)).rejects.toBeInstanceOf(AppError);
    },
  );
});
