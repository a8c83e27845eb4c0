import { screen } from '@testing-library/react-native';

import { INVITATIONS } from '@/domain/invitation';
import { USERS } from '@/domain/user';
import {
  buildUser,
  createHousehold,
  createRandomPhone,
  createRoleHolder,
} from '@/test/factories/core';
import { buildInvitation } from '@/test/factories/team';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl, typeText } from '@/test/support/renderApp';

test('an invited guard is listed as invited', async () => {
  const { staff } = await createHousehold(database);
  await renderApp({ user: staff });

  await tapControl('Manage');
  await tapControl('Team');
  await tapControl('Invite');
  await typeText('E-mail or phone', createRandomPhone());
  await tapControl('Send the invitation');

  expect(await screen.findByText('Cancel the invitation')).toBeOnTheScreen();
});

test('a user without an apartment accepts an invitation and lands in staff mode', async () => {
  const { complex } = await createHousehold(database);
  const newcomer = await database.putRecord(USERS, buildUser());
  await database.putRecord(
    INVITATIONS,
    buildInvitation(complex, newcomer.phone, { role: 'staff' }),
  );
  await renderApp({ user: newcomer });

  await tapControl('Accept');

  expect(await screen.findByRole('tab', { name: 'Manage' })).toBeOnTheScreen();
});

test('a removal appears in the activity log', async () => {
  const { complex, staff } = await createHousehold(database);
  await createRoleHolder(database, complex, 'guard', { name: 'Sergei Kuznetsov' });
  await renderApp({ user: staff });

  await tapControl('Manage');
  await tapControl('Team');
  await tapControl('Remove: Sergei Kuznetsov');
  await tapControl('Remove');
  await screen.findByText('Removed from the team');
  await tapControl('Back');
  await tapControl('Activity');
  await tapControl('Team', 'radio');

  expect(
    await screen.findByText('Removed Sergei Kuznetsov from the team. Role: Guard'),
  ).toBeOnTheScreen();
});
