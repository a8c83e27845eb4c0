import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/v2/options';

import { systemClock } from '@/domain/time';

import type { ServerDependencies } from './core/dependencies';
import { createFunctions } from './createFunctions';
import { createSmtpMailer } from './gateways/mailer';
import { createHttpsPaymentGateway } from './gateways/paymentGateway';
import { createHttpsPushTransport, createPushGateway } from './gateways/pushGateway';
import { createHttpsSmsGateway } from './gateways/smsGateway';
import { readSettings, region, secrets } from './settings';

function createDependencies(): ServerDependencies {
  const settings = readSettings(process.env);
  const firestore = getFirestore();
  return {
    firestore,
    auth: getAuth(),
    clock: systemClock,
    paymentGateway: createHttpsPaymentGateway({
      url: settings.PAYMENT_GATEWAY_URL,
      secret: settings.PAYMENT_GATEWAY_SECRET,
    }),
    pushGateway: createPushGateway(
      firestore,
      createHttpsPushTransport({
        url: settings.PUSH_GATEWAY_URL,
        secret: settings.PUSH_GATEWAY_SECRET,
      }),
    ),
    smsGateway: createHttpsSmsGateway({
      url: settings.SMS_GATEWAY_URL,
      secret: settings.SMS_GATEWAY_SECRET,
    }),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    hashSecret: settings.HASH_SECRET,
    feedbackEmail: settings.FEEDBACK_EMAIL,
  };
}

initializeApp();
setGlobalOptions({ region, secrets });

let dependencies: ServerDependencies | undefined;
module.exports = createFunctions(() => (dependencies ??= createDependencies()));
