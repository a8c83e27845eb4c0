import type { RequestListener } from 'node:http';
import { json } from 'node:stream/consumers';

import type { PaymentGateway } from '@/functions/src/gateways/paymentGateway';

/** Serves `gateway` by the HTTPS contract of docs/payments.md, for a loopback `http` or `https` server. */
export function createPaymentGatewayHandler(
  gateway: PaymentGateway,
  secret: string,
): RequestListener {
  async function callGateway(path: string | undefined, body: unknown): Promise<object> {
    const { paymentId, amount } = body as { paymentId: string; amount: number };
    switch (path) {
      case '/payments/create':
        return gateway.createPayment(amount, paymentId);
      case '/payments/status':
        return gateway.getPaymentStatus(paymentId);
      case '/payments/refund':
        await gateway.refundPayment(paymentId);
        return { status: 'refunded' };
      default:
        throw new Error(`Path ${path} is not part of the contract.`);
    }
  }

  return async (request, response) => {
    if (request.headers.authorization !== `Bearer ${secret}`) {
      response.writeHead(401).end();
      return;
    }
    try {
      const reply = await callGateway(request.url, await json(request));
      response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
    } catch {
      response.writeHead(500).end();
    }
  };
}
