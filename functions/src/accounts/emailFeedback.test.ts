import { SENT_MESSAGES } from '@/dev/fakes/sentMessage';
import { FEEDBACK } from '@/domain/feedback';
import { createHousehold } from '@/test/factories/core';
import { createTestServer } from '@/test/support/server';

import { emailFeedback } from './emailFeedback';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
});

function createFeedback(text) {
  return server.database.putRecord(FEEDBACK, {
    id: 'feedback',
    userId: household.resident.id,
    text,
    appVersion: '1.0.0',
    device: 'Pixel',
    at: 0,
  });
}

test('feedback is e-mailed once, although its trigger runs twice', async () => {
  await createFeedback('The font is small');

  await emailFeedback(server.dependencies, 'feedback');
  await emailFeedback(server.dependencies, 'feedback');

  expect(
    await server.database.listRecords(SENT_MESSAGES, {
      recipient: server.dependencies.feedbackEmail,
    }),
  ).toHaveLength(1);
});

test('feedback stays text in the e-mail', async () => {
  await createFeedback('<img src=x>');
  server.dependencies.mailer.sendEmail = jest.fn();

  await emailFeedback(server.dependencies, 'feedback');

  expect(server.dependencies.mailer.sendEmail.mock.calls[0][0].html).not.toContain('<img');
});
