import { execFileSync, fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  copyFileSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { createServer } from 'node:https';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';

import {
  deleteApp as deleteAdminApp,
  initializeApp as initializeAdminApp,
} from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { FIREBASE_OPTIONS } from '@/dev/app/emulatorBackend';
import { createPaymentGatewayOnStore } from '@/dev/fakes/paymentGateway';
import { createPaymentGatewayHandler } from '@/dev/fakes/paymentGatewayHandler';
import { getPorts, PROJECT_ID } from '@/dev/ports';
import { BILLS } from '@/domain/bill';
import { parseCode } from '@/domain/operations/accounts';
import { systemClock } from '@/domain/time';
import functionsPackage from '@/functions/package.json';
import { buildBill } from '@/test/factories/bills';
import { createHousehold, createResident } from '@/test/factories/core';
import { createAdminDatabase } from '@/test/support/adminDatabase';

const SECRET = 'a secret of thirty-two characters';
const directory = mkdtempSync(join(tmpdir(), 'kalitka-functions-'));
const gateway = createPaymentGatewayOnStore(new Map(), systemClock, 'https://pay.kalitka.example');
const emails = [];
const cleanups = [() => rmSync(directory, { recursive: true })];
let functionsUrl;
let auth;
let database;
let callFunction;

/** The deployed directory: the bundle, its package.json and only the packages that this declares. */
function installBundle() {
  execFileSync(process.execPath, [require.resolve('tsx/cli'), 'scripts/buildFunctions.ts']);
  mkdirSync(join(directory, 'lib'));
  mkdirSync(join(directory, 'node_modules'));
  for (const path of ['lib/index.js', 'package.json'])
    copyFileSync(join('functions', path), join(directory, path));
  copyFileSync('test/production/host.js', join(directory, 'host.js'));
  for (const name of Object.keys(functionsPackage.dependencies)) {
    symlinkSync(
      [`functions/node_modules/${name}`, `node_modules/${name}`]
        .map((path) => resolve(path))
        .find(existsSync),
      join(directory, 'node_modules', name),
    );
  }
}

function createCertificate() {
  const options =
    '-x509 -newkey rsa:2048 -nodes -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem';
  execFileSync('openssl', ['req', ...options.split(' ')], { cwd: directory, stdio: 'pipe' });
  return {
    key: readFileSync(join(directory, 'key.pem')),
    cert: readFileSync(join(directory, 'cert.pem')),
  };
}

async function startTlsServers() {
  const certificate = createCertificate();
  const httpsServer = createServer(
    certificate,
    createPaymentGatewayHandler(gateway, SECRET),
  ).listen(0, '127.0.0.1');
  const smtpServer = new SMTPServer({
    ...certificate,
    secure: true,
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _session, finishMessage) =>
      text(stream)
        .then(simpleParser)
        .then((email) => {
          emails.push(email);
          finishMessage();
        }),
  }).listen(0, '127.0.0.1');
  await Promise.all([once(httpsServer, 'listening'), once(smtpServer, 'listening')]);
  cleanups.push(
    () => httpsServer.close().closeAllConnections(),
    () => smtpServer.close(),
  );
  return {
    gatewayUrl: `https://127.0.0.1:${httpsServer.address().port}`,
    smtpUrl: `smtps://127.0.0.1:${smtpServer.address().port}`,
  };
}

beforeAll(async () => {
  installBundle();
  const { gatewayUrl, smtpUrl } = await startTlsServers();
  const host = fork('host.js', {
    cwd: directory,
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    env: {
      ...process.env,
      NODE_PATH: '',
      GCLOUD_PROJECT: PROJECT_ID,
      NODE_EXTRA_CA_CERTS: join(directory, 'cert.pem'),
      HASH_SECRET: SECRET,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'noreply@kalitka.example',
      FEEDBACK_EMAIL: 'developers@kalitka.example',
      ...Object.fromEntries(
        ['PAYMENT', 'PUSH', 'SMS'].flatMap((name) => [
          [`${name}_GATEWAY_URL`, gatewayUrl],
          [`${name}_GATEWAY_SECRET`, SECRET],
        ]),
      ),
    },
  });
  functionsUrl = `http://127.0.0.1:${(await once(host, 'message'))[0]}`;

  const adminApp = initializeAdminApp({ projectId: PROJECT_ID }, randomUUID());
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  auth = initializeAuth(app);
  connectAuthEmulator(auth, `http://127.0.0.1:${getPorts().auth}`, { disableWarnings: true });
  database = createAdminDatabase(getFirestore(adminApp));
  callFunction = async (name, payload) =>
    (await httpsCallable(getFunctions(app, functionsUrl), name)(payload)).data;
  cleanups.push(
    () => host.kill(),
    () => deleteApp(app),
    () => deleteAdminApp(adminApp),
  );
});

afterAll(async () => {
  for (const cleanUp of cleanups.reverse()) await cleanUp();
});

test('the production bundle registers a user with a code sent over SMTP', async () => {
  const registration = {
    purpose: 'register',
    contact: `${randomUUID()}@kalitka.example`,
    language: 'en',
  };

  await callFunction('requestCode', registration);
  const { customToken } = await callFunction('verifyCode', {
    ...registration,
    code: parseCode(emails[0].text),
    name: 'Ivan',
    password: 'correct horse',
    idempotencyKey: 'key',
  });

  expect((await signInWithCustomToken(auth, customToken)).user.email).toBe(registration.contact);
});

test('the production bundle takes a payment through the HTTPS gateway and its webhook', async () => {
  const { apartment } = await createHousehold(database);
  const bill = await database.putRecord(BILLS, buildBill(apartment));
  await signInWithCustomToken(
    auth,
    JSON.stringify({ uid: (await createResident(database, apartment)).id }),
  );

  const { paymentId } = await callFunction('callOperation', {
    name: 'startPayment',
    input: { apartmentId: apartment.id, subjectType: 'bill', subjectId: bill.id },
    idempotencyKey: 'key',
  });
  await gateway.decidePayment(paymentId, 'succeeded');
  await fetch(`${functionsUrl}/confirmPayment`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ paymentId }),
  });

  expect(await database.findRecord(BILLS, bill.id)).toMatchObject({ status: 'paid' });
});
