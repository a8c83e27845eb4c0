import type { SeedContext } from '@/dev/seed/context';
import { readPicture } from '@/dev/seed/pictures';
import type { Apartment } from '@/domain/apartment';
import { getLastValue } from '@/domain/consumption';
import type { Meter, MeterKind } from '@/domain/meter';
import { submitReadingsContract } from '@/domain/operations/meters';
import { uploadPhotoContract } from '@/domain/operations/photos';
import { getReadingWindow } from '@/domain/readingWindow';
import { getDayStart, HOUR_MS, shiftPeriod } from '@/domain/time';
import type { User } from '@/domain/user';
import { createMeter } from '@/test/factories/meters';

/** The usual monthly consumption of each seeded kind, in thousandths. */
const USUAL_CONSUMPTIONS: [MeterKind, number][] = [
  ['cold_water', 4200],
  ['hot_water', 2900],
  ['electricity_day', 168_000],
];
const MONTHLY_FACTORS = [0.92, 1.08, 0.85, 1.14, 0.97, 0.78, 0.74, 0.93, 1.05, 0.88, 1.24];

export async function seedFeature(context: SeedContext): Promise<void> {
  const { database, callOperation, complex, users, otherResidents, now } = context;
  const currentWindow = getReadingWindow(now, complex.timezone);
  // Outside a window, the readings below belong to the last one.
  const period = shiftPeriod(currentWindow.period, currentWindow.isOpen ? 0 : -1);
  const submittedAt = currentWindow.isOpen
    ? now
    : getDayStart(`${period}-20`, complex.timezone) + 19 * HOUR_MS;

  function createMeters(apartment: Apartment, monthCount: number, scale = 1): Promise<Meter[]> {
    return Promise.all(
      USUAL_CONSUMPTIONS.map(([kind, usualConsumption], kindIndex) =>
        createMeter(database, apartment, {
          kind,
          serial: `${apartment.accountNumber.slice(2)}${kindIndex + 1}`,
          openingValue: usualConsumption * 5 * scale,
          consumptions: Array.from({ length: monthCount }, (_, index) =>
            Math.round(
              usualConsumption *
                (MONTHLY_FACTORS[(index + kindIndex * 4) % MONTHLY_FACTORS.length] ?? 1),
            ),
          ),
          now: submittedAt,
        }),
      ),
    );
  }

  async function submitReadings(user: User, meters: Meter[], factor: number): Promise<void> {
    const upload =
      factor > 3 ? await callOperation(user, uploadPhotoContract, readPicture('meter')) : null;
    const readings = meters.map((meter, index) => ({
      meterId: meter.id,
      valueThousandths:
        getLastValue(meter) +
        Math.round(
          (meter.recentReadings[1]?.consumptionThousandths ?? 0) * (index === 0 ? factor : 1),
        ),
      photoUrl: index === 0 ? (upload?.photoUrl ?? null) : null,
    }));
    await callOperation(
      user,
      submitReadingsContract,
      { apartmentId: meters[0]?.apartmentId ?? '', period, readings },
      submittedAt,
    );
  }

  await submitReadings(users.resident, (await createMeters(context.apartment, 24)).slice(2), 1);
  await createMeters(context.neighbourApartment, 24, 1100);
  await Promise.all(
    otherResidents.map(async ({ user, apartment }, index) => {
      const meters = await createMeters(apartment, 4);
      if (index % 4 !== 3)
        await submitReadings(user, meters, index === 1 || index === 6 ? 4 + index : 1);
    }),
  );
}
