import type { FakePhone } from '@/dev/app/standIns';

type Decision = 'approve' | 'decline';

/** Submits the fake gateway's page as its buttons do. */
async function submitPaymentPage(
  url: string,
  decision: Decision,
  { sendsWebhook = false } = {},
): Promise<void> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: `decision=${decision}${sendsWebhook ? '&sendsWebhook=on' : ''}`,
    redirect: 'manual',
  });
  if (response.status !== 303) throw new Error(`The payment page returned ${response.status}.`);
}

/** From now on, the user of `phone` makes this decision on every payment page that the app opens. */
export function setPaymentDecision(
  phone: FakePhone,
  decision: Decision,
  options?: { sendsWebhook?: boolean },
): void {
  phone.visitPaymentPage = (url) => submitPaymentPage(url, decision, options);
}
