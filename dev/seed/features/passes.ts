import type { SeedContext } from '@/dev/seed/context';
import { type Pass, PASS_ENTRIES, PASSES } from '@/domain/pass';
import { getDefaultValidity } from '@/domain/passRules';
import { DAY_MS, HOUR_MS, type Instant, MINUTE_MS } from '@/domain/time';
import { buildPass, buildPassEntry } from '@/test/factories/passes';

type Household = SeedContext['otherResidents'][number];

/** The codes of seeded passes, by the verdict that a check gives. The valid one is multi-use. */
export const SEED_PASS_CODES = {
  valid: '48271905',
  used: '73054612',
  expired: '15839274',
  notYetValid: '60412837',
  pending: '92760148',
  revoked: '38125960',
};

const PAST_GUESTS: Partial<Pass>[] = [
  { guestName: 'Курьер' },
  { guestName: 'Такси', plate: 'Y402TX799' },
  { guestName: 'Ирина Лаврова' },
  { guestName: 'Доставка мебели', plate: 'E751MO150' },
  { guestName: 'Репетитор' },
];

export async function seedFeature({
  database,
  complex,
  users,
  apartment,
  neighbourApartment,
  otherResidents,
  now,
}: SeedContext): Promise<void> {
  const resident = { user: users.resident, apartment };
  const getOther = (index: number): Household =>
    otherResidents[index % otherResidents.length] ?? resident;
  const getValidity = (time: Instant): Partial<Pass> => getDefaultValidity(time, complex.timezone);

  async function putPass(
    household: Household,
    fields: Partial<Pass>,
    entryTimes: Instant[] = [],
  ): Promise<void> {
    const pass = await database.putRecord(
      PASSES,
      buildPass(household.apartment, household.user, {
        ...getValidity(now - 10 * MINUTE_MS),
        ...fields,
      }),
    );
    await Promise.all(
      entryTimes.map((at) =>
        database.putRecord(PASS_ENTRIES, buildPassEntry(pass, users.guard, at)),
      ),
    );
  }

  function putUsedPass(
    household: Household,
    usedAt: Instant,
    fields: Partial<Pass> = {},
  ): Promise<void> {
    return putPass(
      household,
      { ...getValidity(usedAt - 25 * MINUTE_MS), ...fields, status: 'used', usedAt },
      [usedAt],
    );
  }

  await Promise.all([
    putPass(
      resident,
      {
        code: SEED_PASS_CODES.valid,
        guestName: 'Мама',
        plate: 'A123BC777',
        multiUse: true,
        ...getValidity(now + 10 * DAY_MS),
        validFrom: now - 4 * DAY_MS,
        createdAt: now,
      },
      [now - 3 * DAY_MS, now - 20 * HOUR_MS],
    ),
    putPass(resident, {
      code: SEED_PASS_CODES.pending,
      guestName: 'Доставка дивана',
      plate: 'K518EH50',
      status: 'pending',
    }),
    putUsedPass(resident, now - 47 * MINUTE_MS, {
      code: SEED_PASS_CODES.used,
      guestName: 'Курьер',
    }),
    putPass(resident, {
      code: SEED_PASS_CODES.expired,
      guestName: 'Ольга Сергеевна',
      ...getValidity(now - 6 * DAY_MS),
    }),
    putPass(resident, {
      code: SEED_PASS_CODES.revoked,
      guestName: 'Мастер по окнам',
      status: 'revoked',
      ...getValidity(now - 9 * DAY_MS),
    }),
    putPass(getOther(0), {
      code: SEED_PASS_CODES.notYetValid,
      guestName: 'Няня',
      ...getValidity(now + 3 * HOUR_MS),
    }),
    putPass(getOther(1), { guestName: 'Такси', plate: 'T907KX197' }),
    putPass(getOther(2), { guestName: 'Пётр Васильев' }),
    putPass(
      { user: users.neighbour, apartment: neighbourApartment },
      {
        guestName: 'Бригада по установке кондиционеров «Северный ветер»',
        plate: '1234AB7',
        status: 'pending',
        multiUse: true,
        ...getValidity(now + 20 * DAY_MS),
        validFrom: now + DAY_MS,
      },
    ),
    ...Array.from({ length: 40 }, (_, index) =>
      putUsedPass(
        getOther(index),
        now - (95 + index * 317) * MINUTE_MS,
        PAST_GUESTS[index % PAST_GUESTS.length],
      ),
    ),
  ]);
}
