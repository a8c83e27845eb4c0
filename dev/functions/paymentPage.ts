import { onRequest } from 'firebase-functions/v2/https';

import type { FakePaymentGateway } from '@/dev/fakes/paymentGateway';
import { getPorts, PROJECT_ID } from '@/dev/ports';
import { formatMoney } from '@/domain/money';
import { PAYMENT_RETURN_URL } from '@/domain/payment';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import type { GatewayPaymentStatus } from '@/functions/src/gateways/paymentGateway';

const DECISION_FORM = `<form method="post">
  <label><input type="checkbox" name="sendsWebhook" checked> Send the webhook</label>
  <button name="decision" value="approve">Approve</button>
  <button name="decision" value="decline" class="decline">Decline</button>
</form>`;

function renderPage(payment: GatewayPaymentStatus): string {
  const heading =
    payment.status === 'not_found' ? 'Unknown payment' : formatMoney(payment.amount, 'ru');
  const returnLink = `<p>Status: ${payment.status}</p><a href="${PAYMENT_RETURN_URL}">Return to Kalitka</a>`;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test payment</title>
<style>
  body { max-width: 360px; margin: 15vh auto; padding: 16px; font: 16px system-ui; text-align: center }
  form { display: grid; gap: 12px }
  button { padding: 16px; border: 0; border-radius: 12px; font: inherit; background: #1b6e35; color: #fff }
  .decline { background: #fde8e8; color: #b3261e }
</style>
<p>Test gateway. No money moves.</p>
<h1>${heading}</h1>
${payment.status === 'pending' ? DECISION_FORM : returnLink}
</html>`;
}

async function sendWebhook(paymentId: string): Promise<void> {
  await fetch(`http://127.0.0.1:${getPorts().functions}/${PROJECT_ID}/us-central1/confirmPayment`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ paymentId }),
  });
}

/** The fake gateway's page, on which the payer approves or declines an attempt. */
export function createPaymentPageFunctions(
  getDependencies: () => ServerDependencies,
): Record<string, unknown> {
  return {
    paymentPage: onRequest(async (request, response) => {
      const gateway = getDependencies().paymentGateway as FakePaymentGateway;
      const paymentId = String(request.query.paymentId);
      if (request.method !== 'POST') {
        response.send(renderPage(await gateway.getPaymentStatus(paymentId)));
        return;
      }
      const { decision, sendsWebhook } = request.body;
      await gateway.decidePayment(paymentId, decision === 'approve' ? 'succeeded' : 'failed');
      if (sendsWebhook) await sendWebhook(paymentId);
      response.redirect(303, PAYMENT_RETURN_URL);
    }),
  };
}
