import type { SeedContext } from '@/dev/seed/context';
import { COMPLEXES } from '@/domain/complex';
import { INVITATION_LIFETIME_MS, INVITATIONS } from '@/domain/invitation';
import { answerInvitationContract } from '@/domain/operations/team';
import { DAY_MS } from '@/domain/time';
import { USERS } from '@/domain/user';
import { buildComplex, buildUser } from '@/test/factories/core';
import { buildInvitation } from '@/test/factories/team';

/** Colleagues, an open invitation, and a second complex that is still empty and has the same staff login. */
export async function seedFeature({
  complex,
  database,
  users,
  now,
  callOperation,
}: SeedContext): Promise<void> {
  const expiresAt = now + INVITATION_LIFETIME_MS - DAY_MS;
  const colleagues = [
    { name: 'Дмитрий Соколов', role: 'staff', phone: '+79000000101' },
    { name: 'Виктор Захаров', role: 'guard', phone: '+79000000102' },
  ] as const;
  for (const [index, { name, role, phone }] of colleagues.entries()) {
    const user = await database.putRecord(USERS, buildUser({ name, phone, language: 'ru' }));
    const { id: invitationId } = await database.putRecord(
      INVITATIONS,
      buildInvitation(complex, phone, { role, expiresAt }),
    );
    await callOperation(
      user,
      answerInvitationContract,
      { invitationId, isAccepted: true },
      now - (index + 1) * DAY_MS,
    );
  }
  await database.putRecord(
    INVITATIONS,
    buildInvitation(complex, 'dispatcher@kalitka.example', { role: 'staff', expiresAt }),
  );

  const emptyComplex = await database.putRecord(
    COMPLEXES,
    buildComplex({ id: 'pine-park', name: 'Сосновый парк', address: '', officeHours: '' }),
  );
  const staff = (await database.findRecord(USERS, users.staff.id)) ?? users.staff;
  await database.putRecord(USERS, { ...staff, roleComplexIds: [complex.id, emptyComplex.id] });
  await database.putRecord(
    INVITATIONS,
    buildInvitation(complex, users.neighbour.phone ?? '', { expiresAt }),
  );
}
