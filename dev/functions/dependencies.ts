import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFakePushGateway, createFakeSmsGateway } from '@/dev/fakes/messages';
import { createFakePaymentGateway } from '@/dev/fakes/paymentGateway';
import { getPorts, PROJECT_ID } from '@/dev/ports';
import type { Clock } from '@/domain/time';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { createSmtpMailer } from '@/functions/src/gateways/mailer';

/** `publicHost` is the address at which a phone reaches the emulators. */
export function createDevServerDependencies(
  app: App,
  clock: Clock,
  publicHost = '127.0.0.1',
): ServerDependencies {
  const firestore = getFirestore(app);
  const ports = getPorts();
  return {
    firestore,
    auth: getAuth(app),
    clock,
    paymentGateway: createFakePaymentGateway(
      firestore,
      clock,
      `http://${publicHost}:${ports.functions}/${PROJECT_ID}/us-central1`,
    ),
    pushGateway: createFakePushGateway(firestore),
    smsGateway: createFakeSmsGateway(firestore),
    mailer: createSmtpMailer(`smtp://127.0.0.1:${ports.smtp}`, 'Kalitka <noreply@kalitka.example>'),
    hashSecret: 'development-only',
    feedbackEmail: 'developers@kalitka.example',
  };
}
