import { SENT_MESSAGES } from '@/dev/fakes/sentMessage';
import { COMPLEXES } from '@/domain/complex';
import { AppError } from '@/domain/errors';
import { INVITATION_LIFETIME_MS, INVITATIONS } from '@/domain/invitation';
import {
  answerInvitationContract,
  getTeamContract,
  inviteMemberContract,
  listOwnInvitationsContract,
  removeMemberContract,
} from '@/domain/operations/team';
import { USERS } from '@/domain/user';
import { getContactId, VERIFIED_CONTACTS } from '@/functions/src/accounts/contacts';
import { runPendingTasks } from '@/functions/src/tasks/runTask';
import { buildComplex, buildUser, createHousehold, createRoleHolder } from '@/test/factories/core';
import { buildInvitation } from '@/test/factories/team';
import { createTestServer } from '@/test/support/server';

let server;
let complex;
let resident;
let staff;

beforeEach(async () => {
  server = await createTestServer();
  ({ complex, resident, staff } = await createHousehold(server.database));
});

function inviteContact(contact, role = 'guard', inviter = staff) {
  return server.callOperation(inviter, inviteMemberContract, {
    complexId: complex.id,
    contact,
    role,
    partnerId: null,
  });
}

function acceptInvitation(user, invitationId) {
  return server.callOperation(user, answerInvitationContract, { invitationId, isAccepted: true });
}

function removeMember(member, caller = staff) {
  return server.callOperation(caller, removeMemberContract, {
    complexId: complex.id,
    userId: member.id,
  });
}

function getUser({ id }) {
  return server.database.findRecord(USERS, id);
}

test('an invitation gives no role until it is accepted', async () => {
  const { invitationId } = await inviteContact(resident.phone);
  expect(await getUser(resident)).toMatchObject({ role: 'resident' });

  await acceptInvitation(resident, invitationId);

  expect(await getUser(resident)).toMatchObject({ role: 'guard', roleComplexIds: [complex.id] });
});

test('someone who registers later finds the invitation, whatever its spelling', async () => {
  await inviteContact(' Guard@Example.com ');
  const newcomer = await server.database.putRecord(
    USERS,
    buildUser({ email: 'guard@example.com' }),
  );

  expect(await server.callOperation(newcomer, listOwnInvitationsContract, {})).toMatchObject([
    { complexName: 'Birch Grove', role: 'guard' },
  ]);
});

test.each([
  ['8 916 000 11 22', 'sms', '+79160001122'],
  ['guard@example.com', 'email', 'guard@example.com'],
])('%s is told by %s', async (contact, channel, recipient) => {
  await inviteContact(contact);

  expect(await server.database.listRecords(SENT_MESSAGES)).toMatchObject([
    { channel, recipient, body: expect.stringContaining('Birch Grove') },
  ]);
});

test('an invitation whose message fails is kept and marked', async () => {
  server.dependencies.smsGateway = {
    sendMessage: () => Promise.reject(new AppError('unavailable', 'Timed out.')),
  };

  await inviteContact('+79160001122');

  const team = await server.callOperation(staff, getTeamContract, { complexId: complex.id });
  expect(team.invitations).toMatchObject([{ isDelivered: false }]);
});

test('an expired invitation cannot be accepted', async () => {
  const { invitationId } = await inviteContact(resident.phone);
  server.clock.time += INVITATION_LIFETIME_MS;

  await expect(acceptInvitation(resident, invitationId)).rejects.toMatchObject({
    reason: 'invitationExpired',
  });
});

test('a declined invitation is deleted and gives no role', async () => {
  const { invitationId } = await inviteContact(resident.phone);

  await server.callOperation(resident, answerInvitationContract, {
    invitationId,
    isAccepted: false,
  });

  expect(await server.database.listRecords(INVITATIONS)).toEqual([]);
  expect(await getUser(resident)).toMatchObject({ role: 'resident' });
});

test('a team member cannot be invited again', async () => {
  await server.database.putRecord(VERIFIED_CONTACTS, {
    id: getContactId(staff.phone),
    userId: staff.id,
  });

  await expect(inviteContact(staff.phone)).rejects.toMatchObject({ reason: 'alreadyInTeam' });
});

test.each([
  [{ role: 'guard' }, { role: 'staff' }],
  [
    { role: 'partner', partnerId: 'water' },
    { role: 'partner', partnerId: 'bakery' },
  ],
])('a user with %j elsewhere cannot accept %j', async (userFields, invitationFields) => {
  const user = await createRoleHolder(server.database, buildComplex(), userFields.role, userFields);
  const invitation = await server.database.putRecord(
    INVITATIONS,
    buildInvitation(complex, user.phone, invitationFields),
  );

  await expect(acceptInvitation(user, invitation.id)).rejects.toMatchObject({
    reason: 'roleConflict',
  });
});

test('of two invitations to different roles that are accepted at once, one takes effect', async () => {
  const invitations = await Promise.all(
    ['guard', 'staff'].map((role) =>
      server.database.putRecord(
        INVITATIONS,
        buildInvitation(buildComplex(), resident.phone, { role }),
      ),
    ),
  );

  await Promise.allSettled(invitations.map(({ id }) => acceptInvitation(resident, id)));

  expect((await getUser(resident)).roleComplexIds).toHaveLength(1);
});

test('staff of two complexes keep the other one when they are removed', async () => {
  const otherComplex = await server.database.putRecord(COMPLEXES, buildComplex());
  const colleague = await createRoleHolder(server.database, otherComplex, 'staff');
  await acceptInvitation(colleague, (await inviteContact(colleague.phone, 'staff')).invitationId);

  await removeMember(colleague);

  expect(await getUser(colleague)).toMatchObject({
    role: 'staff',
    roleComplexIds: [otherComplex.id],
  });
});

test('a removed staff member loses access at once', async () => {
  const colleague = await createRoleHolder(server.database, complex, 'staff');

  await removeMember(colleague);

  await expect(inviteContact('+79160001122', 'staff', colleague)).rejects.toMatchObject({
    reason: 'permissionDenied',
  });
});

describe("a removed staff member's invitation", () => {
  let invitationId;

  beforeEach(async () => {
    const colleague = await createRoleHolder(server.database, complex, 'staff');
    ({ invitationId } = await inviteContact(resident.phone, 'staff', colleague));
    await removeMember(colleague);
  });

  test('cannot be accepted', async () => {
    await expect(acceptInvitation(resident, invitationId)).rejects.toMatchObject({
      reason: 'invitationExpired',
    });
  });

  test('is deleted by a task', async () => {
    await runPendingTasks(server.dependencies);

    expect(await server.database.listRecords(INVITATIONS)).toEqual([]);
  });

  test('is not shown to its recipient', async () => {
    expect(await server.callOperation(resident, listOwnInvitationsContract, {})).toEqual([]);
  });

  test('is not shown to the team', async () => {
    expect(
      await server.callOperation(staff, getTeamContract, { complexId: complex.id }),
    ).toMatchObject({ invitations: [] });
  });
});

test("a late task keeps other senders' invitations and those sent after rejoining", async () => {
  const colleague = await createRoleHolder(server.database, complex, 'staff');
  await inviteContact('+79160001122');
  await removeMember(colleague);
  server.clock.time += 1;
  await server.database.putRecord(USERS, colleague);
  await inviteContact('+79160001133', 'guard', colleague);

  await runPendingTasks(server.dependencies);

  expect(await server.database.listRecords(INVITATIONS)).toHaveLength(2);
});

test('an open invitation to a removed member is cancelled', async () => {
  const guard = await createRoleHolder(server.database, complex, 'guard');
  await server.database.putRecord(INVITATIONS, buildInvitation(complex, guard.phone));

  await removeMember(guard);

  expect(await server.database.listRecords(INVITATIONS)).toEqual([]);
});

test("removing a member keeps other people's invitations", async () => {
  const guard = await createRoleHolder(server.database, complex, 'guard');
  await inviteContact('+79160001122');

  await removeMember(guard);

  expect(await server.database.listRecords(INVITATIONS)).toHaveLength(1);
});

test('the last staff member cannot be removed', async () => {
  await createRoleHolder(server.database, complex, 'guard');

  await expect(removeMember(staff)).rejects.toMatchObject({ reason: 'cannotRemoveLastStaff' });
});

test('of two staff members who remove each other at once, one stays', async () => {
  const colleague = await createRoleHolder(server.database, complex, 'staff');

  await Promise.allSettled([removeMember(colleague, staff), removeMember(staff, colleague)]);

  expect(await server.database.listRecords(USERS, { role: 'staff' })).toHaveLength(1);
});
