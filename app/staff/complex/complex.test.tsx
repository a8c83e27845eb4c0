import { waitFor } from '@testing-library/react-native';

import { COMPLEXES } from '@/domain/complex';
import { createHousehold } from '@/test/factories/core';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl, typeText } from '@/test/support/renderApp';

test('staff change the request deadline and keep the other settings', async () => {
  const { complex, staff } = await createHousehold(database);
  await renderApp({ user: staff });

  await tapControl('Manage');
  await tapControl('Settings');
  await typeText('Request deadline, days', '3');
  await tapControl('Save');

  await waitFor(async () =>
    expect(await database.findRecord(COMPLEXES, complex.id)).toEqual({
      ...complex,
      requestDueDays: 3,
    }),
  );
});

test("a chosen month's report opens the share sheet", async () => {
  const { staff } = await createHousehold(database);
  const { phone } = await renderApp({ user: staff });

  await tapControl('Manage');
  await tapControl('Reports');
  await tapControl('Month: January 2027');
  await tapControl('Previous year');
  await tapControl('Jul');
  await tapControl(/Debtors/);

  await waitFor(() => expect(phone.sharedFiles).toMatchObject([{ name: 'Debtors 2026-07.xlsx' }]));
});
