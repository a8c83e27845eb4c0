import type { SeedContext } from '@/dev/seed/context';
import { INVITATION_LIFETIME_MS, INVITATIONS } from '@/domain/invitation';
import { answerInvitationContract } from '@/domain/operations/team';
import { DAY_MS } from '@/domain/time';
import { USERS } from '@/domain/user';
import { buildUser } from '@/test/factories/core';
import { buildInvitation } from '@/test/factories/team';

/** Colleagues and open invitations. */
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

  await database.putRecord(
    INVITATIONS,
    buildInvitation(complex, users.neighbour.phone ?? '', { expiresAt }),
  );
}
