import { screen } from '@testing-library/react-native';

import { FEEDBACK } from '@/domain/feedback';
import { createHousehold } from '@/test/factories/core';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl, typeText } from '@/test/support/renderApp';

test('a message to the developers is stored as Feedback with the app version', async () => {
  const { resident } = await createHousehold(database);
  await renderApp({ user: resident });

  await tapControl('More');
  await tapControl(/Contact developers/);
  await typeText('Message', 'Please add a larger font.');
  await tapControl('Send');

  await screen.findByText('Thank you. Your message is sent.');
  expect(await database.listRecords(FEEDBACK, { userId: resident.id })).toMatchObject([
    { text: 'Please add a larger font.', appVersion: '1.0.0 (1)', device: 'Preview phone' },
  ]);
});
