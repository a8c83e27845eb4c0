import { screen, waitFor, within } from '@testing-library/react-native';

import { SENT_MESSAGES } from '@/dev/fakes/sentMessage';
import { createHousehold } from '@/test/factories/core';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl, typeText } from '@/test/support/renderApp';

test('when staff accept a new request, the resident gets a push and the timeline shows the change', async () => {
  const { resident, staff } = await createHousehold(database);
  const { phone } = await renderApp({ user: resident });
  await tapControl('New request');
  await tapControl('Plumbing');
  await typeText('What happened?', 'The tap is dripping');
  await tapControl('Send request');
  await screen.findByText(/^№ \d{6}/);

  await renderApp({ user: staff });
  await tapControl('Accept');
  await screen.findByText('Start work');

  await waitFor(async () =>
    expect(await database.listRecords(SENT_MESSAGES, { recipient: resident.id })).toMatchObject([
      { channel: 'push', title: expect.stringMatching(/^Request №\s\d{6} accepted$/) },
    ]),
  );
  await renderApp({ phone });
  await tapControl('Requests', 'tab');
  await tapControl(/The tap is dripping/);
  expect(
    await within(await screen.findByTestId('status-timeline')).findByLabelText(
      /^Accepted, Today, \d\d:\d\d/,
    ),
  ).toBeOnTheScreen();
});
