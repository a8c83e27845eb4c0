import { screen } from '@testing-library/react-native';

import { PASSES } from '@/domain/pass';
import { createHousehold, createRoleHolder } from '@/test/factories/core';
import { buildPass } from '@/test/factories/passes';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl } from '@/test/support/renderApp';
import { scanCode } from '@/test/support/scanner';

test('the first scan of a single-use pass shows valid, and the second shows used', async () => {
  const { complex, apartment, resident } = await createHousehold(database);
  const { code } = await database.putRecord(PASSES, buildPass(apartment, resident));
  const { phone } = await renderApp({ user: await createRoleHolder(database, complex, 'guard') });

  await scanCode(phone, code);
  expect(await screen.findByText('Valid')).toBeOnTheScreen();

  await tapControl('Scan next');
  await scanCode(phone, code);
  expect(await screen.findByText('Used')).toBeOnTheScreen();
});
