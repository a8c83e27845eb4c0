import { screen, waitFor } from '@testing-library/react-native';

import { createApartmentRequestList } from '@/api/requestQueue';
import { createLiveQuery } from '@/api/core/lists';
import { REQUESTS } from '@/domain/request';
import { DAY_MS } from '@/domain/time';
import { createHousehold } from '@/test/factories/core';
import { buildRequest } from '@/test/factories/requests';
import { database } from '@/test/support/clientDatabase';
import { renderApp, serverClock, tapControl, typeText } from '@/test/support/renderApp';

async function openQueue(...requestFields) {
  const household = await createHousehold(database);
  const requests = await Promise.all(
    requestFields.map((fields) =>
      database.putRecord(REQUESTS, buildRequest(household.apartment, household.resident, fields)),
    ),
  );
  return { ...household, requests, ...(await renderApp({ user: household.staff })) };
}

function expectDescriptions(expectedDescriptions) {
  return waitFor(() =>
    expect(screen.queryAllByText(/^[a-z]+ request$/).map(({ props }) => props.children)).toEqual(
      expectedDescriptions,
    ),
  );
}

describe('the Queue', () => {
  const now = serverClock.getTime();
  const requestFields = [
    { description: 'recent request', createdAt: now },
    {
      description: 'emergency request',
      createdAt: now - DAY_MS,
      isEmergency: true,
      status: 'accepted',
    },
    { description: 'late request', createdAt: now - 9 * DAY_MS, status: 'in_progress' },
    { description: 'finished request', status: 'done' },
    { description: 'unpaid request', isPaid: false },
    { description: 'shop request', register: 'shop' },
  ];

  test.each([
    ['Open', ['emergency request', 'recent request', 'late request']],
    ['New', ['recent request']],
    ['Overdue', ['late request']],
    ['Closed', ['finished request']],
  ])('lists %s requests in order', async (filter, expectedDescriptions) => {
    await openQueue(...requestFields);

    await tapControl(filter, 'radio');

    await expectDescriptions(expectedDescriptions);
  });
});

test('a request is rejected with a preset reason', async () => {
  const {
    requests: [request],
  } = await openQueue({});

  await tapControl('Reject');
  await tapControl('Already reported');
  await tapControl('Reject');

  await screen.findByText('No requests here');
  expect(await database.findRecord(REQUESTS, request.id)).toMatchObject({
    status: 'rejected',
    closingReason: 'Already reported',
  });
});

test.each(['№ 123456', 'apt 48'])('the search finds a request by "%s"', async (text) => {
  await openQueue({ number: 123456, description: 'finished request', status: 'done' });

  await tapControl('Search');
  await typeText('Request or apartment', text);

  await expectDescriptions(['finished request']);
});

test("staff call a request's author", async () => {
  const { phone, resident } = await openQueue({});

  await tapControl(/dripping/);
  await tapControl(/^Call/);

  expect(phone.openedLinks).toEqual([`tel:${resident.phone}`]);
});

test('staff file a request for a resident who phoned in', async () => {
  const { backend, complex, apartment, resident } = await openQueue();

  await tapControl('Phone request');
  await typeText('Number, account or resident', '48');
  await tapControl(/apt 48/);
  await tapControl('Anna Smirnova');
  await tapControl('Lift');
  await typeText('What happened?', 'The lift is stuck');
  await tapControl('File request');

  await screen.findByText(/Request № \d{6} filed/);
  expect(
    await createLiveQuery(createApartmentRequestList(complex.id, apartment.id)).fetchData(backend),
  ).toMatchObject([{ userId: resident.id, contactPhone: resident.phone }]);
});
