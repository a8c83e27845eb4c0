import { once } from 'node:events';
import { createServer } from 'node:http';

import { createPaymentGatewayOnStore } from '@/dev/fakes/paymentGateway';
import { createPaymentGatewayHandler } from '@/dev/fakes/paymentGatewayHandler';
import { ATTEMPT_TIMEOUT_MS } from '@/domain/payment';

import { createHttpsPaymentGateway } from './paymentGateway';

const SECRET = 'payment-gateway-test-secret';

let httpServer;
let clock;
let provider;

beforeEach(() => {
  clock = { time: 0, getTime: () => clock.time };
  provider = createPaymentGatewayOnStore(new Map(), clock, 'https://pay.kalitka.example');
});

afterEach(() => {
  httpServer?.closeAllConnections();
  httpServer?.close();
  httpServer = undefined;
});

async function connectClient(handler, settings = {}) {
  httpServer = createServer(handler).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  return createHttpsPaymentGateway({ url, secret: SECRET, ...settings });
}

describe.each([
  ['the fake', () => provider],
  ['the HTTPS client', () => connectClient(createPaymentGatewayHandler(provider, SECRET))],
])('%s', (_name, createGateway) => {
  let gateway;

  beforeEach(async () => {
    gateway = await createGateway();
  });

  test('reports an unknown payment as not_found', async () => {
    expect(await gateway.getPaymentStatus('unknown')).toEqual({ status: 'not_found' });
  });

  test('reports a new payment as pending, with its amount', async () => {
    const { providerRef } = await gateway.createPayment(671_216, 'payment');

    expect(await gateway.getPaymentStatus('payment')).toEqual({
      status: 'pending',
      amount: 671_216,
      providerRef,
    });
  });

  test('a repeated create returns the first payment and keeps its outcome', async () => {
    const createdPayment = await gateway.createPayment(100, 'payment');
    await provider.decidePayment('payment', 'succeeded');

    expect(await gateway.createPayment(100, 'payment')).toEqual(createdPayment);
    expect(await gateway.getPaymentStatus('payment')).toMatchObject({ status: 'succeeded' });
  });

  test('fails an unpaid attempt after 30 minutes', async () => {
    await gateway.createPayment(100, 'payment');
    clock.time += ATTEMPT_TIMEOUT_MS;

    expect(await gateway.getPaymentStatus('payment')).toMatchObject({ status: 'failed' });
  });

  test('a repeated refund succeeds', async () => {
    await gateway.createPayment(100, 'payment');
    await provider.decidePayment('payment', 'succeeded');

    await gateway.refundPayment('payment');
    await gateway.refundPayment('payment');

    expect(await gateway.getPaymentStatus('payment')).toMatchObject({ status: 'refunded' });
  });

  test('refuses to refund a payment that was not charged', async () => {
    await gateway.createPayment(100, 'payment');

    await expect(gateway.refundPayment('payment')).rejects.toMatchObject({ reason: 'unavailable' });
  });
});

describe('the HTTPS client reports unavailable', () => {
  const replyWith = (body) => (_request, response) => response.end(JSON.stringify(body));

  test.each([
    ['a timeout', () => connectClient(() => undefined, { timeoutMs: 50 })],
    ['a wrong secret', () => connectClient(createPaymentGatewayHandler(provider, 'other-secret'))],
    ['a reply without a page', () => connectClient(replyWith({ providerRef: 'ref' }))],
    [
      'a page without TLS',
      () =>
        connectClient(
          replyWith({ providerRef: 'ref', confirmationUrl: 'http://pay.kalitka.example' }),
        ),
    ],
  ])('on %s', async (_name, createGateway) => {
    const gateway = await createGateway();

    await expect(gateway.createPayment(100, 'payment')).rejects.toMatchObject({
      reason: 'unavailable',
    });
  });
});
