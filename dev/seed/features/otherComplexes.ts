import type { SeedContext } from '@/dev/seed/context';
import { type Apartment, APARTMENTS } from '@/domain/apartment';
import { BILLS } from '@/domain/bill';
import { type Complex, COMPLEXES } from '@/domain/complex';
import { IMPORTS } from '@/domain/import';
import { MEMBERSHIPS } from '@/domain/membership';
import { sumAmounts } from '@/domain/money';
import { PASS_ENTRIES, PASSES } from '@/domain/pass';
import { getDefaultValidity } from '@/domain/passRules';
import { REQUESTS } from '@/domain/request';
import { DAY_MS, getPeriod, HOUR_MS, shiftPeriod } from '@/domain/time';
import { type User, USERS } from '@/domain/user';
import { buildBill } from '@/test/factories/bills';
import {
  buildApartment,
  buildComplex,
  buildMembership,
  createResident,
} from '@/test/factories/core';
import { buildImportRun } from '@/test/factories/imports';
import { createMeter } from '@/test/factories/meters';
import { buildPass, buildPassEntry } from '@/test/factories/passes';
import { buildRequest } from '@/test/factories/requests';

/** A complex that has not been set up yet. */
export const EMPTY_COMPLEX_NAME = 'Сосновый парк';

/** An upmarket complex with commercial premises: its names are long and its sums have seven digits. */
export const LONG_VALUES = {
  complexName: 'Резиденции на Петроградской набережной',
  building: '14 корп. 3 стр. 1',
  commercialUnit: 'пом. 12-Н',
  guestName: 'Бригада по монтажу панорамного остекления «Балтстройконструкция»',
  passCode: '20481536',
};

const SERVICE_AMOUNTS = {
  'Содержание и текущий ремонт общего имущества многоквартирного дома': 2_871_040,
  'Теплоснабжение, вентиляция и кондиционирование': 1_904_615,
  'Консьерж-служба и видеонаблюдение': 640_000,
};
const APARTMENT_COUNT = 58;
/** How many times larger than an apartment the commercial premises are. */
const COMMERCIAL_SCALE = 23;

async function addComplexIds(
  { database }: SeedContext,
  user: User,
  field: 'roleComplexIds' | 'residentComplexIds' | 'approvedComplexIds',
  complexIds: string[],
): Promise<void> {
  const storedUser = (await database.findRecord(USERS, user.id)) ?? user;
  await database.putRecord(USERS, {
    ...storedUser,
    [field]: [...storedUser[field], ...complexIds],
  });
}

async function seedBills(
  { database, now }: SeedContext,
  complex: Complex,
  units: Apartment[],
): Promise<void> {
  const month = getPeriod(now, complex.timezone);
  const period = shiftPeriod(month, -1);
  const run = buildImportRun(complex, {
    fileName: `Начисления_по_лицевым_счетам_с_перерасчётом_${period}_окончательные.xlsx`,
    period,
    recordCount: units.length,
    storedCount: units.length,
    startedAt: now - 9 * DAY_MS,
  });
  const bills = units.map((unit, index) => {
    const isCommercial = unit.number === LONG_VALUES.commercialUnit;
    const scale = isCommercial ? COMMERCIAL_SCALE : 0.8 + (index % 5) / 10;
    return buildBill(unit, {
      period,
      importId: run.id,
      dueDate: `${month}-25`,
      lines: Object.entries(SERVICE_AMOUNTS).map(([service, amount]) => ({
        service,
        amount: Math.round(amount * scale),
      })),
      ...(!isCommercial && index % 6 !== 0 && { status: 'paid', paidAt: now - DAY_MS }),
    });
  });
  await Promise.all([
    database.putRecord(IMPORTS, { ...run, total: sumAmounts(bills.map(({ total }) => total)) }),
    ...bills.map((bill) => database.putRecord(BILLS, bill)),
  ]);
}

async function seedLongValues(context: SeedContext, complex: Complex): Promise<void> {
  const { database, users, now } = context;
  const { building } = LONG_VALUES;
  const commercialUnit = buildApartment(complex, {
    building,
    number: LONG_VALUES.commercialUnit,
    accountNumber: '781403010012',
  });
  const units = [
    commercialUnit,
    ...Array.from({ length: APARTMENT_COUNT }, (_, index) =>
      buildApartment(complex, {
        building,
        number: String(1001 + index),
        accountNumber: String(781_403_011_001 + index),
      }),
    ),
  ];
  const pass = buildPass(commercialUnit, users.neighbour, {
    code: LONG_VALUES.passCode,
    guestName: LONG_VALUES.guestName,
    plate: 'M888MM178',
    multiUse: true,
    ...getDefaultValidity(now + 20 * DAY_MS, complex.timezone),
    validFrom: now - 2 * DAY_MS,
  });
  await Promise.all([
    ...units.map((unit) => database.putRecord(APARTMENTS, unit)),
    seedBills(context, complex, units),
    // The newest membership is a user's default, so an old one leaves the neighbour in the main complex.
    database.putRecord(
      MEMBERSHIPS,
      buildMembership(users.neighbour, commercialUnit, { createdAt: now - 900 * DAY_MS }),
    ),
    createResident(database, commercialUnit, {
      name: 'Аполлинария Вениаминовна Константинопольская',
      phone: null,
      email: 'apollinaria.konstantinopolskaya@kalitka.example',
      language: 'ru',
      status: 'pending',
    }),
    createMeter(database, commercialUnit, {
      kind: 'electricity_night',
      serial: '011695163208417',
      openingValue: 912_480_350,
      consumptions: [11_840_200, 13_215_750],
      now,
    }),
    database.putRecord(PASSES, pass),
    database.putRecord(PASS_ENTRIES, buildPassEntry(pass, users.guard, now - HOUR_MS)),
    database.putRecord(
      REQUESTS,
      buildRequest(commercialUnit, users.neighbour, {
        category: 'heating',
        description:
          'В торговом зале не работает приточно-вытяжная вентиляция, а теплообменник шумит так, что жалуются посетители.',
        isEmergency: true,
        createdAt: now - 10 * DAY_MS,
      }),
    ),
  ]);
}

/** Two more complexes of the same management company. The staff and guard logins work in both. */
export async function seedFeature(context: SeedContext): Promise<void> {
  const { database, users } = context;
  const [emptyComplex, longComplex] = await Promise.all([
    database.putRecord(
      COMPLEXES,
      buildComplex({ id: 'pine-park', name: EMPTY_COMPLEX_NAME, address: '', officeHours: '' }),
    ),
    database.putRecord(
      COMPLEXES,
      buildComplex({
        id: 'petrogradskaya',
        name: LONG_VALUES.complexName,
        address: 'Петроградская набережная, 14',
        officeHours: 'Ежедневно, 8:00–20:00',
      }),
    ),
  ]);
  await seedLongValues(context, longComplex);
  for (const user of [users.staff, users.guard])
    await addComplexIds(context, user, 'roleComplexIds', [emptyComplex.id, longComplex.id]);
  for (const field of ['residentComplexIds', 'approvedComplexIds'] as const)
    await addComplexIds(context, users.neighbour, field, [longComplex.id]);
}
