import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createFakePushGateway, createFakeSmsGateway } from '@/dev/fakes/messages';
import { SENT_MESSAGES } from '@/dev/fakes/sentMessage';
import { createTestServer } from '@/test/support/server';

import { createSmtpMailer } from './mailer';
import { createHttpsPushTransport, createPushGateway, PUSH_TOKENS } from './pushGateway';
import { createHttpsSmsGateway } from './smsGateway';

let server;
let httpServer;
let settings;
let requests;
let sendReply;

beforeEach(async () => {
  server = await createTestServer();
  requests = [];
  sendReply = (response, { devices = [] }) =>
    response.end(
      JSON.stringify({
        status: 'sent',
        deadTokens: devices.map(({ token }) => token).filter((token) => token.startsWith('dead')),
      }),
    );
  httpServer = createServer(async (request, response) => {
    const body = await json(request);
    requests.push({ ...body, authorization: request.headers.authorization });
    sendReply(response, body);
  }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  settings = { url: `http://127.0.0.1:${httpServer.address().port}`, secret: 'secret' };
});

afterEach(() => httpServer.close().closeAllConnections());

describe.each([
  [
    'the fake',
    {
      createPush: createFakePushGateway,
      createSms: createFakeSmsGateway,
      listMessages: () => server.database.listRecords(SENT_MESSAGES),
    },
  ],
  [
    'the HTTPS client',
    {
      createPush: (firestore) => createPushGateway(firestore, createHttpsPushTransport(settings)),
      createSms: () => createHttpsSmsGateway(settings),
      listMessages: async () => requests,
    },
  ],
])('%s', (_name, { createPush, createSms, listMessages }) => {
  test('sends an SMS', async () => {
    await createSms(server.dependencies.firestore).sendMessage('+79000001122', 'Title', 'Body');

    expect(await listMessages()).toMatchObject([{ recipient: '+79000001122', body: 'Body' }]);
  });

  test('sends a push with its link', async () => {
    const gateway = createPush(server.dependencies.firestore);
    await gateway.registerToken({ userId: 'user', token: 'token', platform: 'ios' });

    await gateway.sendMessage('user', 'Title', 'Body', 'kalitka://notifications/1');

    expect(await listMessages()).toMatchObject([
      { title: 'Title', deepLink: 'kalitka://notifications/1' },
    ]);
  });

  test('sends no push to a user without a device', async () => {
    await createPush(server.dependencies.firestore).sendMessage('user', 'Title', 'Body');

    expect(await listMessages()).toEqual([]);
  });

  test('forgets a dead token', async () => {
    const gateway = createPush(server.dependencies.firestore);
    await gateway.registerToken({ userId: 'user', token: 'dead', platform: 'ios' });

    await gateway.sendMessage('user', 'Title', 'Body');

    expect(await server.database.listRecords(PUSH_TOKENS)).toEqual([]);
  });
});

test('a request carries the secret', async () => {
  await createHttpsSmsGateway(settings).sendMessage('+79000001122', 'Title', 'Body');

  expect(requests).toMatchObject([{ authorization: 'Bearer secret' }]);
});

test.each([
  ['no reply', () => undefined],
  ['status 500', (response) => response.writeHead(500).end()],
  ['a reply that is not JSON', (response) => response.end('<html>')],
  ['a reply outside the contract', (response) => response.end('{"status":"queued"}')],
])('%s from a gateway is reported as unavailable', async (_name, sendFaultyReply) => {
  sendReply = sendFaultyReply;

  await expect(
    createHttpsSmsGateway({ ...settings, timeoutMs: 500 }).sendMessage(
      '+79000001122',
      'Title',
      'Body',
    ),
  ).rejects.toMatchObject({ reason: 'unavailable' });
});

test('an SMTP server that drops the connection is reported as unavailable', async () => {
  httpServer.on('connection', (socket) => socket.end());
  const mailer = createSmtpMailer(settings.url.replace('http', 'smtp'), 'noreply@kalitka.example');

  await expect(
    mailer.sendEmail({
      to: 'ivan@kalitka.example',
      subject: 'Subject',
      text: 'Text',
      html: 'Text',
    }),
  ).rejects.toMatchObject({ reason: 'unavailable' });
});
